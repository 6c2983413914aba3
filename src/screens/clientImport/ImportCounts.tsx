import { useTranslation } from 'react-i18next';

import { Columns, StatTile } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportResult } from './useImportRequest';

type ImportCountsProps = Pick<
  ImportResult,
  'addedCount' | 'matchedCount' | 'skippedCount'
>;

const OUTCOMES = ['added', 'matched', 'skipped'] as const;

export const ImportCounts = (counts: ImportCountsProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Columns minColumnWidth={84}>
      {OUTCOMES.map(outcome => (
        <StatTile
          key={outcome}
          label={t(`clientImport.outcome.${outcome}`)}
          value={formatNumber(counts[`${outcome}Count`])}
        />
      ))}
    </Columns>
  );
};
