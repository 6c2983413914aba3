import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  DetailText,
  EmptyState,
  ErrorState,
  IconButton,
  joinDetails,
  ListCard,
  NeedsConnectionBanner,
  ProgressBar,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/models';
import { spacing } from '../../theme';
import { capitalize } from '../../utils/dateFormatter';

const YearLog = ({ mileage }: { mileage: Schemas['MileageResponse'] }) => {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const months = mileage.items.filter(month => month.jobCount > 0).reverse();
  const longestMeters = Math.max(1, ...months.map(item => item.distanceMeters));
  const jobCount = months.reduce((sum, month) => sum + month.jobCount, 0);

  if (jobCount === 0) {
    return (
      <EmptyState
        icon="road-variant"
        tone="travel"
        title={t('route.mileage.emptyTitle')}
        message={t('route.mileage.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Card>
        <AppText variant="detail" color="textSecondary">
          {t('route.mileage.total')}
        </AppText>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {formatDistance(mileage.distanceMeters)}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('route.mileage.explanation', { count: jobCount })}
        </AppText>
      </Card>
      <ListCard>
        {months.map(month => {
          const name = capitalize(formatDate(month.month, 'monthName'));
          return (
            <View key={month.month} style={styles.month}>
              <View style={styles.line}>
                <View style={styles.fill}>
                  <AppText variant="bodyStrong">{name}</AppText>
                  <DetailText>
                    {joinDetails([
                      t('route.mileage.jobs', { count: month.jobCount }),
                      t('route.mileage.days', { count: month.dayCount }),
                    ])}
                  </DetailText>
                </View>
                <AppText variant="bodyStrong" isTabular>
                  {formatDistance(month.distanceMeters)}
                </AppText>
              </View>
              <ProgressBar
                color="travel"
                label={name}
                progress={month.distanceMeters / longestMeters}
              />
            </View>
          );
        })}
      </ListCard>
    </>
  );
};

export const MileageScreen = () => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const currentYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(currentYear);
  const { data, error, refetch } = useApiQuery('/mileage', { query: { year } });
  const { exportCsv, isExporting } = useCsvExport(`mileage-${year}.csv`, api =>
    api.get('/mileage.csv', {
      query: { from: `${year}-01-01`, to: `${year}-12-31` },
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('route.mileage.title')} />}
      onRefresh={refetch}
      footer={
        <Button
          icon="export-variant"
          label={t('route.mileage.export', { year })}
          isLoading={isExporting}
          isDisabled={!isOnline || !data?.distanceMeters}
          onPress={exportCsv}
        />
      }
    >
      <View style={[styles.line, styles.yearStepper]}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('route.mileage.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="heading" isTabular>
          {year}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('route.mileage.nextYear')}
          isDisabled={year >= currentYear}
          onPress={() => setYear(year + 1)}
        />
      </View>
      {data && !isOnline && (
        <NeedsConnectionBanner message={t('route.mileage.offline')} />
      )}
      {data && <YearLog mileage={data} />}
      {!data && !error && <SkeletonList rowCount={5} />}
      {!data && error && (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  month: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  yearStepper: { justifyContent: 'center' },
  fill: { flex: 1 },
});
