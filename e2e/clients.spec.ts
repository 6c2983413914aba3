import type { Job } from '../src/services/api/models';
import { ADDRESSES, expect, test, toInstant } from './support';

test('a new client is saved with a phone and an address', async ({
  owner,
  phone,
  page,
}) => {
  await phone.launch(owner);
  await phone.openTab('Clients');

  await phone.press('Add your first client');
  await phone.fill('Name', 'Léa Bouchard');
  await phone.fill('Phone', '099 123 456');
  await phone.press(/^Address/);
  await phone.fill('Address', '18 de julio 1234');
  await phone.press(/^Avenida 18 de Julio 1234/);
  await phone.press('Save client');

  await expect(
    page.getByRole('heading', { name: 'Léa Bouchard' }),
  ).toBeVisible();
  expect(await owner.api.get('/clients')).toMatchObject({
    items: [
      {
        phoneE164: '+59899123456',
        address: { text: 'Avenida 18 de Julio 1234' },
      },
    ],
  });
});

test('an invalid phone is explained and the input survives a restart', async ({
  owner,
  phone,
  page,
}) => {
  await phone.launch(owner);
  await phone.openTab('Clients');
  await phone.press('New client');
  await phone.fill('Name', 'Léa Bouchard');
  await phone.fill('Phone', '12');

  await phone.press('Save client');
  await expect(
    phone.getText("That phone number doesn't look right"),
  ).toBeVisible();

  await phone.restart();
  await phone.openTab('Clients');
  await phone.press('New client');
  await expect(
    page.getByRole('textbox', { name: 'Name', exact: true }),
  ).toHaveValue('Léa Bouchard');
});

test('a known phone offers the existing client', async ({
  owner,
  phone,
  page,
}) => {
  await owner.createClient({ name: 'Priya Nair', phoneE164: '+59899123456' });
  await phone.launch(owner);
  await phone.openTab('Clients');
  await phone.press('New client');
  await phone.fill('Name', 'P. Nair');
  await phone.fill('Phone', '099.123.456');

  await phone.press('Save client');
  await phone.press('Open client');

  await expect(page.getByRole('heading', { name: 'Priya Nair' })).toBeVisible();
});

test('search works offline and ignores accents', async ({ owner, phone }) => {
  await owner.createClient({ name: 'Tom Becker', address: ADDRESSES.centro });
  await owner.createClient({
    name: 'Ken Ito',
    address: ADDRESSES.puntaCarretas,
  });
  await phone.launch(owner);
  await phone.openTab('Clients');
  await expect(phone.getText('Tom Becker')).toBeVisible();
  await phone.setOffline(true);

  await phone.fill('Name, phone or street', 'minones');

  await expect(phone.getText('Ken Ito')).toBeVisible();
  await expect(phone.getText('Tom Becker')).toBeHidden();
});

test('history includes jobs older than the cache, and payments', async ({
  owner,
  phone,
}) => {
  const client = await owner.createClient();
  const service = await owner.createService();
  const job = await owner.createJob(
    client,
    service,
    toInstant('10:00', '2026-03-02'),
  );
  await owner.api.post('/payments', {
    jobId: job.id,
    amountCents: 18000,
    tipCents: 2000,
    method: 'cash',
  });
  await phone.launch(owner);
  await phone.openTab('Clients');

  await phone.press('Priya Nair');

  await expect(phone.getText('Mar 2026')).toBeVisible();
  await expect(phone.getText('$200.00')).toBeVisible();
  await phone.openTab('Payments');
  await expect(phone.getText('Cash')).toBeVisible();
});

test('an edit shows in the list', async ({ owner, phone }) => {
  await owner.createClient();
  await phone.launch(owner);
  await phone.openTab('Clients');
  await phone.press('Priya Nair');

  await phone.press('Edit client');
  await phone.fill('Name', 'Priya Shah');
  await phone.press('Save client');
  await phone.press('Back');

  await expect(
    phone.page.getByRole('button', { name: 'Priya Shah' }),
  ).toBeVisible();
});

test('deleting a client asks first, and their job keeps the name', async ({
  owner,
  phone,
}) => {
  const client = await owner.createClient();
  const job = await owner.createJob(
    client,
    await owner.createService(),
    toInstant('14:00'),
  );
  await phone.launch(owner);
  await phone.openTab('Clients');
  await phone.press('Priya Nair');
  await phone.press('Edit client');

  await phone.press('Delete client');
  await expect(phone.getText('Their jobs and payments stay')).toBeVisible();
  await phone.press('Delete client');

  await expect(phone.getText('No clients yet')).toBeVisible();
  expect(await owner.api.get<Job>(`/jobs/${job.id}`)).toMatchObject({
    clientId: null,
    clientName: 'Priya Nair',
  });
});

test('the picker creates a client from the search text', async ({
  owner,
  phone,
  page,
}) => {
  await owner.createService();
  await owner.createClient();
  await phone.launch(owner);
  await phone.press('New job');
  await phone.press('Choose a client');
  await phone.fill('Name, phone or street', 'Marta Gil');

  await phone.press('New client');
  await phone.press(/^Address/);
  await phone.fill('Address', 'zabala 1401');
  await phone.press(/^Zabala 1401/);
  await phone.press('Save client');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Marta Gil' })).toBeVisible();
});
