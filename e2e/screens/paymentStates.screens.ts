import {
  API_URL,
  captureScreen,
  LONG_BUSINESS_NAME,
  LONG_CLIENT_NAME,
  test,
} from '../support';
import {
  confirmPayment,
  createCompletedJob,
  createPayment,
  openCharge,
  showQrCode,
} from '../support/payments';

test('a large charge with long names', async ({ owner, phone, page }) => {
  await owner.enablePayouts();
  await owner.api.patch('/business', { name: LONG_BUSINESS_NAME });
  await createCompletedJob(owner, {
    client: { name: LONG_CLIENT_NAME },
    service: { priceCents: 848050 },
  });
  await phone.launch(owner);
  await openCharge(phone, LONG_CLIENT_NAME);
  await captureScreen(page, 'charge-long-names');
  const payment = await showQrCode(phone, owner);
  await captureScreen(page, 'charge-qr-long-names');
  await confirmPayment(owner, payment);
  await phone.press(/^Done$/);
  await phone.restart();
  await phone.openTab('Earnings');
  await captureScreen(page, 'earnings-long-names');
});

test('earnings without the server', async ({ owner, phone, page }) => {
  await owner.enablePayouts();
  await createPayment(owner, { method: 'cash' });
  await phone.launch(owner);
  await phone.openTab('Earnings');
  await phone.press(/^Unpaid/);
  await captureScreen(page, 'earnings-unpaid-empty');
  await phone.press('Back');
  await phone.setOffline(true);
  await captureScreen(page, 'earnings-offline');
  await phone.setOffline(false);

  // Earlier years are older than the payments that the phone has cached.
  await phone.openTab('Year');
  await page.route(`${API_URL}/{earnings,payments}*`, () => {});
  await phone.press('Previous year');
  await captureScreen(page, 'earnings-loading');
  await page.route(`${API_URL}/{earnings,payments}*`, route => route.abort());
  await phone.press('Previous year');
  await phone.getText("This didn't load").first().waitFor();
  await captureScreen(page, 'earnings-error');
});

test('payouts and plan without the server', async ({ owner, phone, page }) => {
  await owner.enablePayouts();
  await owner.setPlan('free');
  await page.route(`${API_URL}/{payouts,plan}*`, route => route.abort());
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Payouts');
  await captureScreen(page, 'payouts-error');
  await phone.press('Back');
  await phone.press(/month. Upgrade$/);
  await captureScreen(page, 'plan-error');
});
