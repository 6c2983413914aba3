import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface CancelChargeSheetProps {
  paymentId: string;
  isOpen: boolean;
  onClose: () => void;
}

export const CancelChargeSheet = ({
  paymentId,
  ...sheetProps
}: CancelChargeSheetProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const cancellation = useApiMutation(api =>
    api.post('/payments/{payment_id}/cancel', {
      path: { payment_id: paymentId },
    }),
  );

  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      icon="link-variant-off"
      title={t('payments.cancel.title')}
      message={t('payments.cancel.message')}
      confirmLabel={t('payments.cancel.action')}
      cancelLabel={t('payments.cancel.keep')}
      isLoading={cancellation.isPending}
      error={cancellation.error && getErrorMessage(cancellation.error)}
      onConfirm={cancellation.run}
    />
  );
};
