import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorBanner,
  ListCard,
  ListRow,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  SectionHeader,
  showToast,
  type IconName,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppActivation } from '../../hooks/useAppActivation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusiness } from '../../hooks/useRecords';
import type { Schemas } from '../../services/api/models';
import type { Tone } from '../../theme';
import { StatusHero } from '../payments/StatusHero';
import { CardsUnavailable, PayoutList } from './PayoutList';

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

export const PayoutsScreen = () => {
  const { t } = useTranslation();
  const externalApps = useExternalApps();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const {
    capabilities,
    payoutAccountId,
    payoutsStatus: status,
  } = useBusiness();
  const refresh = useApiMutation(api => api.post('/payouts/refresh'));
  const onboarding = useApiMutation(async api => {
    const { onboardingUrl } = await api.post('/payouts/onboarding');
    if (onboardingUrl) {
      await externalApps.openUrl(onboardingUrl);
    }
  });
  const action = status === 'in_review' ? refresh : onboarding;
  const header = <ScreenHeader title={t('earnings.payouts')} />;

  useAppActivation(() => {
    if (payoutAccountId) {
      refresh.run();
    }
  });

  const checkStatus = async () => {
    const result = await refresh.run();
    if (result.ok && result.data.status === 'in_review') {
      showToast(t('payouts.stillInReview'));
    }
  };

  if (!capabilities.cardPayments) {
    return (
      <Screen header={header}>
        <CardsUnavailable />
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
            onPress={status === 'in_review' ? checkStatus : onboarding.run}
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
