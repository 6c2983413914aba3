import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Button,
  ErrorBanner,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusiness } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useScreenExit } from '../../hooks/useScreenExit';
import { FreePlanCard, ProPlanCard } from './PlanCards';
import { SubscriptionActions } from './SubscriptionActions';

const PurchaseActions = ({ hasPrice }: { hasPrice: boolean }) => {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const purchase = useApiMutation(api =>
    api.post('/plan/purchase', { body: {} }),
  );
  const restore = useApiMutation(api =>
    api.post('/plan/restore', { body: {} }),
  );
  const error = purchase.error ?? restore.error;

  const activatePro = async (request: typeof purchase) => {
    purchase.reset();
    restore.reset();
    const result = await request.run();
    if (result.ok && result.data.isPro) {
      showToast(t('plan.welcome'));
      closeScreen();
    } else if (result.ok) {
      showToast(t('plan.notFound'), { tone: 'error' });
    }
  };

  return (
    <>
      <ErrorBanner message={error && getErrorMessage(error)} />
      <Button
        label={t('upgrade.action')}
        isLoading={purchase.isPending}
        isDisabled={!isOnline || !hasPrice || restore.isPending}
        onPress={() => activatePro(purchase)}
      />
      <Button
        variant="plain"
        size="compact"
        label={t('plan.restore')}
        isLoading={restore.isPending}
        isDisabled={!isOnline || purchase.isPending}
        onPress={() => activatePro(restore)}
      />
    </>
  );
};

export const PlanScreen = () => {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const isOnline = useIsOnline();
  const { capabilities, isPro, limits, planStatus } = useBusiness();
  const {
    data: plan,
    isLoading,
    refetch,
  } = useApiQuery('/plan', {}, { refetchOnSync: true });
  const isSoldByStore = capabilities.billing && !plan?.isPlanGranted;
  const hasPrice = Boolean(plan?.monthlyPrice);
  const actions = isPro ? (
    <SubscriptionActions />
  ) : (
    <PurchaseActions hasPrice={hasPrice} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('plan.title')} />}
      footer={isSoldByStore && actions}
      onRefresh={refresh}
    >
      {!isOnline && <NeedsConnectionBanner />}
      {isOnline && isSoldByStore && !isPro && !isLoading && !hasPrice && (
        <Banner
          tone="error"
          message={t('plan.priceMissing')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {!capabilities.billing && !isPro && (
        <Banner tone="neutral" message={t('errors.billing_unavailable')} />
      )}
      {planStatus !== 'active' && (
        <Banner
          tone={planStatus === 'past_due' ? 'travel' : 'neutral'}
          title={t(`plan.${planStatus}.title`)}
          message={t(`plan.${planStatus}.message`)}
        />
      )}
      {limits && <FreePlanCard limits={limits} />}
      <ProPlanCard plan={plan} />
      <AppText variant="detail" color="textSecondary" align="center">
        {t('plan.everyPlan')}
        {isSoldByStore && ` ${t('plan.terms')}`}
      </AppText>
    </Screen>
  );
};
