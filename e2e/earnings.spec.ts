import { devApi, expect, test, type Owner, type Phone } from './support';
import {
  confirmPayment,
  createCompletedJob,
  createPayment,
  createOverpayment,
  reportReceiptsAsDelayed,
  getJob,
  getLatestPayment,
} from './support/payments';

const openEarnings = async (phone: Phone, owner: Owner) => {
  await phone.launch(owner);
  await phone.openTab('Earnings');
};

const expectTodayTotal = (phone: Phone, amount: string) =>
  expect(
    phone.page.getByRole('slider', { name: 'Earnings chart' }),
  ).toHaveAttribute('aria-valuetext', `Tuesday, January 12: ${amount}`);

test.beforeEach(({ owner }) => owner.enablePayouts());

test("acceptance 12: today's bar equals the sum of today's three payments", async ({
  owner,
  phone,
}) => {
  await createPayment(owner, { amountCents: 6435, method: 'cash' });
  await confirmPayment(
    owner,
    await createPayment(owner, { amountCents: 12995, tipCents: 1949 }),
  );
  await confirmPayment(
    owner,
    await createPayment(owner, { amountCents: 4000 }),
  );

  await openEarnings(phone, owner);

  await expectTodayTotal(phone, '$253.79');
});

test("a partial refund lowers today's earnings", async ({ owner, phone }) => {
  await confirmPayment(
    owner,
    await createPayment(owner, { description: 'Gift card' }),
  );
  await openEarnings(phone, owner);

  await phone.press('Gift card');
  await phone.press(/^Refund$/);
  await phone.fill('Amount to refund', '30');
  await phone.press('Refund $30.00');

  await expect(phone.getText('Partly refunded')).toBeVisible();
  await phone.press('Back');
  await expectTodayTotal(phone, '$150.00');
});

test('undoing a cash payment makes its job unpaid again', async ({
  owner,
  phone,
}) => {
  const { job } = await createCompletedJob(owner);
  await createPayment(owner, { jobId: job.id, method: 'cash' });
  await openEarnings(phone, owner);

  await phone.press(/Priya Nair.*Cash/);
  await phone.press('Undo payment');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Undo payment' })
    .click();

  await expectTodayTotal(phone, '$0.00');
  expect((await getJob(owner, job.id)).paymentState).toBe('unpaid');
});

test('one tap texts a link to a client who still owes', async ({
  owner,
  phone,
}) => {
  const { client } = await createCompletedJob(owner);
  await openEarnings(phone, owner);
  await phone.press(/^Unpaid/);

  await phone.press('Text link: Priya Nair');

  await expect(phone.getText('Link sent')).toBeVisible();
  const { url } = await getLatestPayment(owner);
  expect(await devApi.listMessages(client.phoneE164!)).toMatchObject([
    { body: expect.stringContaining(url) },
  ]);
});

test('Show more adds the payments after the first 20', async ({
  owner,
  phone,
  page,
}) => {
  for (let index = 0; index < 21; index++) {
    await createPayment(owner, { method: 'cash', description: 'Gift card' });
  }
  await openEarnings(phone, owner);

  await phone.press('Show more');

  await expect(page.getByRole('button', { name: 'Gift card' })).toHaveCount(21);
});

test('the payments are exported as a CSV file', async ({
  owner,
  phone,
  page,
}) => {
  await createPayment(owner, { method: 'cash' });
  await openEarnings(phone, owner);
  const download = page.waitForEvent('download');

  await phone.press('Export payments');

  expect((await download).suggestedFilename()).toBe('payments.csv');
});

test('a job that was paid twice offers to refund the difference', async ({
  owner,
  phone,
}) => {
  await createOverpayment(owner);
  await openEarnings(phone, owner);

  await phone.press(/Overpaid/);
  await phone.press('Refund the difference');
  await phone.press('Refund $50.00');

  await expect(phone.getText('Partly refunded')).toBeVisible();
  await expect(phone.getText('was overpaid')).toBeHidden();
});

test('a receipt that is held up by an outage is shown as waiting', async ({
  owner,
  phone,
  page,
}) => {
  const client = await owner.createClient();
  await confirmPayment(
    owner,
    await createPayment(owner, { clientId: client.id }),
  );
  await reportReceiptsAsDelayed(page);

  await openEarnings(phone, owner);

  await expect(phone.getText('1 receipt or link is waiting')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
