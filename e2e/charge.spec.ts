import {
  devApi,
  expect,
  generateEmail,
  test,
  toInstant,
  type Owner,
  type Phone,
} from './support';
import { ADD_ONS } from './support/bookingPage';
import {
  confirmPayment,
  createCompletedJob,
  getJob,
  getLatestPayment,
  getPaidHeading,
  openCharge,
  payWithTestCard,
  showQrCode,
  type CompletedJobFields,
} from './support/payments';

const startCharge = async (
  phone: Phone,
  owner: Owner,
  fields?: CompletedJobFields,
) => {
  const records = await createCompletedJob(owner, fields);
  await phone.launch(owner);
  await openCharge(phone);
  return records;
};

test.beforeEach(({ owner }) => owner.enablePayouts());

test('acceptance 7: paying the QR code shows Paid, marks the job and texts the receipt', async ({
  owner,
  phone,
  context,
}) => {
  const { client, job } = await startCharge(phone, owner);
  await phone.page.getByRole('radio', { name: '15%' }).click();
  const payment = await showQrCode(phone, owner);

  await payWithTestCard(await context.newPage(), payment);

  await expect(getPaidHeading(phone)).toBeVisible();
  await expect(phone.getText('Includes a $27.00 tip')).toBeVisible();
  await expect(phone.getText('Receipt sent by text')).toBeVisible();
  expect((await getJob(owner, job.id)).paymentState).toBe('paid');
  expect(await devApi.listMessages(client.phoneE164!)).toMatchObject([
    { channel: 'sms', body: expect.stringContaining(payment.url) },
  ]);
});

test('acceptance 8: a client with only an e-mail address gets the receipt by e-mail', async ({
  owner,
  phone,
}) => {
  const email = generateEmail();
  await startCharge(phone, owner, { client: { phoneE164: null, email } });

  await confirmPayment(owner, await showQrCode(phone, owner));

  await expect(phone.getText('Receipt sent by e-mail')).toBeVisible();
  expect(await devApi.listMessages(email)).toMatchObject([
    { channel: 'email' },
  ]);
});

test('acceptance 9: a link older than 24 hours is expired, and can be created again', async ({
  owner,
  phone,
  context,
}) => {
  await startCharge(phone, owner);
  await phone.press('Text link');
  await expect(phone.getText('Link sent')).toBeVisible();
  const expiredPayment = await getLatestPayment(owner);

  await phone.setClock(toInstant('09:30', '2027-01-13'));
  const clientPage = await context.newPage();
  await clientPage.goto(expiredPayment.url);

  await expect(
    clientPage.getByRole('heading', { name: /expired/ }),
  ).toBeVisible();
  await phone.press('Create again');
  await expect(phone.getText('Waiting for payment')).toBeVisible();
  expect((await getLatestPayment(owner)).url).not.toBe(expiredPayment.url);
});

test('acceptance 10: offline, the jobs still load and Charge needs a connection', async ({
  owner,
  phone,
  page,
}) => {
  await createCompletedJob(owner);
  await phone.launch(owner);
  await expect(phone.getText('Priya Nair', { exact: true })).toBeVisible();
  await phone.setOffline(true);
  await phone.restart();

  await openCharge(phone);

  await expect(phone.getText('Needs connection.')).toBeVisible();
  for (const name of ['Show QR', 'Text link', 'Paid in cash']) {
    await expect(page.getByRole('button', { name })).toBeDisabled();
  }
});

test('Paid appears while the WebSocket delivers nothing', async ({
  owner,
  phone,
  page,
}) => {
  await page.routeWebSocket(/\/live$/, () => {});
  await startCharge(phone, owner);

  await confirmPayment(owner, await showQrCode(phone, owner));

  await expect(getPaidHeading(phone)).toBeVisible();
});

test('a declined card keeps the QR code up for another card', async ({
  owner,
  phone,
  page,
}) => {
  await startCharge(phone, owner);
  const payment = await showQrCode(phone, owner);

  await owner.api.post(`/dev/payments/${payment.id}/decline`);

  await expect(page.getByRole('alert')).toContainText('Card declined.');
  await expect(page.getByRole('img', { name: 'QR code to pay' })).toBeVisible();
});

test('a client without contact details brings a warning, and the receipt can be sent after all', async ({
  owner,
  phone,
}) => {
  const email = generateEmail();
  await startCharge(phone, owner, { client: { phoneE164: null } });
  await confirmPayment(owner, await showQrCode(phone, owner));
  await expect(phone.getText('No receipt sent')).toBeVisible();

  await phone.press(/^Send$/);
  await phone.fill('Mobile number or e-mail', email);
  await phone.press('Send receipt');

  await expect(phone.getText('Receipt sent by e-mail')).toBeVisible();
  expect(await devApi.listMessages(email)).toHaveLength(1);
});

test('cash for part of a job leaves its balance', async ({ owner, phone }) => {
  const { job } = await startCharge(phone, owner);

  await phone.press('Change amount');
  await phone.fill('Amount', '89,50');
  await phone.press('Paid in cash');
  await phone.press('Record payment');

  await expect(phone.getText('$90.50 still to collect')).toBeVisible();
  expect(await getJob(owner, job.id)).toMatchObject({
    paidCents: 8950,
    paymentState: 'unpaid',
  });
});

test('an amount out of range is refused with the limits', async ({
  owner,
  phone,
  page,
}) => {
  await phone.launch(owner);
  await phone.press(/^Charge$/);

  await phone.fill('Amount', '99999999');
  await phone.press('Show QR');

  await expect(page.getByRole('alert')).toContainText(
    'between $0.50 and $10,000.00',
  );
});

test('a tax rate set in Settings is added to a charge without a job', async ({
  owner,
  phone,
}) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('No tax');
  await phone.fill('Tax rate', '8,25');
  await phone.press(/^Save$/);
  await phone.openTab('Home');

  await phone.press(/^Charge$/);
  await phone.fill('Amount', '129.95');

  expect(await showQrCode(phone, owner)).toMatchObject({
    lineItems: [{ amountCents: 12995 }],
    taxCents: 1072,
    totalCents: 14067,
  });
});

test('Charge and the receipt list the same add-on and tax', async ({
  owner,
  phone,
  context,
}) => {
  await owner.api.patch('/business', { taxRatePercent: 10 });
  await createCompletedJob(owner, {
    service: { addOns: ADD_ONS },
    job: { addOnIds: ['suv'] },
  });
  const expectedLines =
    /Full detail\D*180.00\s*SUV or truck\D*30.00\s*Tax\D*10\D*21.00\s*Total\D*231.00/;
  await phone.launch(owner);
  await openCharge(phone);
  await expect(phone.getText(expectedLines)).toBeVisible();

  const clientPage = await context.newPage();
  await payWithTestCard(clientPage, await showQrCode(phone, owner));

  await expect(clientPage.getByRole('main')).toContainText(expectedLines);
});

test('a canceled charge can no longer be paid', async ({
  owner,
  phone,
  page,
}) => {
  await startCharge(phone, owner);
  await showQrCode(phone, owner);

  await phone.press('Cancel charge');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel charge' })
    .click();

  await expect(phone.getText('Charge canceled')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await getLatestPayment(owner)).status).toBe('canceled');
});

test("Charge on Home offers today's unpaid job", async ({ owner, phone }) => {
  const { job } = await createCompletedJob(owner);
  await phone.launch(owner);
  await phone.press(/^Charge$/);

  await phone.press('Charge that job');

  await expect(phone.getText('Change amount')).toBeVisible();
  expect(await showQrCode(phone, owner)).toMatchObject({ jobId: job.id });
});
