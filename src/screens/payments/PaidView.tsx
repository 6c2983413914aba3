import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobProgress } from '../../hooks/useJobProgress';
import { useJob, useJobsOnDate } from '../../hooks/useJobs';
import { useNow, useToday } from '../../hooks/useNow';
import type { Job, Payment } from '../../services/api/models';
import { findNextJob, isChargeable } from '../../utils/jobs';
import { isCardPayment } from '../../utils/payments';
import { BalanceRow, NextJobRow, RebookingRow } from './FollowUpRows';
import { OverpaymentBanner } from './OverpaymentBanner';
import { ReceiptRow } from './ReceiptRow';
import { RefundSheet } from './RefundSheet';
import { StatusHero } from './StatusHero';
import { useSharePayment } from './usePaymentLink';

/** Closes the screen. A job that is paid while in progress is completed on the way. */
const CloseButton = ({ job }: { job: Job | undefined }) => {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { completeJob } = useJobProgress(message =>
    showToast(message, { tone: 'error' }),
  );

  if (job?.status !== 'in_progress' || job.paymentState !== 'paid') {
    return <Button label={t('common.done')} onPress={goBack} />;
  }

  const completeAndClose = () => {
    goBack();
    completeJob(job);
  };

  return (
    <Button
      icon="check"
      label={t('payments.paid.completeJob')}
      onPress={completeAndClose}
    />
  );
};

export const PaidView = ({ payment }: { payment: Payment }) => {
  const { t } = useTranslation();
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
      footer={<CloseButton job={job} />}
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
        {job && isChargeable(job) && <BalanceRow job={job} />}
        {job && <RebookingRow job={job} />}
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
