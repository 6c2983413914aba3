import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { Payment } from '../../services/api/models';
import type { Tone } from '../../theme';
import {
  getDeliveryState,
  isCardPayment,
  isPaid,
  PAYMENT_METHOD_ICONS,
} from '../../utils/payments';

const TONES = {
  waiting: 'travel',
  declined: 'error',
  processing: 'travel',
  refunded: 'neutral',
  partlyRefunded: 'neutral',
  overpaid: 'travel',
  cash: 'success',
  other: 'success',
  noReceipt: 'success',
  queued: 'success',
  sent: 'success',
  delayed: 'travel',
  failed: 'error',
} satisfies Record<string, Tone>;

/** Returns the one fact about the payment that most needs attention. */
const getRowState = (payment: Payment): keyof typeof TONES => {
  if (payment.status === 'pending') {
    if (payment.isProcessing) {
      return 'processing';
    }
    return payment.wasDeclined ? 'declined' : 'waiting';
  }
  if (payment.overpaidCents > 0) {
    return 'overpaid';
  }
  if (payment.refundedCents > 0) {
    return payment.status === 'refunded' ? 'refunded' : 'partlyRefunded';
  }
  if (!isCardPayment(payment)) {
    return payment.method === 'cash' ? 'cash' : 'other';
  }
  return payment.receipt ? getDeliveryState(payment.receipt) : 'noReceipt';
};

interface PaymentRowProps {
  payment: Payment;
  today: string;
}

export const PaymentRow = ({ payment, today }: PaymentRowProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDate, formatMoney, formatTime, toDate } = useFormatter();
  const state = getRowState(payment);
  const instant = payment.paidAt ?? payment.createdAt;
  const date = toDate(instant);
  const time = date === today ? formatTime(instant) : formatDate(date, 'short');
  const screen = isPaid(payment) ? 'PaymentDetail' : 'PaymentStatus';

  return (
    <ListRow
      icon={PAYMENT_METHOD_ICONS[payment.method]}
      tone={TONES[state]}
      title={
        payment.clientName || payment.lineItems[0]?.name || t('payments.title')
      }
      subtitle={`${time} · ${t(`payments.state.${state}`)}`}
      trailing={
        <AppText
          variant="bodyStrong"
          color={payment.status === 'succeeded' ? 'text' : 'textSecondary'}
          isTabular
        >
          {formatMoney(payment.totalCents)}
        </AppText>
      }
      onPress={() => navigate(screen, { paymentId: payment.id })}
    />
  );
};
