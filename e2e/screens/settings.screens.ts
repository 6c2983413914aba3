import {
  API_URL,
  captureScreen,
  expect,
  LONG_BUSINESS_NAME,
  test,
  toInstant,
} from '../support';

test('settings on the pro plan', async ({ owner, phone, page }) => {
  await owner.createService();
  await owner.enablePayouts();
  await phone.launch(owner);
  await phone.openTab('Settings');
  await captureScreen(page, 'settings', { height: 1400 });

  await phone.press('Shine On Detailing');
  await captureScreen(page, 'settings-profile');
  await phone.setOffline(true);
  await captureScreen(page, 'settings-profile-offline');
  await phone.setOffline(false);
  await phone.press('Back');

  await phone.press('Appearance');
  await captureScreen(page, 'settings-appearance');
  await phone.press('Back');

  await phone.press('Language');
  await captureScreen(page, 'settings-language');
  await phone.press('Back');

  await phone.press('Sign out');
  await captureScreen(page, 'settings-sign-out');
  await phone.press('Cancel');

  await phone.press('Delete account');
  await captureScreen(page, 'settings-delete-account');
  await phone.setOffline(true);
  await captureScreen(page, 'settings-delete-account-offline');
});

test('settings on the free plan, with long names', async ({
  owner,
  phone,
  page,
}) => {
  await owner.api.patch('/business', {
    name: LONG_BUSINESS_NAME,
    ownerName: 'Samuel Alejandro Rivera de la Fuente Etcheverry',
  });
  await owner.setPlan('free');
  const client = await owner.createClient();
  const service = await owner.createService();
  for (let day = 10; day <= 31; day++) {
    await owner.createJob(
      client,
      service,
      toInstant('14:00', `2027-01-${day}`),
    );
  }
  await phone.launch(owner);
  await phone.openTab('Settings');
  await captureScreen(page, 'settings-free');

  await phone.press('Booking link');
  await captureScreen(page, 'settings-upgrade');
});

test('settings with a plan that is past due', async ({
  owner,
  phone,
  page,
}) => {
  await owner.api.put('/dev/plan', { plan: 'pro', planStatus: 'past_due' });
  await phone.launch(owner);
  await phone.openTab('Settings');
  await captureScreen(page, 'settings-past-due');
});

test('learned drive times', async ({ owner, phone, page }) => {
  // The server learns this factor in the background, after five timed drives.
  await page.route(`${API_URL}/sync*`, async route => {
    const response = await route.fetch();
    const changes = await response.json();
    changes.business.travelFactor = 1.15;
    await route.fulfill({ response, json: changes });
  });
  await phone.launch(owner);
  await phone.openTab('Settings');
  await expect(phone.getText('15%')).toBeVisible();
  await phone
    .getText('Drive times')
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
  await captureScreen(page, 'settings-drive-times');
});

test('notifications', async ({ owner, phone, page }) => {
  await phone.launch(owner, {
    notificationPermission: 'undetermined',
    areExactAlarmsAllowed: false,
  });
  await phone.openTab('Settings');
  await phone.press('Notifications');
  await captureScreen(page, 'settings-notifications-off');

  await phone.press('Turn on alerts');
  await expect(phone.getText('Alerts may come late.')).toBeVisible();
  await captureScreen(page, 'settings-notifications-on');
});

test('sign out with an unsent edit', async ({ owner, phone, page }) => {
  await owner.createJob(
    await owner.createClient(),
    await owner.createService(),
    toInstant('10:00'),
  );
  await phone.launch(owner);
  await expect(page.getByRole('button', { name: 'On my way' })).toBeVisible();
  await phone.setOffline(true);
  await phone.press('On my way');
  await phone.openTab('Settings');
  await phone.press('Sign out');
  await expect(phone.getText("You're on the way")).toBeHidden();
  await captureScreen(page, 'settings-sign-out-unsent');
});
