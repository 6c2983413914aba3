import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  EmptyState,
  ListCardItem,
  NeedsConnectionBanner,
  PullToRefresh,
  Screen,
  ScreenHeader,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJobs } from '../../hooks/useJobs';
import { useRefresh } from '../../hooks/useRefresh';
import type { Job } from '../../services/api/models';
import { spacing } from '../../theme';
import { isOwed, sumBalances } from '../../utils/jobs';
import { CardPaymentsNotice } from '../charge/ChargeNotices';
import { AmountFigure } from '../payments/AmountFigure';
import { UnpaidJobRow } from './UnpaidJobRow';

const UnpaidSummary = ({ jobs }: { jobs: Job[] }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {isOnline ? <CardPaymentsNotice /> : <NeedsConnectionBanner />}
      <View style={styles.summary}>
        <AmountFigure amountCents={sumBalances(jobs)} />
        <AppText variant="detail" color="textSecondary" align="center">
          {t('earnings.unpaid.summary', { count: jobs.length })}
        </AppText>
      </View>
    </>
  );
};

export const UnpaidJobsScreen = () => {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const insets = useSafeAreaInsets();
  const jobs = useJobs().filter(isOwed);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('earnings.unpaid.title')} />}
    >
      <FlashList
        data={jobs}
        keyExtractor={job => job.id}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={{
          paddingTop: spacing.xs,
          paddingHorizontal: spacing.gutter,
          paddingBottom: spacing.gutter + insets.bottom,
        }}
        ListHeaderComponent={
          jobs.length > 0 ? <UnpaidSummary jobs={jobs} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('earnings.unpaid.emptyTitle')}
            message={t('earnings.unpaid.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <ListCardItem
            isFirst={index === 0}
            isLast={index === jobs.length - 1}
          >
            {/* The key stops a recycled row from keeping another job's request. */}
            <UnpaidJobRow key={item.id} job={item} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.md, paddingBottom: spacing.xl },
});
