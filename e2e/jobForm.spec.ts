import type { Job } from '../src/services/api/models';
import {
  ADDRESSES,
  devApi,
  expect,
  test,
  toInstant,
  type Owner,
  type Phone,
} from './support';

const listJobs = async (owner: Owner) =>
  (await owner.api.get<{ items: Job[] }>('/jobs?from=2027-01-01&to=2027-12-31'))
    .items;

const startJobFor = async (phone: Phone, clientName: string) => {
  await phone.press('New job');
  await phone.press('Choose a client');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: clientName })
    .click();
};

const pickStart = async (phone: Phone, time: string) => {
  await phone.press('Start: ');
  await phone.pickDateTime(time);
};

test("a repeat client's job takes five taps from Home", async ({
  owner,
  phone,
  page,
}) => {
  await owner.createService({ name: 'Express wash' });
  const service = await owner.createService();
  await owner.createJob(
    await owner.createClient(),
    service,
    toInstant('10:00', '2026-12-15'),
  );
  await phone.launch(owner);

  await startJobFor(phone, 'Priya Nair');
  await page.getByRole('radio', { name: /^Wed/ }).click();
  await phone.press('Save job');

  await expect(phone.getText('Job saved')).toBeVisible();
  expect(await listJobs(owner)).toMatchObject([
    { serviceId: service.id, address: ADDRESSES.pocitos },
  ]);
});

test('acceptance 4: a job too soon after another warns, and can be saved anyway', async ({
  owner,
  phone,
}) => {
  const service = await owner.createService();
  await owner.createJob(
    await owner.createClient(),
    service,
    toInstant('10:00'),
  );
  await owner.createClient({
    name: 'Marcus Okafor',
    address: ADDRESSES.carrasco,
  });
  await phone.launch(owner);
  await startJobFor(phone, 'Marcus Okafor');

  await pickStart(phone, '11:15');

  await expect(
    phone.getText(
      /You'd be \d+\smin late\. Your job for Priya Nair ends at 11:00\sAM, then a 10\smin buffer and a \d+\smin drive/,
    ),
  ).toBeVisible();
  await phone.press('Save anyway');
  await expect.poll(() => listJobs(owner)).toHaveLength(2);
});

test('add-ons change the duration and the price', async ({
  owner,
  phone,
  page,
}) => {
  await owner.createService({
    addOns: [{ name: 'SUV', priceCents: 3000, durationMin: 20 }],
  });
  await owner.createClient();
  await phone.launch(owner);
  await startJobFor(phone, 'Priya Nair');

  await phone.press('Full detail');
  await page.getByRole('checkbox', { name: 'SUV' }).click();
  await phone.press('Done');
  await expect(
    page.getByRole('button', { name: 'Duration: 1 h 20 min' }),
  ).toBeVisible();
  await phone.press('Save job');

  await expect
    .poll(() => listJobs(owner))
    .toMatchObject([{ priceCents: 21000, addOns: [{ name: 'SUV' }] }]);
});

test('the duration can differ from that of the service', async ({
  owner,
  phone,
  page,
}) => {
  await owner.createService();
  await owner.createClient();
  await phone.launch(owner);
  await startJobFor(phone, 'Priya Nair');
  await pickStart(phone, '13:00');

  await phone.press('Duration: ');
  await page.getByRole('combobox', { name: 'Hours' }).selectOption('2');
  await page.getByRole('combobox', { name: 'Minutes' }).selectOption('10');
  await phone.press('Done');
  await phone.press('Save job');

  await expect
    .poll(() => listJobs(owner))
    .toMatchObject([{ end: '2027-01-12T18:10:00Z' }]);
});

test('a repeat lists its conflicts before it is saved', async ({
  owner,
  phone,
  page,
}) => {
  const service = await owner.createService();
  const otherClient = await owner.createClient({ name: 'Tom Becker' });
  await owner.createJob(otherClient, service, toInstant('14:00', '2027-01-26'));
  await owner.createClient();
  await phone.launch(owner);
  await startJobFor(phone, 'Priya Nair');
  await pickStart(phone, '14:00');

  await phone.press('Repeat: ');
  await page.getByRole('radio', { name: 'Every 2 weeks' }).click();

  await expect(phone.getText(/Jan 26: Tom Becker/)).toBeVisible();
  await phone.press('Save anyway');
  await expect.poll(() => listJobs(owner)).toHaveLength(7);
});

test('moving this and later jobs tells the client once', async ({
  owner,
  phone,
  page,
}) => {
  const client = await owner.createClient();
  const repeat = { everyWeeks: 1, jobCount: 3 };
  const job = await owner.createJob(
    client,
    await owner.createService(),
    toInstant('13:00'),
    { repeat },
  );
  await phone.launch(owner, { tappedJobId: job.id });
  await phone.press('More');
  await phone.press('Edit');

  await pickStart(phone, '15:00');
  await phone.press('Only this job');
  await page.getByRole('radio', { name: 'This and later jobs' }).click();
  await phone.press('Save job');

  await expect
    .poll(async () =>
      (await listJobs(owner)).map(({ start }) => start.slice(11, 16)),
    )
    .toEqual(['18:00', '18:00', '18:00']);
  await expect
    .poll(() => devApi.listMessages(client.phoneE164 ?? ''))
    .toHaveLength(1);
});

test('Book again offers the same job four weeks later', async ({
  owner,
  phone,
}) => {
  const job = await owner.createJob(
    await owner.createClient(),
    await owner.createService(),
    toInstant('08:00'),
  );
  await phone.launch(owner, { tappedJobId: job.id });
  await phone.press('More');

  await phone.press('Book again');
  await phone.press('Save job');

  await expect
    .poll(() => listJobs(owner))
    .toMatchObject([
      job,
      { clientId: job.clientId, start: '2027-02-09T11:00:00Z' },
    ]);
});

test('a job created offline is sent on reconnect', async ({ owner, phone }) => {
  await owner.createService();
  await owner.createClient();
  await phone.launch(owner);
  await phone.setOffline(true);
  await startJobFor(phone, 'Priya Nair');
  await phone.press('Save job');
  await expect(phone.getText('Not sent yet')).toBeVisible();

  await phone.setOffline(false);

  await expect.poll(() => listJobs(owner)).toHaveLength(1);
});

test('acceptance 11: job 31 on the free plan prompts an upgrade and keeps the draft', async ({
  owner,
  phone,
  page,
}) => {
  await owner.setPlan('free');
  const [client, service] = [
    await owner.createClient(),
    await owner.createService(),
  ];
  for (let index = 0; index < 30; index++) {
    await owner.createJob(client, service, toInstant('10:00', '2027-01-04'), {
      allowConflict: true,
    });
  }
  await phone.launch(owner);
  await startJobFor(phone, 'Priya Nair');
  await phone.fill('Notes', 'Grey SUV');

  await phone.press('Save job');

  await expect(phone.getText("That's 30 jobs this month")).toBeVisible();
  await phone.press('Not now');
  await phone.press('Close');
  await phone.press('New job');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
    'Grey SUV',
  );
});

test('a client deleted meanwhile is named, and the input stays', async ({
  owner,
  phone,
  page,
}) => {
  await owner.createService();
  const client = await owner.createClient();
  await phone.launch(owner);
  await startJobFor(phone, 'Priya Nair');
  await phone.fill('Notes', 'Grey SUV');

  await owner.api.delete(`/clients/${client.id}`);

  await expect(phone.getText('That client was deleted.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
    'Grey SUV',
  );
});

test('a time that a clock change skips is explained', async ({
  owner,
  phone,
}) => {
  await owner.api.patch('/business', { timezone: 'America/New_York' });
  await phone.launch(owner);
  await phone.press('New job');

  await phone.press('Date: ');
  await phone.pickDateTime('2027-03-14');
  await pickStart(phone, '02:30');

  await expect(phone.getText('The clocks skip this time')).toBeVisible();
});
