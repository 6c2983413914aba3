import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, ListRow, ProgressBar } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import type { ImportProgress } from './useImportRequest';

interface ImportProgressCardProps {
  title: string;
  fileName: string;
  progress: ImportProgress;
}

export const ImportProgressCard = ({
  title,
  fileName,
  progress: { fraction, processedRowCount, totalRowCount },
}: ImportProgressCardProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  return (
    <Card style={styles.card}>
      <ListRow icon="file-table-outline" title={title} subtitle={fileName} />
      <ProgressBar progress={fraction} label={title} />
      <AppText variant="detail" color="textSecondary" isTabular>
        {totalRowCount > 0
          ? t('clientImport.progress.rows', {
              processed: formatNumber(processedRowCount),
              total: formatNumber(totalRowCount),
            })
          : t('clientImport.progress.uploading')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});
