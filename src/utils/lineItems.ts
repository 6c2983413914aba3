import type { Job, Payment, Schemas } from '../services/api/models';

export type Itemization = Pick<
  Payment,
  'lineItems' | 'taxCents' | 'taxRatePercent' | 'taxMode'
>;

export const joinItemNames = (job: Job): string =>
  [job.serviceName, ...job.addOns.map(addOn => addOn.name)].join(' + ');

/** Lists the service and each add-on, before any added tax. */
export const listJobItems = (job: Job): Schemas['LineItem'][] => {
  const addOnItems = job.addOns.map(({ name, priceCents }) => ({
    name,
    amountCents: priceCents,
  }));
  const serviceCents = addOnItems.reduce(
    (remainder, item) => remainder - item.amountCents,
    job.priceCents,
  );
  // A price edited to less than its add-ons cannot be split among them.
  return serviceCents < 0
    ? [{ name: joinItemNames(job), amountCents: job.priceCents }]
    : [{ name: job.serviceName, amountCents: serviceCents }, ...addOnItems];
};
