import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  ListCard,
  ListRow,
  SkeletonList,
  StatusBadge,
} from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useBusiness } from '../../hooks/useRecords';
import type { Schemas } from '../../services/api/models';
import type { Tone } from '../../theme';
import { canTakeCards } from '../../utils/payments';

const TONES: Record<Schemas['PayoutState'], Tone> = {
  pending: 'neutral',
  in_transit: 'primary',
  paid: 'success',
  failed: 'error',
};

const PayoutRow = ({ payout }: { payout: Schemas['PayoutResponse'] }) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { status } = payout;

  return (
    <ListRow
      icon="bank-outline"
      tone={TONES[status]}
      title={formatMoney(payout.amountCents)}
      subtitle={t(`payouts.arrival.${status}`, {
        date: formatDate(payout.arrivalDate),
      })}
      trailing={
        <StatusBadge
          tone={TONES[status]}
          label={t(`payouts.state.${status}`)}
        />
      }
    />
  );
};

export const CardsUnavailable = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="credit-card-off-outline"
      tone="neutral"
      title={t('payouts.unavailable.title')}
      message={t('payouts.unavailable.message')}
    />
  );
};

export const PayoutList = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const getErrorMessage = useErrorMessage();
  const business = useBusiness();
  const { capabilities, payoutsStatus } = business;
  const { data, error, refetch } = useApiQuery(
    '/payouts',
    {},
    { skip: !canTakeCards(business) },
  );

  if (!capabilities.cardPayments) {
    return <CardsUnavailable />;
  }
  if (payoutsStatus !== 'enabled') {
    return (
      <EmptyState
        icon="bank-outline"
        title={t(`payouts.status.${payoutsStatus}.title`)}
        message={t(`payouts.status.${payoutsStatus}.message`)}
        action={{
          label: t(`charge.payouts.${payoutsStatus}.action`),
          onPress: () => navigate('Payouts'),
        }}
      />
    );
  }
  if (!data) {
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <SkeletonList />
    );
  }
  return data.items.length === 0 ? (
    <EmptyState
      icon="bank-transfer-in"
      tone="success"
      title={t('payouts.empty.title')}
      message={t('payouts.empty.message')}
    />
  ) : (
    <ListCard>
      {data.items.map(payout => (
        <PayoutRow key={payout.id} payout={payout} />
      ))}
    </ListCard>
  );
};
