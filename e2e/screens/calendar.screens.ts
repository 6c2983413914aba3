import {
  ADDRESSES,
  captureScreen,
  expect,
  test,
  TODAY,
  toInstant,
  type Owner,
} from '../support';

const WEEK = [
  ['Wei Chen', '2027-01-11', '09:00', ADDRESSES.centro],
  ['Dana Cole', '2027-01-11', '13:00', ADDRESSES.carrasco],
  ['Tom Becker', TODAY, '08:00', ADDRESSES.centro],
  ['Priya Nair', TODAY, '10:30', ADDRESSES.carrasco],
  ['Elena Ruiz', TODAY, '13:00', ADDRESSES.prado],
  ['Hugo Walsh', '2027-01-13', '09:30', ADDRESSES.malvin],
  [
    'Maximiliano Sebastián de los Santos Etcheverry y Larrañaga',
    '2027-01-13',
    '10:00',
    ADDRESSES.prado,
  ],
  ['Rosa Iturbe', '2027-01-14', '11:00', ADDRESSES.carrasco],
  ['Joy Adams', '2027-01-15', '14:00', ADDRESSES.malvin],
] as const;

const createWeek = async (owner: Owner) => {
  const service = await owner.createService({
    durationMin: 90,
    addOns: [
      { name: 'SUV or pickup', priceCents: 3000, durationMin: 20 },
      { name: 'Pet hair removal', priceCents: 2500, durationMin: 15 },
    ],
  });
  for (const [name, date, time, address] of WEEK) {
    const client = await owner.createClient({ name, address });
    const job = await owner.createJob(client, service, toInstant(time, date), {
      allowConflict: true,
    });
    if (`${date} ${time}` < `${TODAY} 09:00`) {
      await owner.api.post('/payments', {
        jobId: job.id,
        amountCents: job.totalCents,
        method: 'cash',
      });
    }
  }
  await owner.api.post('/time-blocks', {
    title: 'Dentist',
    start: toInstant('12:30', '2027-01-13'),
    end: toInstant('14:00', '2027-01-13'),
  });
};

test('calendar', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Calendar');
  await captureScreen(page, 'calendar-empty');

  await createWeek(owner);
  await expect(phone.getText('3 jobs ·')).toBeVisible();
  await captureScreen(page, 'calendar-day');
  await phone.openTab('Week');
  await captureScreen(page, 'calendar-week');
  await phone.press('Wednesday, January 13');
  await captureScreen(page, 'calendar-overlap');
  await phone.press('Dentist');
  await phone.press('From');
  await phone.pickDateTime('11:00');
  await captureScreen(page, 'time-block');
});

test('job form', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.press('New job');
  await captureScreen(page, 'job-form-empty');
  await phone.press('Save job');
  await captureScreen(page, 'job-form-invalid');

  await createWeek(owner);
  await phone.press('Choose a client');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Wei Chen' })
    .click();
  await phone.press('Start: ');
  await phone.pickDateTime('12:15');
  await expect(page.getByRole('radio').first()).toBeEnabled();
  await expect(phone.getText("You'd be")).toBeVisible();
  await captureScreen(page, 'job-form-conflict');

  await page.getByRole('radio').first().click();
  await expect(phone.getText(/Leave by.*traffic/)).toBeVisible();
  await captureScreen(page, 'job-form');

  await phone.press('Full detail');
  await page.getByRole('checkbox', { name: 'SUV' }).click();
  await captureScreen(page, 'job-form-service');
  await phone.press('Done');
  await phone.press(ADDRESSES.centro.text);
  await captureScreen(page, 'job-form-address');
  await phone.press('Done');

  await phone.press('Duration: ');
  await captureScreen(page, 'job-form-duration');
  await phone.press('Done');

  await phone.press('Repeat: ');
  await page.getByRole('radio', { name: 'Every 2 weeks' }).click();
  await phone.setOffline(true);
  await captureScreen(page, 'job-form-repeat-offline');
});
