import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ErrorState,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonList,
} from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePayment } from '../../hooks/useRecords';
import type { Payment } from '../../services/api/models';
import { radii } from '../../theme';

interface PaymentLoaderProps {
  paymentId: string;
  children: (payment: Payment) => ReactNode;
}

/** Reads a payment from the store, or from the server if it is not cached. */
export const PaymentLoader = ({ paymentId, children }: PaymentLoaderProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const cachedPayment = usePayment(paymentId);
  const { data, error, refetch } = useApiQuery(
    '/payments/{payment_id}',
    { path: { payment_id: paymentId } },
    { skip: cachedPayment !== undefined, refetchOnSync: true },
  );
  const payment = cachedPayment ?? data;

  if (payment) {
    return children(payment);
  }
  return (
    <Screen header={<ScreenHeader title={t('payments.title')} />}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <>
          <Skeleton height={180} radius={radii.card} />
          <SkeletonList />
        </>
      )}
    </Screen>
  );
};
