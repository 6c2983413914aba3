import { devApi, expect, test, toInstant } from './support';

test('a Spanish phone gets the app in Spanish', async ({ owner, phone }) => {
  await phone.launch(owner, { languageTag: 'es-UY' });

  await expect(phone.getText('Agrega tu primer trabajo')).toBeVisible();
});

test('choosing Spanish translates the app and its messages to clients', async ({
  owner,
  phone,
  page,
}) => {
  const client = await owner.createClient();
  await owner.createJob(
    client,
    await owner.createService(),
    toInstant('10:00'),
  );
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Language');

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect.poll(owner.getBusiness).toMatchObject({ language: 'es' });
  await phone.restart();
  await phone.press('En camino');

  await expect
    .poll(() => devApi.listMessages(client.phoneE164!))
    .toMatchObject([{ body: expect.stringContaining('va en camino') }]);
});
