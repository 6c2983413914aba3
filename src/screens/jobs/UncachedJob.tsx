import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  RefusedEditsBanner,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonList,
} from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch } from '../../store/hooks';
import { pastJobLoaded } from '../../store/recordsReducer';
import { radii } from '../../theme';

/** Loads a job that is older than the cached history into the store, or says that it is gone. */
export const UncachedJob = ({ jobId }: { jobId: string }) => {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetching, refetch } = useApiQuery('/jobs/{job_id}', {
    path: { job_id: jobId },
  });

  useEffect(() => {
    // While a request runs or after it fails, `data` may be an earlier answer.
    if (data && !isFetching && !error) {
      dispatch(pastJobLoaded(data));
    }
  }, [data, isFetching, error, dispatch]);

  return (
    <Screen header={<ScreenHeader />}>
      <RefusedEditsBanner jobId={jobId} />
      {!error && (
        <>
          <Skeleton width="100%" height={180} radius={radii.card} />
          <SkeletonList rowCount={3} />
        </>
      )}
      {error?.code === 'job_not_found' && (
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title={t('jobDetail.missing.title')}
          message={t('jobDetail.missing.message')}
          action={{
            label: t('jobDetail.missing.action'),
            variant: 'secondary',
            onPress: goBack,
          }}
        />
      )}
      {error && error.code !== 'job_not_found' && (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      )}
    </Screen>
  );
};
