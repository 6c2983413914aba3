import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet, showToast } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useScreenExit } from '../../hooks/useScreenExit';

export const UndoPaymentButton = ({ paymentId }: { paymentId: string }) => {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const undo = useApiMutation(api =>
    api.post('/payments/{payment_id}/undo', {
      path: { payment_id: paymentId },
    }),
  );

  const undoPayment = async () => {
    if ((await undo.run()).ok) {
      showToast(t('payments.undo.done'));
      closeScreen();
    }
  };

  return (
    <>
      <Button
        variant="destructivePlain"
        size="compact"
        label={t('payments.undo.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon="undo"
        title={t('payments.undo.title')}
        message={t('payments.undo.message')}
        confirmLabel={t('payments.undo.action')}
        isLoading={undo.isPending}
        error={undo.error && getErrorMessage(undo.error)}
        onConfirm={undoPayment}
      />
    </>
  );
};
