import { captureScreen, test } from '../support';

test('settings', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await captureScreen(page, 'settings');
  await phone.press('Appearance');
  await captureScreen(page, 'settings-appearance');
});
