import {
  API_URL,
  captureScreen,
  chooseBaseAddress,
  enterNames,
  expect,
  generateEmail,
  LOGO_PATH,
  requestCodeByEmail,
  signInOwner,
  test,
} from '../support';

test('sign in', async ({ phone, page }) => {
  await phone.launch();
  await captureScreen(page, 'sign-in');

  await phone.press('Country code');
  await captureScreen(page, 'sign-in-country');
  await phone.press('Close');

  await requestCodeByEmail(phone, generateEmail());
  await phone.fill('6-digit code', '482');
  await captureScreen(page, 'sign-in-code');

  await phone.fill('6-digit code', '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('sign in without a connection', async ({ phone, page }) => {
  await phone.launch(undefined, { isOffline: true });
  await phone.openTab('E-mail');
  await phone.fill('E-mail address', 'sam@example.com');
  await phone.press('Send code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('expired session', async ({ owner, phone, page }) => {
  await owner.api.delete('/session');
  await phone.launch(owner);
  await expect(phone.getText('Your session has ended.')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('first sync failed', async ({ owner, phone, page }) => {
  await phone.launch(owner, { isOffline: true });
  await captureScreen(page, 'sign-in-first-sync-failed');

  await phone.press('Sign out');
  await captureScreen(page, 'sign-in-first-sync-sign-out');
});

test('setup', async ({ phone, page }) => {
  await phone.launch(await signInOwner());
  await phone.press('Continue');
  await captureScreen(page, 'setup-names-missing');

  await enterNames(phone);
  await captureScreen(page, 'setup-names');

  await phone.press('Continue');
  await expect(phone.getText('Step 2 of 3')).toBeVisible();
  await captureScreen(page, 'setup-location-empty');
  await chooseBaseAddress(phone);
  await captureScreen(page, 'setup-location');

  await phone.press('Time zone');
  await captureScreen(page, 'setup-time-zone');
  await phone.press('Close');

  await phone.press('Continue');
  await expect(phone.getText('Step 3 of 3')).toBeVisible();
  await captureScreen(page, 'setup-logo');

  await page.route(`${API_URL}/business/logo`, route => route.abort());
  await phone.pickFile('Choose a picture', LOGO_PATH);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'setup-logo-failed');

  await page.unrouteAll();
  await phone.press('Try again');
  await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
  await captureScreen(page, 'setup-logo-uploaded');
});
