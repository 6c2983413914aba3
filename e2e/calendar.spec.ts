import { expect, test, TODAY, toInstant, type Owner } from './support';

const createJob = async (owner: Owner, start: string, name = 'Priya Nair') =>
  owner.createJob(
    await owner.createClient({ name }),
    await owner.createService(),
    start,
  );

test('a job shows its drive and opens its detail', async ({ owner, phone }) => {
  const job = await createJob(owner, toInstant('10:00'));
  await phone.launch(owner);
  await phone.openTab('Calendar');
  await expect(
    phone.getText(`${job.travelFromPrevMin} min drive`),
  ).toBeVisible();

  await phone.press('Priya Nair');

  await expect(phone.getText('Start job')).toBeVisible();
});

test('swiping moves by a day, or by a week in the week view', async ({
  owner,
  phone,
  page,
}) => {
  await createJob(owner, toInstant('10:00', '2027-01-13'), 'Tom Becker');
  await createJob(owner, toInstant('10:00', '2027-01-20'), 'Elena Ruiz');
  await phone.launch(owner);
  await phone.openTab('Calendar');

  await phone.swipeLeft();
  await expect(page.getByRole('button', { name: 'Tom Becker' })).toBeVisible();

  await phone.openTab('Week');
  await phone.swipeLeft();
  await expect(page.getByRole('button', { name: 'Elena Ruiz' })).toBeVisible();
});

test('an empty slot opens New job at its time', async ({
  owner,
  phone,
  page,
}) => {
  await phone.launch(owner);
  await phone.openTab('Calendar');
  const slots = page.getByTestId(`slots-${TODAY}`);
  const dayHeight = (await slots.boundingBox())?.height ?? 0;

  await slots.click({ position: { x: 50, y: (dayHeight * 11.7) / 24 } });

  await expect(
    page.getByRole('button', { name: 'Start: 11:30 AM' }),
  ).toBeVisible();
});

test('jobs older than the cache load from the server', async ({
  owner,
  phone,
  page,
}) => {
  await createJob(owner, toInstant('10:00', '2026-03-03'), 'Wei Chen');
  await phone.launch(owner);
  await phone.openTab('Calendar');

  await phone.press('choose a date');
  await phone.pickDateTime('2026-03-03');

  await expect(page.getByRole('button', { name: 'Wei Chen' })).toBeVisible();
});

test('blocked time is drawn and removes booking slots, but is no job', async ({
  owner,
  phone,
  page,
}) => {
  const service = await owner.createService();
  const { slug } = await owner.getBusiness();
  await phone.launch(owner);
  await phone.openTab('Calendar');
  await phone.press('Wednesday, January 13');

  await phone.press('Block time');
  await phone.fill('What for (optional)', 'Dentist');
  await phone.press('Save');

  await expect(page.getByRole('button', { name: 'Dentist' })).toBeVisible();
  await expect(phone.getText('No jobs. Tap a time')).toBeVisible();
  const { items } = await owner.api.get<{ items: { start: string }[] }>(
    `/public/${slug}/slots?serviceId=${service.id}&from=2027-01-13&to=2027-01-13`,
  );
  const starts = items.map(({ start }) => Date.parse(start));
  expect(starts).toContain(Date.parse(toInstant('11:00', '2027-01-13')));
  expect(starts).not.toContain(Date.parse(toInstant('12:00', '2027-01-13')));
});

test('blocked time cannot end before it starts', async ({
  owner,
  phone,
  page,
}) => {
  await phone.launch(owner);
  await phone.openTab('Calendar');
  await phone.press('Block time');

  await phone.press('Until');
  await phone.pickDateTime('11:00');

  await expect(phone.getText(/must be after|after the start/i)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});
