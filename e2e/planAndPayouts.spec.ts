import { expect, test } from './support';
import { createPayment } from './support/payments';

test('upgrading to Pro opens receipt branding, whose footer reaches the receipt', async ({
  owner,
  phone,
  page,
}) => {
  const footer = 'See you next month!';
  await owner.setPlan('free');
  await phone.launch(owner);
  await phone.openTab('Settings');

  await phone.press(/month. Upgrade$/);
  await phone.press('Upgrade to Pro');
  await expect(phone.getText("You're on Pro")).toBeVisible();
  await phone.press('Receipt branding');
  await phone.fill('Footer', footer);
  await phone.press(/^Save$/);
  await expect(phone.getText('Saved', { exact: true })).toBeVisible();

  await page.goto((await createPayment(owner, { method: 'cash' })).url);
  await expect(page.getByText(footer)).toBeVisible();
});

test('restoring without a subscription says so', async ({ owner, phone }) => {
  await owner.setPlan('free');
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press(/month. Upgrade$/);

  await phone.press('Restore a purchase');

  await expect(phone.getText('no active Pro subscription')).toBeVisible();
});

test('returning from the store reads the subscription again', async ({
  owner,
  phone,
  page,
}) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Pro plan');
  await expect(phone.getText('Manage subscription')).toBeVisible();
  const response = page.waitForResponse('**/plan/refresh');

  await phone.resume();

  expect((await response).ok()).toBe(true);
});

test('Charge leads to payouts, and takes cards once they are enabled', async ({
  owner,
  phone,
  page,
  context,
}) => {
  const showQrButton = page.getByRole('button', { name: 'Show QR' });
  await phone.launch(owner);
  await phone.press(/^Charge$/);
  await expect(showQrButton).toBeDisabled();

  await phone.press('Cash works already');
  const onboardingPage = context.waitForEvent('page');
  await phone.press(/^Connect your bank$/);
  await expect(await onboardingPage).toHaveURL(/\/onboarding\//);
  await owner.enablePayouts();

  await expect(phone.getText('Bank connected')).toBeVisible();
  await phone.press('Back');
  await expect(showQrButton).toBeEnabled();
});
