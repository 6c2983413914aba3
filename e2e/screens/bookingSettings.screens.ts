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
  await phone.press('From: 6:00');
  await phone.pickDateTime('16:00');
  await captureScreen(page, 'availability-hours-overlap');
  await phone.press('From: 4:00');
  await phone.pickDateTime('18:00');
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
  await phone.press('Back');
  await phone.press('Availability');
  await phone.setOffline(true);
  await captureScreen(page, 'availability-offline');
  await phone.setOffline(false);

  await phone.press('Days off');
  await captureScreen(page, 'days-off-empty');
  await phone.press('Add days off');
  await phone.press('Last day');
  await phone.pickDateTime('2027-01-12');
  await captureScreen(page, 'days-off-invalid');
  await phone.press('Last day');
  await phone.pickDateTime('2027-01-15');
  await captureScreen(page, 'days-off-add');
  await phone.press('Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.getText('Saved', { exact: true }).waitFor({ state: 'hidden' });
  await captureScreen(page, 'days-off');
  await phone.press('Remove Wed');
  await captureScreen(page, 'days-off-remove');
  await phone.press('Cancel');
  await phone.setOffline(true);
  await captureScreen(page, 'days-off-offline');
});

test('booking link', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Booking link');
  await captureScreen(page, 'booking-link-no-service');

  await owner.createService();
  await phone.getText('Create a service').waitFor({ state: 'hidden' });
  await captureScreen(page, 'booking-link');
  await page.getByRole('switch').click();
  await phone.getText('Not accepting bookings').waitFor();
  await captureScreen(page, 'booking-link-paused');
  await page.route(`${API_URL}/business`, route =>
    route.request().method() === 'PATCH'
      ? route.fulfill({
          status: 503,
          json: { code: 'service_unavailable', message: '', params: {} },
        })
      : route.fallback(),
  );
  await page.getByRole('switch').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'booking-link-save-failed');
  await page.unrouteAll();
  await page.getByRole('switch').click();
  await phone.press('Link name');
  // A click waits for the sheet to stop. Filling earlier makes the browser scroll the sheet's frame.
  await page.getByRole('textbox', { name: 'Link name' }).click();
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
