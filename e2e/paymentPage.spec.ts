import { expect, test } from './support';
import { createPayment } from './support/payments';

test('a client adds a tip, pays by card and sees the receipt', async ({
  owner,
  page,
}) => {
  await owner.enablePayouts();
  const payment = await createPayment(owner, { amountCents: 12990 });
  const total = /149[.,]39/;

  await page.goto(payment.url);
  await page.getByText('15%').click();
  await page.getByRole('button', { name: total }).click();
  await page.getByRole('button', { name: 'Succeeds' }).click();

  await expect(page.getByRole('heading', { name: /Paid/ })).toContainText(
    total,
  );
});
