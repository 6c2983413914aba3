import {
  API_URL,
  captureScreen,
  devApi,
  expect,
  generateEmail,
  LONG_BUSINESS_NAME,
  test,
  toInstant,
} from '../support';
import { BROWSER_LOCALES, getPageText } from '../support/pageTexts';
import {
  confirmPayment,
  createPayment,
  setProviderAvailability,
} from '../support/payments';

test.beforeEach(({ owner }) => owner.enablePayouts());
test.afterEach(() => setProviderAvailability(true));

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
      const payment = await createPayment(owner, {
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
      const replaced = await createPayment(owner);
      await owner.api.post(`/payments/${replaced.id}/cancel`);
      await page.goto(replaced.url);
      await captureScreen(page, 'pay-page-replaced');

      const failed = await createPayment(owner);
      await owner.api.post(`/dev/payments/${failed.id}/fail`);
      await page.goto(failed.url);
      await captureScreen(page, 'pay-page-failed');

      const processing = await createPayment(owner);
      await page.goto(processing.url);
      await page.getByRole('button', { name: payLabel }).click();
      await page.getByRole('button', { name: 'Confirms late' }).click();
      await page.waitForURL(processing.url);
      // Cancels the page's periodic refresh, which would interrupt the capture.
      await page.route(processing.url, route => route.abort('aborted'));
      await captureScreen(page, 'pay-page-processing');

      const expired = await createPayment(owner);
      await devApi.put('/dev/clock', { now: expired.expiresAt });
      await page.goto(expired.url);
      await captureScreen(page, 'pay-page-expired');
    });

    test('receipt e-mail', async ({ owner, page }) => {
      const email = generateEmail();
      await owner.api.patch('/business', { language, taxRatePercent: 8.25 });
      const client = await owner.createClient({ phoneE164: null, email });
      const fields = {
        clientId: client.id,
        description: 'Full detail',
        tipCents: 2700,
      };
      await confirmPayment(owner, await createPayment(owner, fields));
      await expect.poll(() => devApi.listMessages(email)).toHaveLength(1);

      const [receipt] = await devApi.listMessages(email);
      await page.setContent(receipt!.html!);
      await captureScreen(page, 'receipt-email');
    });

    test('payment page errors', async ({ owner, page }) => {
      const payment = await createPayment(owner);
      await page.goto(payment.url);
      await page
        .getByText(getPageText(language, 'payments', 'otherTip'))
        .click();
      await page.getByRole('textbox').fill('99999');
      await page.getByRole('textbox').press('Enter');
      await page.locator('[aria-invalid]').waitFor();
      await captureScreen(page, 'pay-page-tip-error');

      await page.goto(payment.url);
      await setProviderAvailability(false);
      await page.getByRole('button', { name: payLabel }).click();
      await page.getByRole('alert').waitFor();
      await captureScreen(page, 'pay-page-outage');
    });

    test('paused cards and an undone receipt', async ({ owner, page }) => {
      const paused = await createPayment(owner);
      await owner.api.put('/dev/payouts', { status: 'failed' });
      await page.goto(paused.url);
      await captureScreen(page, 'pay-page-paused');

      const undone = await createPayment(owner, { method: 'cash' });
      await owner.api.post(`/payments/${undone.id}/undo`);
      await page.goto(undone.url);
      await captureScreen(page, 'receipt-page-undone');
    });

    test('return from bank setup', async ({ page }) => {
      await page.goto(`${API_URL}/payouts/return`);
      await captureScreen(page, 'payouts-return-page');
    });
  });
}
