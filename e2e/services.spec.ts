import { expect, test } from './support';

test('a service is created with a buffer and an add-on', async ({
  owner,
  phone,
}) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Services');

  await phone.press('New service');
  await phone.fill('Name', 'Full detail');
  await phone.fill('Price', '129.95');
  await phone.fill('Duration', '90');
  await phone.fill('Buffer after the job', '10');
  await phone.press('New add-on');
  await phone.fill('Add-on 1', 'SUV');
  await phone.fill('Extra price', '30');
  await phone.fill('Extra time', '20');
  await phone.press('Save service');

  await expect(phone.getText('1 add-on')).toBeVisible();
  expect(await owner.api.get('/services')).toMatchObject({
    items: [
      {
        priceCents: 12995,
        durationMin: 90,
        bufferMin: 10,
        addOns: [{ name: 'SUV', priceCents: 3000, durationMin: 20 }],
      },
    ],
  });
});

test('deleting the last service shows the empty state', async ({
  owner,
  phone,
}) => {
  await owner.createService();
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Services');
  await phone.press('Full detail');

  await phone.press('Delete service');
  await expect(phone.getText('Delete Full detail?')).toBeVisible();
  await phone.press('Delete service');

  await expect(
    phone.getText('Create a service to enable booking'),
  ).toBeVisible();
});

test('a second service on the free plan offers the upgrade', async ({
  owner,
  phone,
  page,
}) => {
  await owner.createService();
  await owner.setPlan('free');
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Services');

  await phone.press('New service');

  await expect(page.getByRole('dialog')).toContainText('Pro');
});

test('after a downgrade the owner chooses the active service', async ({
  owner,
  phone,
  page,
}) => {
  await owner.createService({ name: 'Full detail' });
  await owner.createService({ name: 'Quick wash' });
  await owner.setPlan('free');
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Services');

  await phone.press('Choose the active service');
  await page.getByRole('radio', { name: 'Quick wash' }).click();

  await expect(page.getByRole('button', { name: 'Full detail' })).toContainText(
    'Paused',
  );
});
