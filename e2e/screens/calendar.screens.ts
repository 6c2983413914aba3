import { API_URL, captureScreen, expect, test } from '../support';
import { createWeek } from '../support/workday';

test('calendar', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Calendar');
  await captureScreen(page, 'calendar-empty');

  await createWeek(owner);
  await expect(phone.getText('3 jobs ·')).toBeVisible();
  await captureScreen(page, 'calendar-day');
  await phone.openTab('Week');
  await captureScreen(page, 'calendar-week');
  await phone.press('Wednesday, January 13');
  await captureScreen(page, 'calendar-overlap');
  await phone.press('Dentist');
  await phone.press('From');
  await phone.pickDateTime('11:00');
  await captureScreen(page, 'time-block');
  await phone.press('Unblock this time');
  await captureScreen(page, 'time-block-remove');
});

test('a week older than the cached history', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Calendar');
  await page.route(`${API_URL}/jobs?*`, () => {});
  await phone.press('choose a date');
  await phone.pickDateTime('2026-03-03');
  await captureScreen(page, 'calendar-older-loading');

  await page.route(`${API_URL}/jobs?*`, route => route.abort());
  await phone.press('choose a date');
  await phone.pickDateTime('2026-02-03');
  await expect(phone.getText("Older jobs didn't load")).toBeVisible();
  await captureScreen(page, 'calendar-older-error');
});

test('invalid blocked time offline', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Calendar');
  await phone.press('Block time');
  await phone.press('Until');
  await phone.pickDateTime('11:00');
  await phone.setOffline(true);
  await captureScreen(page, 'time-block-invalid-offline');
});
