import {
  API_URL,
  captureScreen,
  devApi,
  LONG_BUSINESS_NAME,
  LONG_CLIENT_NAME,
  START_TIME,
  test,
  toInstant,
} from '../support';
import {
  confirmPayment,
  createCompletedJob,
  createPayment,
  openCharge,
  reportAdaptersAsMissing,
  setProviderAvailability,
  showQrCode,
} from '../support/payments';

test.afterEach(() => setProviderAvailability(true));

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
  await phone.press('Text the link instead');
  await phone.getText('Link sent').waitFor();
  await captureScreen(page, 'charge-link');
  await confirmPayment(owner, payment);
  await phone.press(/^Done$/);
  await phone.restart();
  await phone.openTab('Earnings');
  await captureScreen(page, 'earnings-long-names', { height: 1200 });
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
  await page.route(`${API_URL}/{earnings,payments}*`, route =>
    route.fulfill({ status: 503 }),
  );
  await phone.press('Previous year');
  await phone.getText("This didn't load").first().waitFor();
  await captureScreen(page, 'earnings-error');
});

test('payouts and plan without the server', async ({ owner, phone, page }) => {
  await owner.enablePayouts();
  await owner.setPlan('free');
  await setProviderAvailability(false);
  await page.route(`${API_URL}/plan`, route => route.fulfill({ status: 503 }));
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Payouts');
  await captureScreen(page, 'payouts-error');
  await phone.press('Back');
  await phone.press(/month. Upgrade$/);
  await captureScreen(page, 'plan-error');
});

test('a charge that does not go through', async ({ owner, phone, page }) => {
  await owner.enablePayouts();
  const { job } = await createCompletedJob(owner);
  await phone.launch(owner);
  await openCharge(phone);
  await setProviderAvailability(false);
  await phone.press('Show QR');
  await phone.getText("The card processor isn't answering").waitFor();
  await captureScreen(page, 'charge-outage');

  await setProviderAvailability(true);
  const payment = await showQrCode(phone, owner);
  await phone.setOffline(true);
  await captureScreen(page, 'charge-qr-offline');
  await phone.setOffline(false);
  await phone.press('Cancel charge');
  await captureScreen(page, 'charge-cancel');
  await phone.press('Keep waiting');

  await owner.api.post(`/dev/payments/${payment.id}/fail`);
  await phone.getText('Payment declined').waitFor();
  await captureScreen(page, 'charge-declined');
  await owner.api.patch(`/jobs/${job.id}`, { priceCents: 15000 });
  await phone.getText('The new charge will be').waitFor();
  await captureScreen(page, 'charge-repriced');
});

test('cash for part of a job', async ({ owner, phone, page }) => {
  await createCompletedJob(owner);
  await phone.launch(owner);
  await openCharge(phone);
  await phone.press('Change amount');
  await phone.fill('Amount', '100');
  await page.getByRole('radio', { name: 'Other' }).click();
  await phone.fill('Tip amount', '1.2.3');
  await phone.press('Paid in cash');
  await captureScreen(page, 'charge-invalid');
  await phone.fill('Tip amount', '');
  await phone.press('Paid in cash');
  await phone.press('Record payment');
  await phone.getText('still to collect').first().waitFor();
  await captureScreen(page, 'charge-paid-cash');
  await phone.press(/^Done$/);
  await phone.press(/received/i);
  await phone.press('Undo payment');
  await captureScreen(page, 'payment-undo');
});

test('a job paid while in progress', async ({ owner, phone, page }) => {
  const client = await owner.createClient();
  const service = await owner.createService();
  const job = await owner.createJob(client, service, toInstant('08:00'));
  await owner.api.patch(`/jobs/${job.id}`, { status: 'in_progress' });
  await phone.launch(owner);
  await openCharge(phone);
  await phone.press('Paid in cash');
  await phone.press('Record payment');
  await owner.createJob(client, service, toInstant('10:00', '2027-02-09'));
  await phone.getText('Next visit booked').waitFor();
  await captureScreen(page, 'charge-paid-in-progress');
  await phone.press('Complete job');
  await phone.getText('Job completed').waitFor();
});

test('unpaid jobs without payouts', async ({ owner, phone, page }) => {
  await createCompletedJob(owner);
  await phone.launch(owner);
  await phone.openTab('Earnings');
  await phone.press(/^Unpaid/);
  await captureScreen(page, 'earnings-unpaid-no-payouts');
});

test('payments older than the cache', async ({ owner, phone, page }) => {
  const clientId = (await owner.createClient()).id;
  await devApi.put('/dev/clock', { now: toInstant('10:00', '2026-03-02') });
  for (let index = 0; index < 21; index++) {
    await createPayment(owner, { clientId, method: 'cash' });
  }
  await devApi.put('/dev/clock', { now: toInstant(START_TIME) });
  await phone.launch(owner);
  await phone.openTab('Earnings');
  await captureScreen(page, 'earnings-period-empty', { height: 1000 });
  await phone.openTab('Year');
  await phone.press('Previous year');
  await captureScreen(page, 'earnings-show-more', {
    scrollTarget: page.getByRole('button', { name: /Show more|Ver más/ }),
  });
  await page.route(`${API_URL}/payments?*cursor*`, route =>
    route.fulfill({ status: 503 }),
  );
  await phone.press('Show more');
  await captureScreen(page, 'earnings-show-more-error', {
    scrollTarget: phone.getText(/More payments didn't load|cargar más pagos/),
  });

  await page.route(`${API_URL}/payments/*`, () => {});
  await phone.press(/Priya Nair/);
  await captureScreen(page, 'payment-loading');
  await phone.press('Back');
  await page.route(`${API_URL}/payments/*`, route =>
    route.fulfill({ status: 503 }),
  );
  await page
    .getByRole('button', { name: /Priya Nair/ })
    .first()
    .click();
  await phone.getText("This didn't load").waitFor();
  await captureScreen(page, 'payment-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.setOffline(true);
  await phone.press('Try again');
  await captureScreen(page, 'payment-offline');
});

test('money settings offline', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Pro plan');
  await phone.getText(/^Renews/).waitFor();
  await captureScreen(page, 'plan-pro');
  await phone.press('Back');
  await phone.setOffline(true);
  await phone.press('Payouts');
  await captureScreen(page, 'payouts-offline');
  await phone.press('Back');
  await phone.press('No tax');
  await captureScreen(page, 'tax-offline');
});

test('a server without adapters', async ({ owner, phone, page }) => {
  await owner.setPlan('free');
  await reportAdaptersAsMissing(page);
  await phone.launch(owner);
  await phone.press(/^Charge$/);
  await captureScreen(page, 'charge-cards-unavailable');
  await phone.press('Close');
  await phone.openTab('Settings');
  await phone.press('Payouts');
  await captureScreen(page, 'payouts-unavailable');
  await phone.press('Back');
  await phone.press(/month. Upgrade$/);
  await captureScreen(page, 'plan-unavailable');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
