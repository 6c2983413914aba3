import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  ListCard,
  SkeletonList,
} from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToday } from '../../hooks/useNow';
import { usePayments } from '../../hooks/useRecords';
import type { Payment } from '../../services/api/models';
import type { DateRange } from './earningsPeriod';
import { PaymentRow } from './PaymentRow';
import { usePaidPayments } from './useEarnings';

const PaymentCard = ({ payments }: { payments: Payment[] }) => {
  const today = useToday();
  return (
    <ListCard>
      {payments.map(payment => (
        <PaymentRow key={payment.id} payment={payment} today={today} />
      ))}
    </ListCard>
  );
};

export const NoPayments = ({ scope }: { scope: 'first' | 'period' }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="wallet-outline"
      tone="success"
      title={t(`earnings.empty.${scope}.title`)}
      message={t(`earnings.empty.${scope}.message`)}
      action={{
        icon: 'qrcode',
        label: t('earnings.empty.action'),
        onPress: () => navigate('Charge'),
      }}
    />
  );
};

export const PendingCharges = () => {
  const charges = usePayments().filter(({ status }) => status === 'pending');
  return charges.length > 0 ? <PaymentCard payments={charges} /> : null;
};

export const PaymentList = ({ range }: { range: DateRange }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { items, firstPageError, refetch, ...paging } = usePaidPayments(range);

  if (!items) {
    return firstPageError ? (
      <ErrorState message={getErrorMessage(firstPageError)} onRetry={refetch} />
    ) : (
      <SkeletonList />
    );
  }
  if (items.length === 0) {
    return <NoPayments scope="period" />;
  }
  return (
    <>
      <PaymentCard payments={items} />
      {paging.hasMore &&
        (paging.error && !paging.isLoadingMore ? (
          <Banner
            tone="error"
            message={t('earnings.moreFailed')}
            action={{ label: t('common.retry'), onPress: paging.loadMore }}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('earnings.showMore')}
            isLoading={paging.isLoadingMore}
            onPress={paging.loadMore}
          />
        ))}
    </>
  );
};
