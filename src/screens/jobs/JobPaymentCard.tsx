import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  JobPaymentBadge,
  joinDetails,
  ListCard,
  ListRow,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { usePayments } from '../../hooks/useRecords';
import type { Job, Payment } from '../../services/api/models';
import { spacing } from '../../theme';
import { getBalanceCents, isChargeable } from '../../utils/jobs';
import { listJobItems } from '../../utils/lineItems';
import { TAX_RATE_DECIMALS } from '../../utils/money';

const useLineItems = (job: Job) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const items = listJobItems(job);
  const taxItem = {
    name: t(`jobDetail.tax.${job.taxMode}`, {
      rate: formatNumber(job.taxRatePercent, TAX_RATE_DECIMALS),
    }),
    amountCents: job.taxCents,
  };
  return job.taxCents > 0 ? [...items, taxItem] : items;
};

const PaymentRow = ({ payment }: { payment: Payment }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDateTime, formatMoney } = useFormatter();
  const { id: paymentId, paidAt, tipCents } = payment;
  const amount = formatMoney(payment.totalCents);

  return (
    <ListRow
      icon={paidAt ? 'receipt-text-outline' : 'timer-sand'}
      tone={paidAt ? 'success' : 'travel'}
      title={t(paidAt ? 'jobDetail.received' : 'jobDetail.requested', {
        amount,
      })}
      subtitle={joinDetails([
        formatDateTime(paidAt ?? payment.createdAt),
        tipCents > 0 && t('jobDetail.tip', { amount: formatMoney(tipCents) }),
      ])}
      onPress={() =>
        navigate(paidAt ? 'PaymentDetail' : 'PaymentStatus', { paymentId })
      }
    />
  );
};

export const JobPaymentCard = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const lineItems = useLineItems(job);
  const payments = usePayments().filter(
    ({ jobId, status }) =>
      jobId === job.id && ['pending', 'succeeded', 'refunded'].includes(status),
  );
  const isPartlyPaid = isChargeable(job) && job.paidCents > 0;
  const isCanceledUnpaid =
    job.status === 'canceled' && job.paymentState === 'unpaid';

  return (
    <ListCard>
      <ListRow
        icon="cash"
        tone="neutral"
        title={formatMoney(job.totalCents)}
        subtitle={
          isPartlyPaid
            ? t('jobDetail.balance', {
                amount: formatMoney(getBalanceCents(job)),
              })
            : null
        }
        trailing={!isCanceledUnpaid && <JobPaymentBadge job={job} />}
      />
      {(job.addOns.length > 0 || job.taxCents > 0) && (
        <View style={styles.lineItems}>
          {lineItems.map(({ name, amountCents }, index) => (
            <View key={index} style={styles.lineItem}>
              <AppText
                variant="detail"
                color="textSecondary"
                style={styles.name}
              >
                {name}
              </AppText>
              <AppText variant="detail" isTabular>
                {formatMoney(amountCents)}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {payments.map(payment => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  lineItems: { gap: spacing.xs, paddingVertical: spacing.md },
  lineItem: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
