import { captureScreen, test } from '../support';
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
    test.use({ locale, expectedConsoleError: /keychainState is failing/ });

    test('crash', async ({ owner, phone, page }) => {
      await phone.launch(owner);
      await phone.updateState({ keychainState: 'failing' });
      await phone.restart();
      await captureScreen(page, 'crash');
    });
  });
}
