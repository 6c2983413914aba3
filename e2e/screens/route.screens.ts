import { API_URL, captureScreen, expect, test, toInstant } from '../support';
import { createStartedWorkday, createWorkday } from '../support/workday';

test('route of day', async ({ owner, phone, page }) => {
  await createStartedWorkday(owner);
  await phone.launch(owner);
  await phone.press('Route');
  await expect(phone.getText('Reorder my day')).toBeVisible();
  await captureScreen(page, 'route');
  await phone.press('Reorder my day');
  await captureScreen(page, 'route-reorder');
  await phone.press('Close');
  await phone.press('Next day');
  await captureScreen(page, 'route-empty');
});

test('a late stop and a failed reorder check', async ({
  owner,
  phone,
  page,
}) => {
  const { elena } = await createWorkday(owner);
  await owner.api.patch(`/jobs/${elena.job.id}`, {
    start: toInstant('11:15'),
    isPinned: true,
    allowConflict: true,
  });
  await page.route(`${API_URL}/schedule/reorder*`, route =>
    route.fulfill({
      status: 503,
      json: { code: 'service_unavailable', params: {} },
    }),
  );
  await phone.launch(owner);
  await phone.press('Route');
  await expect(phone.getText("We couldn't check")).toBeVisible();
  await captureScreen(page, 'route-error');
});

test('mileage', async ({ owner, phone, page }) => {
  const { priya, ken, service } = await createStartedWorkday(owner);
  const dates = ['09-03', '10-06', '10-20', '11-04', '11-12', '11-25', '12-09'];
  for (const [index, date] of dates.entries()) {
    const { client } = index % 2 ? priya : ken;
    const start = toInstant('10:00', `2026-${date}`);
    const job = await owner.createJob(client, service, start);
    await owner.api.patch(`/jobs/${job.id}`, { status: 'completed' });
  }
  await phone.launch(owner);
  await phone.press('Route');
  await phone.press('Mileage');
  await phone.press('Previous year');
  await expect(phone.getText('December')).toBeVisible();
  await captureScreen(page, 'mileage');
  await phone.setOffline(true);
  await captureScreen(page, 'mileage-offline');
  await phone.setOffline(false);
  await phone.press('Previous year');
  await expect(phone.getText('No drives logged')).toBeVisible();
  await captureScreen(page, 'mileage-empty');
  await page.route(`${API_URL}/mileage*`, route => route.abort());
  await phone.press('Previous year');
  await expect(phone.getText("This didn't load")).toBeVisible();
  await captureScreen(page, 'mileage-error');
});

test('route and mileage without the server', async ({ owner, phone, page }) => {
  await createWorkday(owner);
  await phone.launch(owner);
  await phone.press('Route');
  await phone.getText('Reorder my day').waitFor();
  await phone.setOffline(true);
  await captureScreen(page, 'route-offline');
  await phone.setOffline(false);
  await page.route(`${API_URL}/mileage*`, () => {});
  await phone.press('Mileage');
  await captureScreen(page, 'mileage-loading');
});
