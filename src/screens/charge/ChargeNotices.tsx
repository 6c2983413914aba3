import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, NeedsConnectionBanner } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingCharge } from '../../hooks/usePendingCharge';
import { useBusiness } from '../../hooks/useRecords';
import type { Job } from '../../services/api/models';
import { UnpaidJobNotice } from './UnpaidJobNotice';

/** Explains why cards cannot be taken. Renders nothing when they can. */
export const CardPaymentsNotice = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { capabilities, payoutsStatus } = useBusiness();

  if (!capabilities.cardPayments) {
    return (
      <Banner tone="neutral" message={t('errors.card_payments_unavailable')} />
    );
  }
  return payoutsStatus === 'enabled' ? null : (
    <Banner
      tone="travel"
      icon="bank-outline"
      message={t(`charge.payouts.${payoutsStatus}.message`)}
      action={{
        label: t(`charge.payouts.${payoutsStatus}.action`),
        onPress: () => navigate('Payouts'),
      }}
    />
  );
};

export const ChargeNotices = ({ job }: { job?: Job }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatMoney } = useFormatter();
  const isOnline = useIsOnline();
  const pendingCharge = usePendingCharge(job?.id);

  return (
    <>
      {isOnline ? (
        <CardPaymentsNotice />
      ) : (
        <NeedsConnectionBanner message={t('charge.offline')} />
      )}
      {!job && <UnpaidJobNotice />}
      {job?.paymentState === 'paid' && (
        <Banner tone="travel" message={t('charge.alreadyPaid')} />
      )}
      {pendingCharge && (
        <Banner
          icon="timer-sand"
          message={t('charge.pending', {
            amount: formatMoney(pendingCharge.totalCents),
          })}
          action={{
            label: t('charge.viewPending'),
            onPress: () =>
              navigate('PaymentStatus', { paymentId: pendingCharge.id }),
          }}
        />
      )}
    </>
  );
};
