import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFormatter } from '../../hooks/useFormatter';
import { useBusiness } from '../../hooks/useRecords';
import type { Payment } from '../../services/api/models';
import { isPaid } from '../../utils/payments';

/** Returns a function that opens the share sheet with a payment's link or, once paid, its receipt. */
export const useSharePayment = () => {
  const { t } = useTranslation();
  const externalApps = useExternalApps();
  const { formatMoney } = useFormatter();
  const business = useBusiness();

  return (payment: Payment) =>
    externalApps.shareText(
      t(isPaid(payment) ? 'payments.share.receipt' : 'payments.share.link', {
        business: business.name,
        amount: formatMoney(payment.totalCents),
        url: payment.url,
      }),
    );
};

/** Texts the link of a pending charge. Without a usable phone number, it shares the link instead. */
export const useTextLink = () => {
  const getErrorMessage = useErrorMessage();
  const sharePayment = useSharePayment();
  const request = useApiMutation((api, paymentId: string) =>
    api.post('/payments/{payment_id}/link', {
      path: { payment_id: paymentId },
    }),
  );

  /** Resolves with whether a text was queued. */
  const textLink = async (payment: Payment): Promise<boolean> => {
    const result = await request.run(payment.id);
    if (result.ok) {
      return true;
    }
    if (result.error.code === 'recipient_missing') {
      await sharePayment(payment);
    } else {
      showToast(getErrorMessage(result.error), { tone: 'error' });
    }
    return false;
  };

  return { textLink, isTexting: request.isPending };
};
