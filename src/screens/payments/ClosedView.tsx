import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ErrorBanner,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  type IconName,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Payment } from '../../services/api/models';
import type { Tone } from '../../theme';
import { isCardPayment } from '../../utils/payments';
import { AmountBreakdown } from './AmountBreakdown';
import { StatusHero } from './StatusHero';

const APPEARANCES = {
  failed: { icon: 'credit-card-off-outline', tone: 'error' },
  expired: { icon: 'clock-alert-outline', tone: 'travel' },
  canceled: { icon: 'cancel', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface ClosedViewProps {
  payment: Payment;
  onRenewed: (paymentId: string) => void;
}

/** A charge that ended without money being received. */
export const ClosedView = ({ payment, onRenewed }: ClosedViewProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const renewal = useApiMutation(api =>
    api.post('/payments/{payment_id}/renew', {
      path: { payment_id: payment.id },
    }),
  );
  const { status } = payment;
  const reason =
    status === 'failed' || status === 'expired' ? status : 'canceled';

  const renewCharge = async () => {
    const result = await renewal.run();
    if (result.ok) {
      onRenewed(result.data.id);
    }
  };

  return (
    <Screen
      header={<ScreenHeader variant="close" />}
      footer={
        isCardPayment(payment) && (
          <>
            <ErrorBanner
              message={renewal.error && getErrorMessage(renewal.error)}
            />
            <Button
              icon="refresh"
              label={t('payments.closed.renew')}
              isLoading={renewal.isPending}
              isDisabled={!isOnline}
              onPress={renewCharge}
            />
          </>
        )
      }
    >
      {!isOnline && <NeedsConnectionBanner />}
      <StatusHero
        {...APPEARANCES[reason]}
        title={t(`payments.closed.${reason}.title`)}
        message={t(`payments.closed.${reason}.message`)}
      />
      <Card>
        <AmountBreakdown {...payment} />
      </Card>
    </Screen>
  );
};
