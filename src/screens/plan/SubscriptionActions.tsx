import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, ConfirmationSheet } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppActivation } from '../../hooks/useAppActivation';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useBusiness } from '../../hooks/useRecords';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** Only the phone's store can change or cancel a subscription, so each action leads there. */
export const SubscriptionActions = () => {
  const { t } = useTranslation();
  const externalApps = useExternalApps();
  const isPastDue = useBusiness().planStatus === 'past_due';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const refresh = useApiMutation(api => api.post('/plan/refresh'));

  // The server would otherwise find a change made in the store only at its next poll.
  useAppActivation(refresh.run);

  const openStore = () => {
    setIsSheetOpen(false);
    externalApps.openUrl(SUBSCRIPTIONS_URL);
  };

  return (
    <>
      <Button
        variant={isPastDue ? 'primary' : 'secondary'}
        icon="open-in-new"
        label={t(isPastDue ? 'plan.updatePayment' : 'plan.manage')}
        onPress={openStore}
      />
      <Button
        variant="plain"
        size="compact"
        label={t('plan.downgrade.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon="arrow-down-circle-outline"
        title={t('plan.downgrade.title')}
        message={t('plan.downgrade.message')}
        confirmLabel={t('plan.downgrade.confirm')}
        cancelLabel={t('plan.downgrade.keep')}
        onConfirm={openStore}
      />
    </>
  );
};
