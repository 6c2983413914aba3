import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, Columns, type ButtonProps } from '../../components';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusiness } from '../../hooks/useRecords';
import type { Payment } from '../../services/api/models';
import { canTakeCards } from '../../utils/payments';

/** On a narrower screen, a half-width button has no room for an icon beside its label. */
const MIN_WIDTH_FOR_ICONS = 375;

interface ChargeActionsProps {
  /** The method of the request that is running. */
  pendingMethod: Payment['method'] | undefined;
  onCharge: (method: 'qr' | 'link') => void;
  onRecordCash: () => void;
}

/** The main action is the QR code, or cash for a business that cannot take cards. */
export const ChargeActions = ({
  pendingMethod,
  onCharge,
  onRecordCash,
}: ChargeActionsProps) => {
  const { t } = useTranslation();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const isCardEnabled = canTakeCards(business);

  const getCardProps = (method: 'qr' | 'link') => ({
    isLoading: pendingMethod === method,
    isDisabled:
      !isOnline || !isCardEnabled || (pendingMethod ?? method) !== method,
    onPress: () => onCharge(method),
  });
  const qr: ButtonProps = {
    icon: 'qrcode',
    label: t('payments.showQr'),
    ...getCardProps('qr'),
  };
  const link: ButtonProps = {
    icon: 'message-text-outline',
    label: t('charge.textLink'),
    ...getCardProps('link'),
  };
  const cash: ButtonProps = {
    icon: 'cash',
    label: t('charge.paidInCash'),
    isDisabled: !isOnline || pendingMethod !== undefined,
    onPress: onRecordCash,
  };
  const otherActions = isCardEnabled ? [link, cash] : [qr, link];
  // On a small phone, a second row above the keyboard would cover the field being typed in.
  const hasOtherActions =
    business.capabilities.cardPayments && !(isNarrow && isKeyboardVisible);

  return (
    <>
      <Button {...(isCardEnabled ? qr : cash)} />
      {hasOtherActions && (
        <Columns>
          {otherActions.map(({ icon, ...buttonProps }) => (
            <Button
              key={icon}
              variant="secondary"
              icon={hasIcons ? icon : undefined}
              {...buttonProps}
            />
          ))}
        </Columns>
      )}
    </>
  );
};
