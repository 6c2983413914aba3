import { API_URL, captureScreen, test, toInstant } from '../support';

test('availability', async ({ owner, phone, page }) => {
  await owner.createJob(
    await owner.createClient(),
    await owner.createService(),
    toInstant('10:00', '2027-01-14'),
  );
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Availability');

  await phone.press('Add hours on Wednesday');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await captureScreen(page, 'availability-hours');
  await phone.press('Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen(page, 'availability', { height: 1080 });
  await phone.press('Minimum notice');
  await captureScreen(page, 'availability-notice');
  await page.route(`${API_URL}/availability`, route => route.abort());
  await page.getByRole('radio', { name: '6 h' }).click();
  await captureScreen(page, 'availability-save-failed');
  await page.unrouteAll();
  await phone.resume();

  await phone.press('Days off');
  await captureScreen(page, 'days-off-empty');
  await phone.press('Add days off');
  await phone.press('Last day');
  await phone.pickDateTime('2027-01-15');
  await captureScreen(page, 'days-off-add');
  await phone.press('Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen(page, 'days-off');
});

test('booking link', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Booking link');
  await captureScreen(page, 'booking-link-no-service');

  await owner.createService();
  await phone.getText('Create a service').waitFor({ state: 'hidden' });
  await captureScreen(page, 'booking-link');
  await phone.press('Link name');
  await phone.fill('Link name', 'admin');
  await phone.press('Save');
  await phone.getText('reserved').waitFor();
  await captureScreen(page, 'booking-link-rename');
  await phone.press('Close');
  await phone.setOffline(true);
  await captureScreen(page, 'booking-link-offline');
  await owner.setPlan('free');
  await phone.setOffline(false);
  await page.getByRole('switch').waitFor({ state: 'hidden' });
  await captureScreen(page, 'booking-link-free');
});
