import type { Business, Job } from '../../services/api/models';
import { getBalanceCents } from '../../utils/jobs';
import {
  joinItemNames,
  listJobItems,
  type Itemization,
} from '../../utils/lineItems';
import { calculateTax } from '../../utils/money';

interface ChargeQuote extends Itemization {
  /** Includes tax and excludes the tip. */
  amountCents: number;
  /** Earlier payments, which are subtracted from `lineItems` and tax. */
  alreadyPaidCents: number;
}

type TaxSettings = Pick<Business, 'taxRatePercent' | 'taxMode'>;

const quoteSingleItem = (
  name: string,
  amountCents: number,
  { taxRatePercent, taxMode }: TaxSettings,
): ChargeQuote => {
  const taxCents = calculateTax(amountCents, taxRatePercent, 'included');
  const addedTaxCents = taxMode === 'added' ? taxCents : 0;
  return {
    lineItems: [{ name, amountCents: amountCents - addedTaxCents }],
    taxCents,
    taxRatePercent,
    taxMode,
    amountCents,
    alreadyPaidCents: 0,
  };
};

/** `amountCents` includes tax, like the job's total. */
export const quoteJob = (job: Job, amountCents: number): ChargeQuote =>
  amountCents > 0 && amountCents === getBalanceCents(job)
    ? {
        lineItems: listJobItems(job),
        taxCents: job.taxCents,
        taxRatePercent: job.taxRatePercent,
        taxMode: job.taxMode,
        amountCents,
        alreadyPaidCents: job.paidCents,
      }
    : quoteSingleItem(joinItemNames(job), amountCents, job);

/** Quotes a charge without a job. `priceCents` is taxed like the price of a service. */
export const quotePrice = (
  description: string,
  priceCents: number,
  tax: TaxSettings,
): ChargeQuote => {
  const addedTaxCents =
    tax.taxMode === 'added'
      ? calculateTax(priceCents, tax.taxRatePercent, 'added')
      : 0;
  return quoteSingleItem(description, priceCents + addedTaxCents, tax);
};
