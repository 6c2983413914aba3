import {
  ADDRESSES,
  API_URL,
  captureScreen,
  expect,
  LONG_CLIENT_NAME,
  test,
  toInstant,
  type Owner,
} from '../support';
import { createWorkday } from '../support/workday';

const createStartedWorkday = async (owner: Owner) => {
  const workday = await createWorkday(owner);
  const jobId = workday.tom.job.id;
  await owner.enablePayouts();
  await owner.api.patch(`/jobs/${jobId}`, { status: 'completed' });
  await owner.api.post('/payments', {
    jobId,
    amountCents: 18000,
    tipCents: 2000,
    method: 'cash',
  });
  await owner.api.patch(`/jobs/${workday.priya.job.id}`, {
    notes: 'Grey SUV, dog hair in the back.',
    accessNotes: 'Gate code 1180',
  });
  return workday;
};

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

  for (const { job } of [priya, elena, ken]) {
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
  await captureScreen(page, 'home-free-limit', { height: 1000 });
});

test('unsent and refused edits', async ({ owner, phone, page }) => {
  const { priya } = await createStartedWorkday(owner);
  await owner.api.put('/dev/plan', { plan: 'pro', planStatus: 'past_due' });
  await phone.launch(owner);
  await phone.getText('$200.00').waitFor();
  await phone.setOffline(true);
  await phone.press('On my way');
  await captureScreen(page, 'home-offline', { height: 1000 });

  await owner.api.delete(`/jobs/${priya.job.id}`);
  await phone.setOffline(false);
  await phone.press("An edit wasn't saved");
  await captureScreen(page, 'home-refused-edit');
});

test('job detail', async ({ owner, phone, page }) => {
  await createStartedWorkday(owner);
  await phone.launch(owner);
  await phone.press('Priya Nair');
  await captureScreen(page, 'job-detail');
  await phone.press('More actions');
  await captureScreen(page, 'job-menu');
  await phone.press('Close');
  await phone.press(/^Back$/);
  await phone.press('Tom Becker');
  await captureScreen(page, 'job-paid');

  await phone.updateState({ tappedJobId: 'deleted-job' });
  await expect(phone.getText('This job was deleted')).toBeVisible();
  await captureScreen(page, 'job-deleted');
});

test('a repeating job with an overlap', async ({ owner, phone, page }) => {
  await createStartedWorkday(owner);
  await owner.api.patch('/business', { taxRatePercent: 8.25 });
  const service = await owner.createService({
    name: 'Interior clean',
    priceCents: 12000,
    addOns: [{ name: 'SUV', priceCents: 3000, durationMin: 20 }],
  });
  const client = await owner.createClient({
    name: 'Marcus Okafor',
    address: { ...ADDRESSES.centro, unit: '4B' },
  });
  const job = await owner.createJob(client, service, toInstant('13:40'), {
    addOnIds: service.addOns.map(addOn => addOn.id),
    repeat: { everyWeeks: 2, jobCount: 3 },
    allowConflict: true,
  });
  await owner.api.post('/payments', {
    jobId: job.id,
    amountCents: 5000,
    method: 'cash',
  });
  await phone.launch(owner);
  await phone.press('Marcus Okafor');
  await captureScreen(page, 'job-overlap', { height: 1300 });
  await phone.press('More actions');
  await phone.press('Cancel job');
  await captureScreen(page, 'job-cancel');
});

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
  await phone.press('Previous year');
  await expect(phone.getText('No drives logged')).toBeVisible();
  await captureScreen(page, 'mileage-empty');
  await page.route(`${API_URL}/mileage*`, route => route.abort());
  await phone.press('Previous year');
  await expect(phone.getText("This didn't load")).toBeVisible();
  await captureScreen(page, 'mileage-error');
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
