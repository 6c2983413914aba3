import type { Payment } from '../../src/services/api/models';
import {
  API_URL,
  captureScreen,
  devApi,
  expect,
  LONG_BUSINESS_NAME,
  type Owner,
  test,
  toInstant,
} from '../support';
import { BROWSER_LOCALES, getPageText } from '../support/pageTexts';

const createCharge = (owner: Owner, fields: object = {}) =>
  owner.api.post<Payment>('/payments', {
    amountCents: 6000,
    method: 'qr',
    ...fields,
  });

test.beforeEach(({ owner }) => owner.enablePayouts());

for (const { language, locale } of BROWSER_LOCALES) {
  const payLabel = getPageText(language, 'payments', 'payTotal');

  test.describe(language, () => {
    test.use({ locale });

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
      await page.getByText(/15\s?%/).click();
      await captureScreen(page, 'pay-page');

      await page.getByRole('button', { name: payLabel }).click();
      await page.getByRole('button', { name: 'Declines' }).click();
      await page.getByRole('alert').waitFor();
      await page.goto(payment.url);
      await captureScreen(page, 'pay-page-declined');

      await page.getByRole('button', { name: payLabel }).click();
      await page.getByRole('button', { name: 'Succeeds' }).click();
      await expect(page.getByText('0001')).toBeVisible();
      await captureScreen(page, 'receipt-page');

      await owner.api.post(`/payments/${payment.id}/refunds`, {
        amountCents: 2000,
      });
      await page.reload();
      await captureScreen(page, 'receipt-page-refunded');
    });

    test('payment pages that cannot be paid', async ({ owner, page }) => {
      await owner.api.patch('/business', { name: LONG_BUSINESS_NAME });
      const replaced = await createCharge(owner);
      await owner.api.post(`/payments/${replaced.id}/cancel`);
      await page.goto(replaced.url);
      await captureScreen(page, 'pay-page-replaced');

      const failed = await createCharge(owner);
      await owner.api.post(`/dev/payments/${failed.id}/fail`);
      await page.goto(failed.url);
      await captureScreen(page, 'pay-page-failed');

      const processing = await createCharge(owner);
      await page.goto(processing.url);
      await page.getByRole('button', { name: payLabel }).click();
      await page.getByRole('button', { name: 'Confirms late' }).click();
      await page.waitForURL(processing.url);
      // Cancels the page's periodic refresh, which would interrupt the capture.
      await page.route(processing.url, route => route.abort('aborted'));
      await captureScreen(page, 'pay-page-processing');

      const expired = await createCharge(owner);
      await devApi.put('/dev/clock', { now: expired.expiresAt });
      await page.goto(expired.url);
      await captureScreen(page, 'pay-page-expired');
    });

    test('return from bank setup', async ({ page }) => {
      await page.goto(`${API_URL}/payouts/return`);
      await captureScreen(page, 'payouts-return-page');
    });
  });
}
