import { usePayment } from '../../hooks/useRecords';
import { useSyncPolling } from '../../hooks/useSyncPolling';
import type { RootScreenProps } from '../../navigation/routes';
import { isPaid } from '../../utils/payments';
import { ClosedView } from './ClosedView';
import { PaidView } from './PaidView';
import { PaymentLoader } from './PaymentLoader';
import { PendingView } from './PendingView';

/** Follows one charge. Every state, Paid included, is the server's record of the payment. */
export const PaymentStatusScreen = ({
  navigation,
  route,
}: RootScreenProps<'PaymentStatus'>) => {
  const { paymentId, view } = route.params;
  const cachedPayment = usePayment(paymentId);
  useSyncPolling(
    cachedPayment?.status === 'pending' ||
      cachedPayment?.receipt?.status === 'queued',
  );

  return (
    <PaymentLoader paymentId={paymentId}>
      {payment => {
        if (isPaid(payment)) {
          return <PaidView payment={payment} />;
        }
        return payment.status === 'pending' ? (
          <PendingView payment={payment} initialView={view} />
        ) : (
          <ClosedView
            payment={payment}
            onRenewed={id => navigation.setParams({ paymentId: id })}
          />
        );
      }}
    </PaymentLoader>
  );
};
