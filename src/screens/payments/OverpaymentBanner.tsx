import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';

interface OverpaymentBannerProps {
  overpaidCents: number;
  onRefund: () => void;
}

export const OverpaymentBanner = ({
  overpaidCents,
  onRefund,
}: OverpaymentBannerProps) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  return overpaidCents > 0 ? (
    <Banner
      tone="travel"
      message={t('payments.overpaid', { amount: formatMoney(overpaidCents) })}
      action={{ label: t('payments.refundDifference'), onPress: onRefund }}
    />
  ) : null;
};
