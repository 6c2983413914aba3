import type { Payment } from '../../src/services/api/models';
import {
  captureScreen,
  devApi,
  expect,
  type Owner,
  test,
  toInstant,
} from '../support';

const createCharge = (owner: Owner, fields: object = {}) =>
  owner.api.post<Payment>('/payments', {
    amountCents: 6000,
    method: 'qr',
    ...fields,
  });

test.beforeEach(({ owner }) => owner.enablePayouts());

test('payment page and receipt', async ({ owner, page }) => {
  await owner.api.patch('/business', {
    taxRatePercent: 8.25,
    receiptFooter: 'Thanks for choosing Shine On. See you in four weeks!',
  });
  const service = await owner.createService({
    addOns: [{ id: 'suv', name: 'SUV', priceCents: 3000, durationMin: 20 }],
  });
  const job = await owner.createJob(
    await owner.createClient(),
    service,
    toInstant('10:00'),
    { addOnIds: ['suv'] },
  );
  const payment = await createCharge(owner, {
    jobId: job.id,
    amountCents: job.totalCents,
  });

  await page.goto(payment.url);
  await page.getByText('15%').click();
  await captureScreen(page, 'pay-page');

  await page.getByRole('button', { name: 'Pay' }).click();
  await page.getByRole('button', { name: 'Declines' }).click();
  await page.getByRole('alert').waitFor();
  await page.goto(payment.url);
  await captureScreen(page, 'pay-page-declined');

  await page.getByRole('button', { name: 'Pay' }).click();
  await page.getByRole('button', { name: 'Succeeds' }).click();
  await expect(page.getByText('No. 0001')).toBeVisible();
  await captureScreen(page, 'receipt-page');

  await owner.api.post(`/payments/${payment.id}/refunds`, {
    amountCents: 2000,
  });
  await page.reload();
  await captureScreen(page, 'receipt-page-refunded');
});

test('payment pages that cannot be paid', async ({ owner, page }) => {
  const replaced = await createCharge(owner);
  await owner.api.post(`/payments/${replaced.id}/cancel`);
  await page.goto(replaced.url);
  await captureScreen(page, 'pay-page-replaced');

  const failed = await createCharge(owner);
  await owner.api.post(`/dev/payments/${failed.id}/fail`);
  await page.goto(failed.url);
  await captureScreen(page, 'pay-page-failed');

  const expired = await createCharge(owner);
  await devApi.put('/dev/clock', { now: expired.expiresAt });
  await page.goto(expired.url);
  await captureScreen(page, 'pay-page-expired');
});
