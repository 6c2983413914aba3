import type { Availability } from '../src/services/api/models';
import {
  createOwner,
  expect,
  test,
  toInstant,
  type Owner,
  type Phone,
} from './support';

const getAvailability = (owner: Owner) =>
  owner.api.get<Availability>('/availability');

const openSetting = async (phone: Phone, owner: Owner, name: string) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press(name);
};

test('the owner adds evening hours and copies the day to Saturday', async ({
  owner,
  phone,
  page,
}) => {
  await openSetting(phone, owner, 'Availability');

  await phone.press('Add hours on Monday');
  await phone.press('Until: 8:00');
  await phone.pickDateTime('00:00');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await phone.press('Save');

  await expect(page.getByRole('dialog')).toBeHidden();
  const { weekly } = await getAvailability(owner);
  expect(weekly.filter(({ weekday }) => weekday === 6)).toEqual([
    { weekday: 6, start: '09:00', end: '17:00' },
    { weekday: 6, start: '18:00', end: '24:00' },
  ]);
});

test('quick changes to the availability are all saved', async ({
  owner,
  phone,
  page,
}) => {
  await openSetting(phone, owner, 'Availability');

  await page.getByRole('switch', { name: 'Monday' }).click();
  await page.getByRole('switch', { name: 'Sunday' }).click();
  await phone.press('Service area');
  await page.getByRole('radio', { name: 'Within 20 min' }).click();

  await expect
    .poll(() => getAvailability(owner))
    .toMatchObject({
      maxTravelMin: 20,
      weekly: [2, 3, 4, 5, 0].map(weekday => ({ weekday })),
    });
});

test('days off over a job list it and cancel nothing', async ({
  owner,
  phone,
  page,
}) => {
  const job = await owner.createJob(
    await owner.createClient(),
    await owner.createService(),
    toInstant('10:00', '2027-01-14'),
  );
  await openSetting(phone, owner, 'Availability');

  await phone.press('Days off');
  await phone.press('Add days off');
  await phone.press('Last day');
  await phone.pickDateTime('2027-01-15');
  await expect(page.getByRole('dialog')).toContainText('Priya Nair');
  await phone.press('Save');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await getAvailability(owner)).daysOff).toHaveLength(3);
  expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'scheduled',
  });
});

test('days off are removed after a confirmation', async ({
  owner,
  phone,
  page,
}) => {
  await owner.api.put('/availability', {
    ...(await getAvailability(owner)),
    daysOff: ['2027-01-14', '2027-01-15'],
  });
  await openSetting(phone, owner, 'Availability');

  await phone.press('Days off');
  await phone.press('Remove Thu');
  await phone.press('Remove days off');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await getAvailability(owner)).daysOff).toEqual([]);
});

test('a taken link name is explained, and a free one is shared', async ({
  owner,
  phone,
  page,
}) => {
  const takenSlug = (await (await createOwner()).getBusiness()).slug!;
  const freeSlug = `sam-${owner.session.businessId.slice(0, 8)}`;
  await openSetting(phone, owner, 'Booking link');

  await phone.press('Link name');
  await phone.fill('Link name', takenSlug);
  await phone.press('Save');
  await expect(phone.getText('That link name is taken')).toBeVisible();
  await phone.fill('Link name', freeSlug);
  await phone.press('Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.press('Share');

  const { externalActions } = await phone.getState();
  expect(JSON.stringify(externalActions)).toContain(`/b/${freeSlug}`);
});

test('the booking link can be paused online, and only read offline', async ({
  owner,
  phone,
  page,
}) => {
  const bookingSwitch = page.getByRole('switch', { name: 'Accepting' });
  await openSetting(phone, owner, 'Booking link');

  await bookingSwitch.click();
  await expect.poll(owner.getBusiness).toMatchObject({ bookingEnabled: false });
  await phone.setOffline(true);

  await expect(phone.getText('Needs connection')).toBeVisible();
  await expect(bookingSwitch).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Share' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Link name' })).toBeHidden();
  await expect(phone.getText('/b/shine-on')).toBeVisible();
});
