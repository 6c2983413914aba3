import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  showToast,
  type IconName,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Payment } from '../../services/api/models';
import type { Tone } from '../../theme';
import { getDeliveryState } from '../../utils/payments';
import { StatusHero } from './StatusHero';
import { useSharePayment, useTextLink } from './usePaymentLink';
import { useWaitingStatus } from './useWaitingStatus';

const APPEARANCES = {
  queued: { icon: 'send-outline', tone: 'primary' },
  sent: { icon: 'message-check-outline', tone: 'primary' },
  delayed: { icon: 'message-text-clock-outline', tone: 'travel' },
  failed: { icon: 'message-alert-outline', tone: 'error' },
  none: { icon: 'share-variant-outline', tone: 'primary' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface LinkViewProps {
  payment: Payment;
  onShowQr: () => void;
  onCancel: () => void;
}

export const LinkView = ({ payment, onShowQr, onCancel }: LinkViewProps) => {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { formatDateTime, formatPhone } = useFormatter();
  const isOnline = useIsOnline();
  const sharePayment = useSharePayment();
  const { textLink, isTexting } = useTextLink();
  const waiting = useWaitingStatus(payment);
  const { linkDelivery, expiresAt } = payment;
  const state = linkDelivery ? getDeliveryState(linkDelivery) : 'none';
  const needsSharing = state === 'none' || state === 'failed';
  const shareProps = {
    icon: 'share-variant-outline' as const,
    onPress: () => sharePayment(payment),
  };

  const resendLink = async () => {
    if (await textLink(payment)) {
      showToast(t('payments.link.resent'));
    }
  };

  return (
    <Screen
      header={<ScreenHeader variant="close" />}
      footer={
        needsSharing ? (
          <Button {...shareProps} label={t('payments.link.share')} />
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )
      }
    >
      <StatusHero
        {...APPEARANCES[state]}
        title={t(`payments.link.${state}.title`)}
        amountCents={payment.totalCents}
        message={t(`payments.link.${state}.message`, {
          phone: linkDelivery && formatPhone(linkDelivery.to),
        })}
      />
      <ListCard>
        <ListRow
          icon={waiting.icon}
          tone={waiting.state === 'declined' ? 'error' : 'travel'}
          title={waiting.label}
          subtitle={
            expiresAt &&
            t('payments.link.expires', { time: formatDateTime(expiresAt) })
          }
        />
        <ListRow
          icon="qrcode"
          title={t('payments.showQr')}
          onPress={onShowQr}
        />
        {state === 'sent' && (
          <ListRow
            icon="message-text-outline"
            title={t('payments.link.resend')}
            isDisabled={!isOnline || isTexting}
            onPress={resendLink}
          />
        )}
        {!needsSharing && (
          <ListRow {...shareProps} title={t('payments.link.share')} />
        )}
      </ListCard>
      <Button
        variant="destructivePlain"
        size="compact"
        label={t('payments.cancel.action')}
        isDisabled={!isOnline}
        onPress={onCancel}
      />
    </Screen>
  );
};
