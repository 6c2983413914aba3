import type { Payment } from '../src/services/api/models';
import { expect, test } from './support';

test('a client adds a tip, pays by card and sees the receipt', async ({
  owner,
  page,
}) => {
  await owner.enablePayouts();
  const payment = await owner.api.post<Payment>('/payments', {
    amountCents: 12990,
    method: 'qr',
  });
  const total = /149[.,]39/;

  await page.goto(payment.url);
  await page.getByText('15%').click();
  await page.getByRole('button', { name: total }).click();
  await page.getByRole('button', { name: 'Succeeds' }).click();

  await expect(page.getByRole('heading', { name: /Paid/ })).toContainText(
    total,
  );
});
