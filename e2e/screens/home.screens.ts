import {
  captureScreen,
  expect,
  LONG_CLIENT_NAME,
  test,
  toInstant,
} from '../support';
import { createStartedWorkday } from '../support/workday';

test('home through a day', async ({ owner, phone, page }) => {
  const { priya, elena, ken, service } = await createStartedWorkday(owner);
  await owner.createJob(ken.client, service, toInstant('09:30', '2027-01-13'));
  await phone.launch(owner);
  await expect(phone.getText('$200.00')).toBeVisible();
  await captureScreen(page, 'home');

  await phone.setClock(toInstant('09:45'));
  await captureScreen(page, 'home-leave-now');

  await owner.api.patch(`/jobs/${priya.job.id}`, { status: 'in_progress' });
  await phone.setClock(toInstant('10:20'));
  await expect(phone.getText('In progress until')).toBeVisible();
  await captureScreen(page, 'home-in-progress');

  await phone.press(/^Complete$/);
  await expect(phone.getText('Job completed')).toBeVisible();
  await expect(phone.getText('Job completed')).toBeHidden();
  await captureScreen(page, 'home-to-charge');

  for (const { job } of [elena, ken]) {
    await owner.api.patch(`/jobs/${job.id}`, { status: 'completed' });
  }
  await phone.setClock(toInstant('18:10'));
  await expect(phone.getText("That's a wrap")).toBeVisible();
  await captureScreen(page, 'home-finished', { height: 1000 });
});

test('home on the first run', async ({ owner, phone, page }) => {
  await owner.setPlan('free');
  await phone.launch(owner, { notificationPermission: 'undetermined' });
  await expect(phone.getText('Add your first job')).toBeVisible();
  await captureScreen(page, 'home-first-run');
});

test('home near the free limit', async ({ owner, phone, page }) => {
  const service = await owner.createService();
  const client = await owner.createClient({
    name: LONG_CLIENT_NAME,
  });
  for (let day = 10; day < 32; day++) {
    await owner.createJob(
      client,
      service,
      toInstant('14:00', `2027-01-${day}`),
    );
  }
  await owner.setPlan('free');
  await phone.launch(owner, { areExactAlarmsAllowed: false });
  await expect(phone.getText('22 of 30')).toBeVisible();
  await captureScreen(page, 'home-free-limit', { height: 1200 });
});

test('unsent and refused edits', async ({ owner, phone, page }) => {
  const { priya } = await createStartedWorkday(owner);
  await owner.api.put('/dev/plan', { plan: 'pro', planStatus: 'past_due' });
  await phone.launch(owner);
  await phone.getText('$200.00').waitFor();
  await phone.setOffline(true);
  await phone.press('On my way');
  const toast = phone.getText("You're on the way");
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
  await captureScreen(page, 'home-offline', { height: 1000 });

  await owner.api.delete(`/jobs/${priya.job.id}`);
  await phone.setOffline(false);
  await phone.press("An edit wasn't saved");
  await captureScreen(page, 'home-refused-edit');
});

test('jobs left open or unpaid', async ({ owner, phone, page }) => {
  const client = await owner.createClient();
  const service = await owner.createService();
  await owner.createJob(client, service, toInstant('15:00', '2027-01-11'));
  const job = await owner.createJob(client, service, toInstant('08:00'));
  await owner.api.patch(`/jobs/${job.id}`, { status: 'completed' });
  await phone.launch(owner);
  await expect(phone.getText('is still open')).toBeVisible();
  await captureScreen(page, 'home-open-job');

  await phone.press(/^Charge$/);
  await captureScreen(page, 'charge-unpaid-job');

  await phone.press(/^Close$/);
  await phone.press('is still open');
  await captureScreen(page, 'job-left-open');
});

test('home on a day without jobs', async ({ owner, phone, page }) => {
  const client = await owner.createClient();
  const service = await owner.createService();
  await owner.createJob(client, service, toInstant('09:30', '2027-01-14'));
  await phone.launch(owner);
  await expect(phone.getText('No jobs today')).toBeVisible();
  await captureScreen(page, 'home-no-jobs', { height: 1400 });
});
