import {
  ADDRESSES,
  captureScreen,
  devApi,
  expect,
  START_TIME,
  test,
  toInstant,
} from '../support';
import { ADD_ONS } from '../support/bookingPage';
import {
  confirmPayment,
  createCompletedJob,
  createOverpayment,
  createPayment,
  openCharge,
  reportReceiptsAsDelayed,
  showQrCode,
} from '../support/payments';

test('charge to paid', async ({ owner, phone, page }) => {
  await owner.enablePayouts();
  await owner.api.patch('/business', { taxRatePercent: 10 });
  await createCompletedJob(owner, {
    service: { addOns: ADD_ONS },
    job: { addOnIds: ['suv'] },
    clockTime: '07:30',
  });
  await owner.createJob(
    await owner.createClient({ name: 'Elena Ruiz', address: ADDRESSES.malvin }),
    await owner.createService({ name: 'Interior clean' }),
    toInstant('13:00'),
  );
  await phone.launch(owner);
  await openCharge(phone);
  await page.getByRole('radio', { name: '15%' }).click();
  await captureScreen(page, 'charge');

  const payment = await showQrCode(phone, owner);
  await captureScreen(page, 'charge-qr');
  await owner.api.post(`/dev/payments/${payment.id}/decline`);
  await expect(phone.getText('Card declined.')).toBeVisible();
  await captureScreen(page, 'charge-qr-declined');
  await phone.press('Text the link instead');
  await expect(phone.getText('Link sent')).toBeVisible();
  await captureScreen(page, 'charge-link-declined');

  await confirmPayment(owner, payment);
  await expect(phone.getText('Receipt sent by text')).toBeVisible();
  await captureScreen(page, 'charge-paid');
  await phone.press(/^Done$/);
  await phone.press(/received/i);
  await captureScreen(page, 'payment-detail');
  await phone.press(/^Refund$/);
  await captureScreen(page, 'payment-refund');
});

test('charge without a job', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.press(/^Charge$/);
  await phone.fill('Amount', '45');
  await captureScreen(page, 'charge-no-job');
  await phone.press('Paid in cash');
  await captureScreen(page, 'charge-cash');
  await phone.press(/^Cancel$/);

  await owner.enablePayouts();
  await phone.setOffline(true);
  await captureScreen(page, 'charge-offline');
  await phone.setOffline(false);
  await phone.press('Text link');
  await expect(phone.getText('Link ready')).toBeVisible();
  await captureScreen(page, 'charge-share-link');
  await phone.setClock(toInstant('10:00', '2027-01-13'));
  await expect(phone.getText('Charge expired')).toBeVisible();
  await captureScreen(page, 'charge-expired');
});

test('earnings', async ({ owner, phone, page }) => {
  await owner.enablePayouts();
  const client = await owner.createClient({ name: 'Elena Ruiz' });
  const amountsByDate = {
    '2026-12-31': 150000,
    '2027-01-06': 42000,
    '2027-01-07': 18000,
    '2027-01-08': 46000,
    '2027-01-09': 33000,
    '2027-01-11': 35000,
    '2027-01-12': 12000,
  };
  for (const [date, amountCents] of Object.entries(amountsByDate)) {
    await devApi.put('/dev/clock', { now: toInstant(START_TIME, date) });
    const fields = { clientId: client.id, amountCents, tipCents: 1200 };
    await confirmPayment(owner, await createPayment(owner, fields));
  }
  await createPayment(owner, { method: 'cash', description: 'Gift card' });
  await createCompletedJob(owner);
  const { job } = await createCompletedJob(owner, {
    client: { name: 'Tom Becker' },
    clockTime: '06:00',
  });
  await createPayment(owner, { jobId: job.id, method: 'link' });
  await phone.launch(owner);

  await phone.openTab('Earnings');
  await captureScreen(page, 'earnings');
  await phone.openTab('Month');
  await page.getByRole('slider').click({ position: { x: 76, y: 60 } });
  await phone.getText('Friday, January 8').first().waitFor();
  await captureScreen(page, 'earnings-month');
  await phone.openTab('Year');
  await phone.openTab('Payouts');
  await expect(phone.getText(/^Arrived/).first()).toBeVisible();
  await captureScreen(page, 'earnings-year-payouts', { height: 1300 });
  await phone.press(/^Unpaid/);
  await captureScreen(page, 'earnings-unpaid');
});

test('overpayment and outage', async ({ owner, phone, page }) => {
  await owner.enablePayouts();
  await createOverpayment(owner);
  await reportReceiptsAsDelayed(page);
  await phone.launch(owner);
  await phone.openTab('Earnings');
  await captureScreen(page, 'earnings-delayed');
  await phone.press(/Overpaid/);
  await captureScreen(page, 'payment-overpaid');
  await phone.press('Resend');
  await captureScreen(page, 'payment-resend');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('payouts', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Earnings');
  await captureScreen(page, 'earnings-empty');
  await phone.openTab('Home');
  await phone.press('Set up payouts');
  await captureScreen(page, 'payouts-not-started');

  const titlesByStatus = {
    in_review: 'Checking your details',
    failed: 'Details not accepted',
    enabled: 'Bank connected',
  };
  for (const [status, title] of Object.entries(titlesByStatus)) {
    await owner.api.put('/dev/payouts', { status });
    await expect(phone.getText(title)).toBeVisible();
    await captureScreen(page, `payouts-${status}`);
  }
});

test('tax, branding and plan', async ({ owner, phone, page }) => {
  await owner.createService();
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('No tax');
  await phone.fill('Tax rate', '8.25');
  await captureScreen(page, 'tax');
  await phone.press(/^Save$/);
  await phone.getText('Saved', { exact: true }).waitFor();
  await phone.getText('Saved', { exact: true }).waitFor({ state: 'hidden' });
  await phone.press('Receipt branding');
  await phone.fill('Footer', 'Thank you! See you in four weeks.');
  await captureScreen(page, 'receipt-branding');
  await phone.press('Back');

  await owner.setPlan('free');
  await phone.press(/month. Upgrade$/);
  await expect(phone.getText(/\d a month/)).toBeVisible();
  await captureScreen(page, 'plan-free');
  await owner.api.put('/dev/plan', { plan: 'pro', planStatus: 'past_due' });
  await expect(phone.getText('You still have Pro.')).toBeVisible();
  await captureScreen(page, 'plan-past-due');
  await phone.press('Switch to Free');
  await captureScreen(page, 'plan-downgrade');
});
