import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Avatar,
  Button,
  Card,
  Columns,
  ListCard,
  ListRow,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  StatusBadge,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClient } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { RootScreenProps } from '../../navigation/routes';
import type { Payment } from '../../services/api/models';
import { spacing } from '../../theme';
import {
  getRefundableCents,
  isCardPayment,
  isPaid,
  PAYMENT_METHOD_ICONS,
} from '../../utils/payments';
import { AmountBreakdown } from './AmountBreakdown';
import { AmountFigure } from './AmountFigure';
import { ClosedView } from './ClosedView';
import { OverpaymentBanner } from './OverpaymentBanner';
import { PaymentLoader } from './PaymentLoader';
import { ReceiptRow } from './ReceiptRow';
import { RefundSheet } from './RefundSheet';
import { UndoPaymentButton } from './UndoPaymentButton';
import { useSharePayment } from './usePaymentLink';

const RECEIPT_NUMBER_LENGTH = 4;

const PaymentFacts = ({ payment }: { payment: Payment }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const client = useClient(payment.clientId);
  const { jobId, clientName, method, receiptNumber } = payment;

  return (
    <ListCard>
      <ListRow
        icon={PAYMENT_METHOD_ICONS[method]}
        tone="success"
        title={t(`payments.method.${method}`)}
        subtitle={t('payments.receiptNumber', {
          number: String(receiptNumber).padStart(RECEIPT_NUMBER_LENGTH, '0'),
        })}
      />
      {isCardPayment(payment) && <ReceiptRow payment={payment} />}
      {clientName ? (
        <ListRow
          leading={<Avatar name={clientName} />}
          title={clientName}
          onPress={
            client && (() => navigate('ClientDetail', { clientId: client.id }))
          }
        />
      ) : null}
      {jobId ? (
        <ListRow
          icon="calendar-check-outline"
          title={t('payments.viewJob')}
          onPress={() => navigate('JobDetail', { jobId })}
        />
      ) : null}
    </ListCard>
  );
};

const PaymentDetail = ({
  payment,
}: {
  payment: Payment & { paidAt: string };
}) => {
  const { t } = useTranslation();
  const { formatDate, formatTime, toDate } = useFormatter();
  const { refresh } = useRefresh();
  const isOnline = useIsOnline();
  const sharePayment = useSharePayment();
  const [isRefundOpen, setIsRefundOpen] = useState(false);
  const openRefund = () => setIsRefundOpen(true);
  const isRefundable = getRefundableCents(payment) > 0;
  const hasRefund = payment.refundedCents > 0;
  const refundState = isRefundable ? 'partlyRefunded' : 'refunded';

  return (
    <Screen
      header={<ScreenHeader title={t('payments.title')} />}
      onRefresh={refresh}
      footer={
        <Columns>
          {isRefundable && (
            <Button
              variant="secondary"
              label={t('payments.refund.action')}
              isDisabled={!isOnline}
              onPress={openRefund}
            />
          )}
          <Button
            label={t('payments.shareReceipt')}
            onPress={() => sharePayment(payment)}
          />
        </Columns>
      }
    >
      {!isOnline && <NeedsConnectionBanner message={t('payments.offline')} />}
      <View style={styles.summary}>
        <StatusBadge
          tone={hasRefund ? 'neutral' : 'success'}
          label={t(`payments.state.${hasRefund ? refundState : 'paid'}`)}
        />
        <AmountFigure amountCents={payment.totalCents} />
        <AppText variant="detail" color="textSecondary" align="center">
          {formatDate(toDate(payment.paidAt), 'full')},{' '}
          {formatTime(payment.paidAt)}
        </AppText>
      </View>
      <OverpaymentBanner
        overpaidCents={payment.overpaidCents}
        onRefund={openRefund}
      />
      <Card>
        <AmountBreakdown {...payment} />
      </Card>
      <PaymentFacts payment={payment} />
      {!isCardPayment(payment) && !hasRefund && (
        <UndoPaymentButton paymentId={payment.id} />
      )}
      <RefundSheet
        payment={payment}
        isOpen={isRefundOpen}
        onClose={() => setIsRefundOpen(false)}
      />
    </Screen>
  );
};

export const PaymentDetailScreen = ({
  route,
}: RootScreenProps<'PaymentDetail'>) => {
  const { replaceScreen } = useScreenExit();

  return (
    <PaymentLoader paymentId={route.params.paymentId}>
      {payment =>
        isPaid(payment) ? (
          <PaymentDetail payment={payment} />
        ) : (
          <ClosedView
            payment={payment}
            onRenewed={paymentId =>
              replaceScreen('PaymentStatus', { paymentId })
            }
          />
        )
      }
    </PaymentLoader>
  );
};

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
