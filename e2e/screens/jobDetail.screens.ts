import {
  ADDRESSES,
  API_URL,
  captureScreen,
  expect,
  LONG_CLIENT_NAME,
  test,
  toInstant,
} from '../support';
import { createStartedWorkday, createWorkday } from '../support/workday';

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

test('a job with long names', async ({ owner, phone, page }) => {
  await owner.api.patch('/business', { ownerName: 'Maximiliano Etcheverry' });
  const service = await owner.createService({
    name: 'Full interior and exterior detail with ceramic coat and wax',
    priceCents: 1248050,
  });
  const client = await owner.createClient({
    name: LONG_CLIENT_NAME,
  });
  await owner.createJob(client, service, toInstant('10:00'));
  await phone.launch(owner);
  await captureScreen(page, 'home-long-names');
  await phone.press(LONG_CLIENT_NAME);
  await captureScreen(page, 'job-long-names');
  await phone.press('More actions');
  await phone.press('Edit job');
  await captureScreen(page, 'job-form-long-names');
});

test('an old job that has to be loaded', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await page.route(`${API_URL}/jobs/slow-job`, () => {});
  await phone.updateState({ tappedJobId: 'slow-job' });
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await captureScreen(page, 'job-loading');
  await phone.press('Back');

  await page.route(`${API_URL}/jobs/failing-job`, route => route.abort());
  await phone.updateState({ tappedJobId: 'failing-job' });
  await phone.getText("This didn't load").waitFor();
  await captureScreen(page, 'job-error');
});

test('a job whose client was deleted', async ({ owner, phone, page }) => {
  const { priya } = await createWorkday(owner);
  await owner.api.delete(`/clients/${priya.client.id}?confirm=true`);
  await phone.launch(owner, { tappedJobId: priya.job.id });
  await expect(phone.getText('Deleted client')).toBeVisible();
  await captureScreen(page, 'job-deleted-client');
  await phone.press('More actions');
  await phone.press('Delete job');
  await captureScreen(page, 'job-delete');
});

test('a job canceled offline', async ({ owner, phone, page }) => {
  const { priya } = await createWorkday(owner);
  await phone.launch(owner, { tappedJobId: priya.job.id });
  await phone.press('More actions');
  await phone.setOffline(true);
  await phone.press('Cancel job');
  await phone.getText('Cancel this job?').waitFor();
  await phone.press('Cancel job');
  await expect(phone.getText('Saved on this phone')).toBeVisible();
  await captureScreen(page, 'job-canceled-offline');
});
