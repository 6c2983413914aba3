import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorBanner,
  ListCard,
  ListRow,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  SectionHeader,
  type IconName,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusiness } from '../../hooks/useRecords';
import type { Schemas } from '../../services/api/models';
import type { Tone } from '../../theme';
import { StatusHero } from '../payments/StatusHero';
import { PayoutList } from './PayoutList';

const APPEARANCES: Record<
  Schemas['PayoutsStatus'],
  { icon: IconName; tone: Tone }
> = {
  not_started: { icon: 'bank-outline', tone: 'primary' },
  in_review: { icon: 'timer-sand', tone: 'travel' },
  enabled: { icon: 'bank-check', tone: 'success' },
  failed: { icon: 'alert-outline', tone: 'error' },
};

const STEPS = [
  { name: 'identity', icon: 'card-account-details-outline' },
  { name: 'bank', icon: 'bank-outline' },
  { name: 'cards', icon: 'qrcode' },
] as const;

/** Asks the processor for the account's status when the owner returns from its web page. */
const useStatusRefresh = () => {
  const { payoutAccountId } = useBusiness();
  const refresh = useApiMutation(api => api.post('/payouts/refresh'));
  const handleAppStateChange = useEffectEvent((state: string) => {
    if (state === 'active' && payoutAccountId) {
      refresh.run();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      handleAppStateChange(state),
    );
    return () => subscription.remove();
  }, []);

  return refresh;
};

export const PayoutsScreen = () => {
  const { t } = useTranslation();
  const externalApps = useExternalApps();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { capabilities, payoutsStatus: status } = useBusiness();
  const refresh = useStatusRefresh();
  const onboarding = useApiMutation(async api => {
    const { onboardingUrl } = await api.post('/payouts/onboarding');
    if (onboardingUrl) {
      await externalApps.openUrl(onboardingUrl);
    }
  });
  const action = status === 'in_review' ? refresh : onboarding;
  const header = <ScreenHeader title={t('earnings.payouts')} />;

  if (!capabilities.cardPayments) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="credit-card-off-outline"
          tone="neutral"
          title={t('payouts.unavailable.title')}
          message={t('payouts.unavailable.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorBanner
            message={action.error && getErrorMessage(action.error)}
          />
          <Button
            variant={status === 'enabled' ? 'secondary' : 'primary'}
            icon={status === 'in_review' ? 'refresh' : 'open-in-new'}
            label={t(`payouts.status.${status}.action`)}
            isLoading={action.isPending}
            isDisabled={!isOnline}
            onPress={action.run}
          />
        </>
      }
    >
      {!isOnline && <NeedsConnectionBanner />}
      <StatusHero
        {...APPEARANCES[status]}
        title={t(`payouts.status.${status}.title`)}
        message={t(`payouts.status.${status}.message`)}
      />
      {status === 'enabled' ? (
        <>
          <SectionHeader title={t('payouts.recent')} />
          <PayoutList />
        </>
      ) : (
        <ListCard>
          {STEPS.map(({ name, icon }) => {
            const isDone = status === 'in_review' && name !== 'cards';
            return (
              <ListRow
                key={name}
                icon={isDone ? 'check' : icon}
                tone={isDone ? 'success' : 'primary'}
                title={t(`payouts.steps.${name}.title`)}
                subtitle={t(`payouts.steps.${name}.message`)}
              />
            );
          })}
        </ListCard>
      )}
    </Screen>
  );
};
