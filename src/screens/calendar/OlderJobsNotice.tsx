import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Skeleton } from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch } from '../../store/hooks';
import { pastJobLoaded } from '../../store/recordsReducer';
import { spacing } from '../../theme';
import { addDays } from '../../utils/dates';

/** Loads a week that is older than the cached history into the store, and shows the progress. */
export const OlderJobsNotice = ({ weekStart }: { weekStart: string }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetching, refetch } = useApiQuery('/jobs', {
    query: { from: weekStart, to: addDays(weekStart, 6) },
  });

  useEffect(() => {
    if (!isFetching && !error) {
      data?.items.forEach(job => dispatch(pastJobLoaded(job)));
    }
  }, [data, isFetching, error, dispatch]);

  return (
    <View style={styles.notice}>
      {isFetching && <Skeleton width="100%" height={4} />}
      {error && !isFetching && (
        <Banner
          tone="neutral"
          title={t('calendar.olderJobsMissing')}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter },
});
