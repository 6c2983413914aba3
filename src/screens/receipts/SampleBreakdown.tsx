import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRecords';
import type { Business } from '../../services/api/models';
import { quotePrice } from '../charge/chargeQuote';
import { AmountBreakdown } from '../payments/AmountBreakdown';

const SAMPLE_PRICE = 100;

/** The lines of a receipt for the owner's first service, or for a sample price without one. */
export const SampleBreakdown = (
  tax: Pick<Business, 'taxRatePercent' | 'taxMode'>,
) => {
  const { t } = useTranslation();
  const { currencyDecimals } = useFormatter();
  const [service] = useServices();
  const quote = quotePrice(
    service?.name ?? t('payments.unnamedItem'),
    service?.priceCents ?? SAMPLE_PRICE * 10 ** currencyDecimals,
    tax,
  );
  return <AmountBreakdown {...quote} totalCents={quote.amountCents} />;
};
