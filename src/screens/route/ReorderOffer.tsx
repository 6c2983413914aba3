import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, NeedsConnectionBanner, Skeleton } from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Job, Schemas } from '../../services/api/models';
import { radii } from '../../theme';
import { ReorderSheet } from './ReorderSheet';

export const ReorderOffer = ({
  date,
  stops,
}: {
  date: string;
  stops: Job[];
}) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const isOnline = useIsOnline();
  const hasScheduledJob = stops.some(job => job.status === 'scheduled');
  const { data, error, isFetching, refetch } = useApiQuery(
    '/schedule/reorder',
    { query: { date } },
    { refetchOnSync: true, skip: !hasScheduledJob },
  );
  // The sheet keeps the proposal that the owner is reading, so that no other can be applied.
  const [reviewed, setReviewed] = useState<Schemas['ReorderProposal'] | null>(
    null,
  );

  const renderOffer = () => {
    if (!isOnline) {
      return <NeedsConnectionBanner message={t('route.reorder.offline')} />;
    }
    if (error) {
      return (
        <Banner
          tone="neutral"
          message={t('route.reorder.failed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      );
    }
    if (!data) {
      return <Skeleton width="100%" height={44} radius={radii.control} />;
    }
    return data.moves.length === 0 ? (
      <Banner
        tone="neutral"
        icon="check"
        message={t('route.reorder.optimal')}
      />
    ) : (
      <Banner
        tone="success"
        icon="lightning-bolt"
        title={t('route.reorder.saving', {
          duration: formatDuration(data.savedMin),
        })}
        message={t('route.reorder.moveCount', { count: data.moves.length })}
        // While a new proposal loads, this one may ignore a pin that was just set.
        action={
          isFetching
            ? undefined
            : {
                label: t('route.reorder.title'),
                onPress: () => setReviewed(data),
              }
        }
      />
    );
  };

  return (
    <>
      {hasScheduledJob && renderOffer()}
      {reviewed && (
        <ReorderSheet
          proposal={reviewed}
          stops={stops}
          onClose={() => setReviewed(null)}
        />
      )}
    </>
  );
};
