import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  AppText,
  Icon,
  ListCard,
  ListRow,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  SectionHeader,
  type IconName,
} from '../../components';
import { EXPORT_TIMEOUT_MS, useCsvExport } from '../../hooks/useCsvExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useThemeTokens } from '../../theme';
import { CalendarFeedCard } from './CalendarFeedCard';

interface ExportRowProps {
  table: 'clients' | 'jobs' | 'payments';
  icon: IconName;
}

const ExportRow = ({ table, icon }: ExportRowProps) => {
  const { t } = useTranslation();
  const { colors } = useThemeTokens();
  const isOnline = useIsOnline();
  const { exportCsv, isExporting } = useCsvExport(
    `vanward-${table}-${useToday()}.csv`,
    api => api.get(`/exports/${table}.csv`, { timeoutMs: EXPORT_TIMEOUT_MS }),
  );

  return (
    <ListRow
      icon={icon}
      title={t(`dataExport.${table}.title`)}
      subtitle={t(`dataExport.${table}.hint`)}
      trailing={
        isExporting ? (
          <ActivityIndicator
            color={colors.primary}
            aria-label={t('common.loading')}
          />
        ) : (
          <Icon name="export-variant" size={22} color="primary" />
        )
      }
      isDisabled={!isOnline || isExporting}
      onPress={exportCsv}
    />
  );
};

export const DataExportScreen = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Screen header={<ScreenHeader title={t('dataExport.title')} />}>
      {!isOnline && <NeedsConnectionBanner />}
      <SectionHeader title={t('dataExport.files')} />
      <ListCard>
        <ExportRow table="clients" icon="account-multiple-outline" />
        <ExportRow table="jobs" icon="calendar-check-outline" />
        <ExportRow table="payments" icon="wallet-outline" />
      </ListCard>
      <AppText variant="detail" color="textSecondary">
        {t('dataExport.filesHint')}
      </AppText>
      <SectionHeader title={t('dataExport.feed.title')} />
      <CalendarFeedCard />
    </Screen>
  );
};
