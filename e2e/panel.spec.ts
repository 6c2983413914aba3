import { expect, generateEmail, test, toInstant } from './support';

test.use({ viewport: { width: 1440, height: 900 }, isMobile: false });

test('a demo login opens its business on the phone', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Sign in' }).first().click();

  await expect(
    page.frameLocator('iframe').getByRole('tab', { name: 'Settings' }),
  ).toBeVisible();
});

test('a sent sign-in code appears under Messages', async ({ page }) => {
  const email = generateEmail();
  const app = page.frameLocator('iframe');
  await page.goto('/');

  await app.getByRole('tab', { name: 'E-mail' }).click();
  await app.getByLabel('E-mail address').fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();

  await expect(
    page.getByRole('article').filter({ hasText: email }),
  ).toContainText(/\d{6}/);
});

test('the offline switch stops requests from reaching the server', async ({
  page,
}) => {
  const app = page.frameLocator('iframe');
  await page.goto('/');

  await page.getByRole('button', { name: 'Offline' }).click();
  await app.getByLabel('Mobile number').fill('212 555 0142');
  await app.getByRole('button', { name: 'Send code' }).click();

  await expect(app.getByRole('alert')).toContainText('needs a connection');
});

test('skipping to the next alert fires it', async ({ owner, phone, page }) => {
  await owner.createJob(
    await owner.createClient(),
    await owner.createService(),
    toInstant('10:00'),
  );
  await phone.launch(owner);

  await phone.press('Skip to it');

  await expect(
    page.getByRole('button', { name: 'Time to leave for Priya Nair' }),
  ).toBeVisible();
});
