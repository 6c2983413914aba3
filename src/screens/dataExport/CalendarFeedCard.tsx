import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ConfirmationSheet,
  ErrorBanner,
  ErrorState,
  ListCard,
  ListRow,
  showToast,
  SkeletonList,
  Switch,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';

type Revocation = 'reset' | 'disable';

export const CalendarFeedCard = () => {
  const { t } = useTranslation();
  const { externalApps } = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const feed = useApiQuery('/calendar-feed', {});
  const [revocation, setRevocation] = useState<Revocation | null>(null);
  const change = useApiMutation(async (api, isEnabled: boolean) => {
    await (isEnabled
      ? api.post('/calendar-feed')
      : api.delete('/calendar-feed'));
    await feed.refetch();
  });
  const errorMessage = change.error && getErrorMessage(change.error);
  const url = feed.data?.url;

  const revokeUrl = async (kind: Revocation) => {
    if ((await change.run(kind === 'reset')).ok) {
      setRevocation(null);
      showToast(t(`dataExport.feed.${kind}.done`));
    }
  };

  // Calendar apps register the webcal scheme for subscriptions.
  const subscribeToFeed = (feedUrl: string) =>
    externalApps
      .openUrl(feedUrl.replace(/^https?:/, 'webcal:'))
      .catch(() => showToast(t('dataExport.feed.noApp'), { tone: 'error' }));

  if (!feed.data && isOnline) {
    return feed.error ? (
      <ErrorState
        message={getErrorMessage(feed.error)}
        onRetry={feed.refetch}
      />
    ) : (
      <SkeletonList rowCount={1} />
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-sync-outline"
          title={t('dataExport.feed.toggle')}
          subtitle={t('dataExport.feed.toggleHint')}
          trailing={
            feed.data && (
              <Switch
                label={t('dataExport.feed.toggle')}
                value={Boolean(url)}
                isDisabled={!isOnline || change.isPending}
                onChange={isEnabled =>
                  isEnabled ? change.run(true) : setRevocation('disable')
                }
              />
            )
          }
        />
        {url && (
          <ListRow
            icon="calendar-plus"
            title={t('dataExport.feed.subscribe')}
            onPress={() => subscribeToFeed(url)}
          />
        )}
        {url && (
          <ListRow
            icon="share-variant-outline"
            title={t('dataExport.feed.share')}
            subtitle={t('dataExport.feed.shareHint')}
            onPress={() => externalApps.shareText(url)}
          />
        )}
        {url && (
          <ListRow
            icon="link-variant-off"
            tone="neutral"
            title={t('dataExport.feed.reset.action')}
            isDisabled={!isOnline}
            onPress={() => setRevocation('reset')}
          />
        )}
      </ListCard>
      {revocation ? (
        <ConfirmationSheet
          isOpen
          onClose={() => setRevocation(null)}
          onConfirm={() => revokeUrl(revocation)}
          isDestructive
          icon="link-variant-off"
          title={t(`dataExport.feed.${revocation}.title`)}
          message={t(`dataExport.feed.${revocation}.message`)}
          confirmLabel={t(`dataExport.feed.${revocation}.action`)}
          isLoading={change.isPending}
          error={errorMessage}
        />
      ) : (
        <ErrorBanner message={errorMessage} />
      )}
      {url && (
        <Banner
          tone="neutral"
          icon="lock-outline"
          message={t('dataExport.feed.privacy')}
        />
      )}
    </>
  );
};
