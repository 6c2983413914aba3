import {
  ADDRESSES,
  API_URL,
  captureScreen,
  expect,
  test,
  toInstant,
} from '../support';
import type { Owner } from '../support/owner';

const createClients = async (owner: Owner) => {
  const service = await owner.createService();
  const addClient = async (fields: object, jobDate: string) => {
    const client = await owner.createClient(fields);
    const start = toInstant('14:00', jobDate);
    return { client, job: await owner.createJob(client, service, start) };
  };
  const completeJob = (id: string) =>
    owner.api.patch(`/jobs/${id}`, { status: 'completed' });

  await owner.createClient({
    name: 'Beatriz Fernández de la Cruz y Etchevarría Property Management',
  });
  await addClient({ name: 'Ana Silva' }, '2027-01-15');
  await addClient(
    { name: 'Bruno Costa', address: ADDRESSES.prado },
    '2026-12-21',
  );
  await addClient(
    { name: 'Léa Bouchard', address: ADDRESSES.malvin },
    '2027-01-12',
  );
  const { job: owedJob } = await addClient({ name: 'Dana Cole' }, '2027-01-11');
  await completeJob(owedJob.id);

  const { client } = await addClient(
    {
      phoneE164: '+59899123456',
      email: 'priya@example.com',
      notes: 'Grey SUV, dog hair in the back.',
    },
    '2027-01-19',
  );
  for (const date of ['2027-01-05', '2026-12-15', '2026-08-17']) {
    const job = await owner.createJob(
      client,
      service,
      toInstant('10:00', date),
    );
    await completeJob(job.id);
    await owner.api.post('/payments', {
      jobId: job.id,
      amountCents: 18000,
      tipCents: 1800,
      method: 'cash',
    });
  }
};

test('clients list and detail', async ({ owner, phone, page }) => {
  await createClients(owner);
  await phone.launch(owner);
  await phone.openTab('Clients');
  await captureScreen(page, 'clients');
  await phone.fill('Name, phone or street', 'Marta');
  await captureScreen(page, 'clients-no-match');
  await phone.fill('Name, phone or street', 'masini');
  await captureScreen(page, 'clients-search');

  await phone.press('Priya Nair');
  await expect(phone.getText('$594.00')).toBeVisible();
  await captureScreen(page, 'client-detail', { height: 1400 });
  await phone.openTab('Payments');
  await captureScreen(page, 'client-payments', { height: 1000 });
  await phone.press('Edit client');
  await captureScreen(page, 'client-edit');
  await phone.press('Delete client');
  await captureScreen(page, 'client-delete');
});

test('client detail without the server', async ({ owner, phone, page }) => {
  await createClients(owner);
  await phone.launch(owner);
  await phone.openTab('Clients');
  await page.route(`${API_URL}/clients/*/*`, () => {});
  await phone.press('Beatriz');
  await captureScreen(page, 'client-detail-loading');
  await phone.press('Back');
  await page.unrouteAll();
  await phone.setOffline(true);
  await phone.press('Dana Cole');
  await captureScreen(page, 'client-detail-offline');
});

test('client without jobs, then deleted', async ({ owner, phone, page }) => {
  const client = await owner.createClient();
  await phone.launch(owner);
  await phone.openTab('Clients');
  await page.route(`${API_URL}/clients/*/jobs`, route =>
    route.fulfill({ status: 503 }),
  );
  await phone.press('Priya Nair');
  await expect(phone.getText("Older history didn't load.")).toBeVisible();
  await captureScreen(page, 'client-detail-error');

  await page.unrouteAll();
  await phone.press('Try again');
  await expect(phone.getText('No jobs yet')).toBeVisible();
  await captureScreen(page, 'client-detail-empty');

  await owner.api.delete(`/clients/${client.id}`);
  await expect(phone.getText('This client was deleted')).toBeVisible();
  await captureScreen(page, 'client-deleted');
});

test('client form', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Clients');
  await captureScreen(page, 'clients-empty');
  await phone.press('New client');
  await phone.fill('Name', 'Raj Nair');
  await phone.fill('Phone', '12');
  await phone.press('Save client');
  await expect(phone.getText('Check the digits')).toBeVisible();
  await captureScreen(page, 'client-form-invalid');

  await owner.createClient({ phoneE164: '+59899123456' });
  await phone.fill('Phone', '099 123 456');
  await phone.press('Save client');
  await expect(phone.getText('Open client')).toBeVisible();
  await captureScreen(page, 'client-form-duplicate');

  await phone.press('Close');
  await phone.setOffline(true);
  await phone.press('New client');
  await captureScreen(page, 'client-form-offline');
});

test('discarded client draft', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Clients');
  await phone.press('New client');
  await phone.fill('Name', 'Priya Nair');
  await phone.press('Close');
  await phone.press('New client');
  await phone.press('Discard it');
  // A pressed toast does not time out.
  await phone.getText('Draft discarded').hover();
  await page.mouse.down();
  await captureScreen(page, 'client-form-discarded');
});

test('client picker without clients', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.press('New job');
  await phone.press('Choose a client');
  await captureScreen(page, 'client-picker-empty');
});

test('client picker', async ({ owner, phone, page }) => {
  await createClients(owner);
  await owner.createClient({ name: 'Ken Ito' });
  await owner.createClient({ name: 'Tom Becker' });
  await phone.launch(owner);
  await phone.press('New job');
  await phone.press('Choose a client');
  await captureScreen(page, 'client-picker');
  await phone.fill('Name, phone or street', 'Marta Gil');
  await captureScreen(page, 'client-picker-no-match');
  await phone.press('New client');
  await captureScreen(page, 'client-picker-new');
});
