import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Banner } from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppDispatch } from '../../store/hooks';
import { pastJobLoaded } from '../../store/recordsReducer';
import { sizes, spacing, useThemeTokens } from '../../theme';
import { addDays, DAYS_PER_WEEK } from '../../utils/dates';

/**
 * Loads a week that is older than the cached history into the store. Its progress or failure
 * replaces `children`, which would report the missing jobs as an empty week.
 */
export const OlderJobsLoader = ({
  weekStart,
  children,
}: PropsWithChildren<{ weekStart: string }>) => {
  const { t } = useTranslation();
  const { colors } = useThemeTokens();
  const dispatch = useAppDispatch();
  const { data, error, isFetching, refetch } = useApiQuery('/jobs', {
    query: { from: weekStart, to: addDays(weekStart, DAYS_PER_WEEK - 1) },
  });

  useEffect(() => {
    if (!isFetching && !error) {
      data?.items.forEach(job => dispatch(pastJobLoaded(job)));
    }
  }, [data, isFetching, error, dispatch]);

  if (isFetching) {
    return (
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        <AppText variant="detail" color="textSecondary" style={styles.text}>
          {t('calendar.olderJobsLoading')}
        </AppText>
      </View>
    );
  }
  return error ? (
    <View style={styles.failure}>
      <Banner
        tone="neutral"
        icon="cloud-alert-outline"
        title={t('calendar.olderJobsMissing')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    </View>
  ) : (
    children
  );
};

const styles = StyleSheet.create({
  progress: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  text: { flex: 1 },
  failure: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
