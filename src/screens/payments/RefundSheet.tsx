import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  ErrorBanner,
  MoneyField,
  Sheet,
  showToast,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import type { Payment } from '../../services/api/models';
import { getRefundableCents, isCardPayment } from '../../utils/payments';

interface RefundProps {
  payment: Payment;
  onClose: () => void;
}

const RefundForm = ({ payment, onClose }: RefundProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { formatMoney, formatMoneyInput, parseMoney } = useFormatter();
  const refundableCents = getRefundableCents(payment);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      amount: formatMoneyInput(payment.overpaidCents || refundableCents),
    },
  });
  const amountCents = parseMoney(useWatch({ control, name: 'amount' })) ?? 0;
  const amount = formatMoney(amountCents);
  const max = formatMoney(refundableCents);
  const refund = useApiMutation(api =>
    api.post('/payments/{payment_id}/refunds', {
      path: { payment_id: payment.id },
      body: { amountCents },
    }),
  );

  const submitRefund = handleSubmit(async () => {
    if ((await refund.run()).ok) {
      showToast(t('payments.refund.done', { amount }));
      onClose();
    }
  });

  return (
    <>
      <AppText color="textSecondary">
        {t(`payments.refund.${isCardPayment(payment) ? 'card' : 'outside'}`)}
      </AppText>
      <MoneyField
        control={control}
        name="amount"
        label={t('payments.refund.amount')}
        hint={t('payments.refund.hint', { max })}
        validateAmount={cents =>
          (cents > 0 && cents <= refundableCents) ||
          t('payments.refund.outOfRange', { max })
        }
      />
      <ErrorBanner message={refund.error && getErrorMessage(refund.error)} />
      <Button
        variant="destructive"
        label={t('payments.refund.confirm', { amount })}
        isLoading={refund.isPending}
        onPress={submitRefund}
      />
    </>
  );
};

export const RefundSheet = ({
  isOpen,
  ...formProps
}: RefundProps & { isOpen: boolean }) => {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t('payments.refund.title')}
    >
      <RefundForm {...formProps} />
    </Sheet>
  );
};
