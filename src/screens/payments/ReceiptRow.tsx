import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormField,
  LinkButton,
  ListRow,
  Sheet,
  showToast,
  type IconName,
} from '../../components';
import { MAX_SHORT_TEXT_LENGTH } from '../../config/limits';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Payment } from '../../services/api/models';
import type { Tone } from '../../theme';
import { getDeliveryState } from '../../utils/payments';

const APPEARANCES = {
  queued: { icon: 'receipt-text-send-outline', tone: 'primary' },
  sent: { icon: 'receipt-text-check-outline', tone: 'success' },
  delayed: { icon: 'receipt-text-clock-outline', tone: 'travel' },
  failed: { icon: 'receipt-text-remove-outline', tone: 'error' },
  none: { icon: 'alert-outline', tone: 'travel' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface ReceiptFormProps {
  paymentId: string;
  initialDestination: string;
  onSent: () => void;
}

const ReceiptForm = ({
  paymentId,
  initialDestination,
  onSent,
}: ReceiptFormProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useForm({ defaultValues: { destination: initialDestination } });
  const request = useApiMutation((api, destination: string) =>
    api.post('/payments/{payment_id}/receipt', {
      path: { payment_id: paymentId },
      body: destination.includes('@')
        ? { email: destination }
        : { phone: destination },
    }),
  );

  const sendReceipt = form.handleSubmit(async ({ destination }) => {
    const result = await request.run(destination.trim());
    if (result.ok) {
      showToast(t('payments.receipt.onItsWay'));
      onSent();
    } else {
      form.setError('destination', { message: getErrorMessage(result.error) });
    }
  });

  return (
    <>
      <FormField
        control={form.control}
        name="destination"
        label={t('payments.receipt.destination')}
        rules={{
          validate: text =>
            Boolean(text.trim()) || t('errors.contact_required'),
        }}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="send"
        onSubmitEditing={() => sendReceipt()}
      />
      <Button
        icon="send-outline"
        label={t('payments.receipt.submit')}
        isLoading={request.isPending}
        onPress={sendReceipt}
      />
    </>
  );
};

/** The delivery status of a card payment's receipt, with a way to send it again. */
export const ReceiptRow = ({ payment }: { payment: Payment }) => {
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const { receipt } = payment;
  const state = receipt ? getDeliveryState(receipt) : 'none';
  const isText = receipt?.channel === 'sms';
  const destination = isText ? formatPhone(receipt.to) : (receipt?.to ?? '');
  const sentTitle = isText ? 'sentByText' : 'sentByEmail';

  return (
    <>
      <ListRow
        {...APPEARANCES[state]}
        title={t(`payments.receipt.${state === 'sent' ? sentTitle : state}`)}
        subtitle={t(`payments.receipt.hint.${state}`, { destination })}
        trailing={
          <LinkButton
            label={t(`payments.receipt.${receipt ? 'resend' : 'send'}`)}
            isDisabled={!isOnline}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('payments.receipt.sheetTitle')}
      >
        <ReceiptForm
          paymentId={payment.id}
          initialDestination={destination}
          onSent={closeSheet}
        />
      </Sheet>
    </>
  );
};
