import { useWatch } from 'react-hook-form';

import { MAX_AMOUNT_CENTS } from '../../config/limits';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useBusiness, useClient } from '../../hooks/useRecords';
import type { Job, Payment, Schemas } from '../../services/api/models';
import { getBalanceCents, isChargeable } from '../../utils/jobs';
import { calculateTip } from '../../utils/money';
import { quoteJob, quotePrice } from './chargeQuote';

interface ChargeValues {
  amount: string;
  /** A percentage, or `other` for the amount typed in `otherTip`. */
  tip: number | 'other';
  otherTip: string;
  description: string;
  clientId: string | null;
}

export const useChargeForm = (job?: Job, clientId?: string) => {
  const business = useBusiness();
  const { formatMoneyInput, parseMoney } = useFormatter();
  const balanceCents = job && isChargeable(job) ? getBalanceCents(job) : 0;
  const defaultValues: ChargeValues = {
    amount: balanceCents > 0 ? formatMoneyInput(balanceCents) : '',
    tip: 0,
    otherTip: '',
    description: '',
    clientId: clientId ?? null,
  };
  const form = useDraftForm<ChargeValues>(
    `charge:${job?.id ?? clientId ?? 'new'}`,
    { defaultValues },
  );
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const client = useClient(values.clientId);

  const description = values.description.trim();
  const typedCents = parseMoney(values.amount) ?? 0;
  const quote = job
    ? quoteJob(job, typedCents)
    : quotePrice(description, typedCents, business);
  const tipCents =
    values.tip === 'other'
      ? (parseMoney(values.otherTip) ?? 0)
      : calculateTip(quote.amountCents, values.tip);

  const buildRequest = (
    method: Payment['method'],
  ): Schemas['PaymentCreate'] => ({
    ...(job ? { jobId: job.id } : { clientId: client?.id, description }),
    // Capped amounts are still far out of range, and their refusal then names the limits.
    amountCents: Math.min(quote.amountCents, MAX_AMOUNT_CENTS),
    tipCents: Math.min(tipCents, MAX_AMOUNT_CENTS),
    method,
  });

  return { form, defaultValues, values, client, quote, tipCents, buildRequest };
};

export type ChargeForm = ReturnType<typeof useChargeForm>;
