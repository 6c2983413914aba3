import { API_URL, captureScreen, expect, test } from '../support';
import { chooseImportFile } from '../support/clientImport';

const CLIENT_LIST = `Name,Phone,Address
Zoë Müller,099 555 012,Zabala 1401
P. Nair,099 123 456,
Tom Becker,5.98996E+10,Avenida 18 de Julio 1234
Rosa Iturbe,098 555 077,12 Unknown Road
,099 555 099,
Ken Ito,094 555 031,Bulevar General Artigas 1825
`;

test('client import', async ({ owner, phone, page }) => {
  await owner.createClient({ phoneE164: '+59899123456' });
  await phone.launch(owner);
  await phone.openTab('Clients');
  await phone.press('Import clients');
  await captureScreen(page, 'import');
  await phone.setOffline(true);
  await captureScreen(page, 'import-offline');
  await phone.setOffline(false);

  await chooseImportFile(phone, 'PK\x03\x04', 'clients.xlsx');
  await expect(phone.getText('save the list as CSV')).toBeVisible();
  await captureScreen(page, 'import-refused');

  await chooseImportFile(phone, CLIENT_LIST);
  await expect(phone.getText('Check the list')).toBeVisible();
  await captureScreen(page, 'import-preview', { height: 1000 });
  await phone.press('Import 5 clients');
  await expect(phone.getText('Your list is in')).toBeVisible();
  await captureScreen(page, 'import-done');
});

test('client import progress', async ({ owner, phone, page }) => {
  await page.route(`${API_URL}/clients/import`, () => {});
  await page.route(`${API_URL}/clients/import/progress/*`, route =>
    route.fulfill({ json: { processedRowCount: 2750, totalRowCount: 5000 } }),
  );
  await phone.launch(owner);
  await phone.openTab('Clients');
  await phone.press('Import clients');
  await chooseImportFile(phone, CLIENT_LIST);
  await expect(phone.getText('2,750 of 5,000 rows')).toBeVisible();
  await captureScreen(page, 'import-progress');
});

test('export', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Export');
  await page.getByRole('switch').click();
  await expect(phone.getText('Share the link')).toBeVisible();
  await captureScreen(page, 'export', { height: 900 });
  await phone.press('Replace the link');
  await captureScreen(page, 'export-replace-link');
  await phone.press('Cancel');
  await phone.setOffline(true);
  await captureScreen(page, 'export-offline');
});

test('export without the calendar link', async ({ owner, phone, page }) => {
  await page.route(`${API_URL}/calendar-feed`, route =>
    route.fulfill({ status: 503 }),
  );
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Export');
  await expect(phone.getText("This didn't load")).toBeVisible();
  await captureScreen(page, 'export-error');

  await page.route(`${API_URL}/calendar-feed`, () => {});
  await phone.press('Try again');
  await captureScreen(page, 'export-loading');
});
