import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useJob, useJobsOnDate } from '../../hooks/useJobs';
import { useNow, useToday } from '../../hooks/useNow';
import type { Job, Payment } from '../../services/api/models';
import { findNextJob, getBalanceCents, isChargeable } from '../../utils/jobs';
import { isCardPayment } from '../../utils/payments';
import { toMilliseconds } from '../../utils/time';
import { OverpaymentBanner } from './OverpaymentBanner';
import { ReceiptRow } from './ReceiptRow';
import { RefundSheet } from './RefundSheet';
import { StatusHero } from './StatusHero';
import { useSharePayment } from './usePaymentLink';

const NextJobRow = ({ job, now }: { job: Job; now: number }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTime } = useFormatter();
  const leaveBy = job.leaveBy ?? job.start;

  return (
    <ListRow
      icon="car-clock"
      tone="travel"
      title={t('payments.paid.next', { name: job.clientName })}
      subtitle={
        toMilliseconds(leaveBy) > now
          ? t('payments.paid.leaveBy', { time: formatTime(leaveBy) })
          : t('payments.paid.leaveNow')
      }
      onPress={() => navigate('JobDetail', { jobId: job.id })}
    />
  );
};

export const PaidView = ({ payment }: { payment: Payment }) => {
  const { t } = useTranslation();
  const { goBack, navigate } = useNavigation();
  const { formatMoney } = useFormatter();
  const sharePayment = useSharePayment();
  const [isRefundOpen, setIsRefundOpen] = useState(false);
  const now = useNow();
  const job = useJob(payment.jobId);
  const otherJobs = useJobsOnDate(useToday()).filter(
    ({ id }) => id !== payment.jobId,
  );
  const nextJob = findNextJob(otherJobs, now);

  return (
    <Screen
      header={<ScreenHeader variant="close" />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <StatusHero
        icon="check"
        tone="success"
        title={t('payments.paid.title')}
        amountCents={payment.totalCents}
        message={
          payment.tipCents > 0
            ? t('payments.paid.tip', { amount: formatMoney(payment.tipCents) })
            : payment.clientName
        }
      />
      <OverpaymentBanner
        overpaidCents={payment.overpaidCents}
        onRefund={() => setIsRefundOpen(true)}
      />
      <ListCard>
        {isCardPayment(payment) ? (
          <ReceiptRow payment={payment} />
        ) : (
          <ListRow
            icon="receipt-text-outline"
            tone="success"
            title={t('payments.shareReceipt')}
            subtitle={t(`payments.method.${payment.method}`)}
            onPress={() => sharePayment(payment)}
          />
        )}
        {job && isChargeable(job) && (
          <ListRow
            icon="cash-clock"
            tone="travel"
            title={t('payments.paid.balance', {
              amount: formatMoney(getBalanceCents(job)),
            })}
          />
        )}
        {job && (
          <ListRow
            icon="calendar-refresh-outline"
            title={t('payments.paid.bookAgain', { name: job.clientName })}
            subtitle={job.serviceName}
            onPress={() => navigate('JobForm', { templateJobId: job.id })}
          />
        )}
        {nextJob && <NextJobRow job={nextJob} now={now} />}
      </ListCard>
      <RefundSheet
        payment={payment}
        isOpen={isRefundOpen}
        onClose={() => setIsRefundOpen(false)}
      />
    </Screen>
  );
};
