import { API_URL, captureScreen, expect, test } from '../support';
import { BROWSER_LOCALES } from '../support/pageTexts';

test('launch', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.updateState({ keychainState: 'unresponsive' });
  await page.reload();
  await page.locator('#root svg').waitFor();
  await captureScreen(page, 'launch');
});

for (const { language, locale } of BROWSER_LOCALES) {
  test.describe(language, () => {
    // React logs each error that a boundary catches.
    test.use({ locale, expectedConsoleError: /Invalid currency code/ });

    test('crash', async ({ owner, phone, page }) => {
      await page.route(`${API_URL}/sync*`, async route => {
        const response = await route.fetch();
        const changes = await response.json();
        changes.business.currency = 'invalid';
        await route.fulfill({ response, json: changes });
      });
      await phone.launch(owner);
      await expect(page.getByRole('button', { name: 'Vanward' })).toBeVisible();
      await captureScreen(page, 'crash');
    });
  });
}
