import { buildJob } from '../../../test/factories';
import { quoteJob, quotePrice } from './chargeQuote';

const job = buildJob({
  serviceName: 'Full detail',
  addOns: [{ id: 'suv', name: 'SUV', priceCents: 3000, durationMin: 20 }],
  priceCents: 21000,
  taxRatePercent: 10,
  taxMode: 'added',
  taxCents: 2100,
  totalCents: 23100,
  paidCents: 0,
});

test('the whole total lists the service and each add-on', () => {
  expect(quoteJob(job, 23100).lineItems).toEqual([
    { name: 'Full detail', amountCents: 18000 },
    { name: 'SUV', amountCents: 3000 },
  ]);
});

test('a changed amount is one line, with its share of the tax', () => {
  expect(quoteJob(job, 11000)).toMatchObject({
    lineItems: [{ name: 'Full detail + SUV', amountCents: 10000 }],
    taxCents: 1000,
  });
});

test('the balance of a partly paid job subtracts the earlier payments', () => {
  expect(quoteJob({ ...job, paidCents: 5000 }, 18100)).toMatchObject({
    amountCents: 18100,
    alreadyPaidCents: 5000,
  });
});

test('included tax leaves the price as the amount', () => {
  expect(
    quotePrice('', 12200, { taxRatePercent: 22, taxMode: 'included' }),
  ).toMatchObject({ amountCents: 12200, taxCents: 2200 });
});

test('added tax keeps every typed price as its line item', () => {
  const prices = Array.from({ length: 2000 }, (_, index) => 12000 + index);

  const itemAmounts = prices.map(
    priceCents =>
      quotePrice('', priceCents, { taxRatePercent: 8.25, taxMode: 'added' })
        .lineItems[0]?.amountCents,
  );

  expect(itemAmounts).toEqual(prices);
});
