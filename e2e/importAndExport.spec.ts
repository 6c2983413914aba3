import { readFile } from 'node:fs/promises';

import { expect, test, toInstant } from './support';
import { chooseImportFile } from './support/clientImport';

test('an import saves the ticked rows of the preview', async ({
  owner,
  phone,
  page,
}) => {
  await phone.launch(owner);
  await phone.openTab('Clients');
  await phone.press('Import a list');

  await chooseImportFile(
    phone,
    'Nombre;Celular;Dirección\nZoë Müller;099 123 456;Zabala 1401\nTom Becker;;\n',
  );
  await page.getByRole('checkbox', { name: 'Tom Becker' }).click();
  await phone.press('Import 1 client');
  await phone.press('View clients');

  await expect(page.getByRole('button', { name: 'Zoë Müller' })).toContainText(
    'Zabala 1401',
  );
  await expect(phone.getText('Tom Becker')).toBeHidden();
});

test('a contact card is refused with what to do instead', async ({
  owner,
  phone,
}) => {
  await phone.launch(owner);
  await phone.openTab('Clients');
  await phone.press('Import clients');

  await chooseImportFile(phone, 'BEGIN:VCARD\nFN:Zoë\nEND:VCARD\n', 'zoe.vcf');

  await expect(phone.getText('choose CSV as the format')).toBeVisible();
});

test('the free plan exports clients with a byte-order mark', async ({
  owner,
  phone,
  page,
}) => {
  await owner.createClient({ name: 'Zoë Müller' });
  await owner.setPlan('free');
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Export');

  const download = page.waitForEvent('download');
  await phone.press('Contact details and notes');

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\ufeffName,.*\r\nZoë Müller,/);
});

test('the calendar link lists jobs until it is switched off', async ({
  owner,
  phone,
  page,
  request,
}) => {
  await owner.createJob(
    await owner.createClient(),
    await owner.createService(),
    toInstant('14:00'),
  );
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Export');
  const feedSwitch = page.getByRole('switch', { name: 'Calendar link' });

  await feedSwitch.click();
  await expect(feedSwitch).toBeChecked();
  const { url } = await owner.api.get<{ url: string }>('/calendar-feed');
  expect(await (await request.get(url)).text()).toContain('Priya Nair');

  await feedSwitch.click();
  await phone.press('Switch off');
  await expect(phone.getText('Calendar link switched off')).toBeVisible();
  expect((await request.get(url)).status()).toBe(404);
});
