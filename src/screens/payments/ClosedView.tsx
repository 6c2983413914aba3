import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  type IconName,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJob } from '../../hooks/useJobs';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { Job, Payment } from '../../services/api/models';
import type { Tone } from '../../theme';
import { getBalanceCents } from '../../utils/jobs';
import { isCardPayment } from '../../utils/payments';
import { useChargeErrorMessage } from '../charge/useChargeErrorMessage';
import { AmountBreakdown } from './AmountBreakdown';
import { StatusHero } from './StatusHero';

const APPEARANCES = {
  failed: { icon: 'credit-card-off-outline', tone: 'error' },
  expired: { icon: 'clock-alert-outline', tone: 'travel' },
  canceled: { icon: 'cancel', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/** Returns the server's reason to refuse a new charge for `job`, or null. */
const getRenewalRefusal = (job: Job | undefined) => {
  if (job?.status === 'canceled') {
    return 'job_not_chargeable';
  }
  return job?.paymentState === 'paid' ? 'job_already_paid' : null;
};

/** Announces that a renewal is for the job's balance, where that has changed since `payment`. */
const BalanceNotice = ({ payment, job }: { payment: Payment; job: Job }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { replaceScreen } = useScreenExit();
  const balanceCents = getBalanceCents(job);
  const hasAmountChanged =
    balanceCents > 0 &&
    balanceCents !== payment.jobBalanceCents &&
    balanceCents !== payment.amountCents;

  return hasAmountChanged ? (
    <Banner
      icon="cash-clock"
      message={t('payments.closed.balance', {
        amount: formatMoney(balanceCents),
      })}
      action={{
        label: t('charge.changeAmount'),
        onPress: () => replaceScreen('Charge', { jobId: job.id }),
      }}
    />
  ) : null;
};

interface ClosedViewProps {
  payment: Payment;
  onRenewed: (paymentId: string) => void;
}

const RenewalFooter = ({ payment, onRenewed }: ClosedViewProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useChargeErrorMessage();
  const isOnline = useIsOnline();
  const renewal = useApiMutation(api =>
    api.post('/payments/{payment_id}/renew', {
      path: { payment_id: payment.id },
    }),
  );

  const renewCharge = async () => {
    const result = await renewal.run();
    if (result.ok) {
      onRenewed(result.data.id);
    }
  };

  return (
    <>
      <ErrorBanner message={renewal.error && getErrorMessage(renewal.error)} />
      <Button
        icon="refresh"
        label={t('payments.closed.renew')}
        isLoading={renewal.isPending}
        isDisabled={!isOnline}
        onPress={renewCharge}
      />
    </>
  );
};

/** A charge that ended without money being received. */
export const ClosedView = ({ payment, onRenewed }: ClosedViewProps) => {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const isOnline = useIsOnline();
  const job = useJob(payment.jobId);
  const refusal = getRenewalRefusal(job);
  const isRenewable = isCardPayment(payment) && !refusal;
  const { status } = payment;
  const reason =
    status === 'failed' || status === 'expired' ? status : 'canceled';

  return (
    <Screen
      header={<ScreenHeader variant="close" />}
      footer={
        isRenewable ? (
          <RenewalFooter payment={payment} onRenewed={onRenewed} />
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )
      }
    >
      {isRenewable && !isOnline && <NeedsConnectionBanner />}
      <StatusHero
        {...APPEARANCES[reason]}
        title={t(`payments.closed.${reason}.title`)}
        message={t(
          refusal ? `errors.${refusal}` : `payments.closed.${reason}.message`,
        )}
      />
      <Card>
        <AmountBreakdown {...payment} />
      </Card>
      {isRenewable && job && <BalanceNotice payment={payment} job={job} />}
    </Screen>
  );
};
