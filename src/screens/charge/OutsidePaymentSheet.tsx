import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, SegmentedControl } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';

const METHODS = ['cash', 'other'] as const;
type OutsideMethod = (typeof METHODS)[number];

interface OutsidePaymentSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: (method: OutsideMethod) => void;
  totalCents: number;
  isLoading: boolean;
  error: string | null;
}

/** Confirms a payment that does not pass through the card processor. */
export const OutsidePaymentSheet = ({
  onConfirm,
  totalCents,
  ...sheetProps
}: OutsidePaymentSheetProps) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [method, setMethod] = useState<OutsideMethod>('cash');

  return (
    <ConfirmationSheet
      {...sheetProps}
      icon="cash"
      title={t('charge.outside.title', { amount: formatMoney(totalCents) })}
      message={t('charge.outside.message')}
      confirmLabel={t('charge.outside.confirm')}
      onConfirm={() => onConfirm(method)}
    >
      <SegmentedControl
        options={METHODS.map(value => ({
          value,
          label: t(`charge.outside.${value}`),
        }))}
        value={method}
        onChange={setMethod}
      />
    </ConfirmationSheet>
  );
};
