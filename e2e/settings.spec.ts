import { expect, test, toInstant } from './support';

test.beforeEach(async ({ owner, phone }) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
});

test('the free plan shows how many of its jobs are used', async ({
  owner,
  phone,
}) => {
  await owner.setPlan('free');
  await owner.createJob(
    await owner.createClient(),
    await owner.createService(),
    toInstant('10:00'),
  );

  await expect(phone.getText('1 of 30 jobs this month')).toBeVisible();
});

test('a pro feature opens the upgrade prompt on the free plan', async ({
  owner,
  phone,
  page,
}) => {
  await owner.setPlan('free');

  await phone.press('Let clients book themselves');

  await expect(
    page.getByRole('button', { name: 'Upgrade to Pro' }),
  ).toBeVisible();
});

test('a saved profile appears in Settings', async ({ phone }) => {
  await phone.press('Shine On Detailing');

  await phone.fill('Business name', 'Rivera Mobile Wash');
  await phone.press('Save');

  await expect(phone.getText('Rivera Mobile Wash')).toBeVisible();
});

test('the dark theme applies at once', async ({ phone, page }) => {
  await phone.press('Appearance');

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('heading', { name: 'Appearance' })).toHaveCSS(
    'color',
    'rgb(242, 244, 247)',
  );
});

test('signing out returns to Sign in and empties the keychain', async ({
  phone,
  page,
}) => {
  await phone.press('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await phone.getState()).token).toBeNull();
});

test('signing out warns about an edit that has not been sent', async ({
  owner,
  phone,
  page,
}) => {
  await owner.createJob(
    await owner.createClient(),
    await owner.createService(),
    toInstant('10:00'),
  );
  await phone.openTab('Home');
  await expect(page.getByRole('button', { name: 'On my way' })).toBeVisible();
  await phone.setOffline(true);
  await phone.press('On my way');

  await phone.openTab('Settings');
  await phone.press('Sign out');

  await expect(phone.getText("1 job edit hasn't been sent.")).toBeVisible();
});

test('the account is deleted only after the owner acknowledges it', async ({
  owner,
  phone,
  page,
}) => {
  await phone.press('Delete account');
  await expect(
    page.getByRole('button', { name: 'Delete everything' }),
  ).toBeDisabled();

  await page.getByRole('checkbox').click();
  await phone.press('Delete everything');

  await expect(phone.getText('Your account was deleted')).toBeVisible();
  await expect(owner.getBusiness()).rejects.toThrow('401');
});

test('the phone for clients is saved as typed locally', async ({
  owner,
  phone,
}) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Shine On Detailing');

  await phone.fill('Phone for clients (optional)', '099 123-456');
  await phone.press('Save');

  await expect(phone.getText('Profile saved')).toBeVisible();
  expect((await owner.getBusiness()).publicPhoneE164).toBe('+59899123456');
});

test('an invalid phone for clients is explained', async ({ owner, phone }) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Shine On Detailing');

  await phone.fill('Phone for clients (optional)', '12');
  await phone.press('Save');

  await expect(phone.getText(/phone number/)).toBeVisible();
});
