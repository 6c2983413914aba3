import { expect, test } from '../support';

test.use({ viewport: { width: 1440, height: 900 }, isMobile: false });

test('developer panel', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).first().click();
  await expect(
    page.frameLocator('iframe').getByRole('tab', { name: 'Home' }),
  ).toBeVisible();
  await expect(page.getByRole('link', { name: 'booking page' })).toBeVisible();

  await page.screenshot({ path: 'screenshots/developer-panel.png' });
});
