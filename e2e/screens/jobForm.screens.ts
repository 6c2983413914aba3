import { ADDRESSES, captureScreen, expect, test, toInstant } from '../support';
import { createWeek } from '../support/workday';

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
  await captureScreen(page, 'job-form-repeat');
  await page.getByRole('radio', { name: 'Every 2 weeks' }).click();
  await phone.setOffline(true);
  await captureScreen(page, 'job-form-repeat-offline');

  await phone.press('Repeat: ');
  await page.getByRole('radio', { name: "Doesn't repeat" }).click();
  await phone.press('Date: ');
  await phone.pickDateTime('2027-01-13');
  await phone.press('Start: ');
  await phone.pickDateTime('13:00');
  await expect(phone.getText('This time is blocked')).toBeVisible();
  await captureScreen(page, 'job-form-blocked-offline');
});

test('moving a series onto other jobs', async ({ owner, phone, page }) => {
  const service = await owner.createService();
  const repeat = { everyWeeks: 1, jobCount: 2 };
  const createSeries = async (name: string, time: string) =>
    owner.createJob(
      await owner.createClient({ name }),
      service,
      toInstant(time),
      { repeat },
    );
  await createSeries('Tom Becker', '15:00');
  const job = await createSeries('Priya Nair', '11:00');
  await phone.launch(owner, { tappedJobId: job.id });
  await phone.press('More actions');
  await phone.press('Edit job');
  await phone.press('Start: ');
  await phone.pickDateTime('15:30');
  await phone.press('Only this job');
  await page.getByRole('radio', { name: 'This and later jobs' }).click();
  await expect(phone.getText("2 of these jobs don't fit")).toBeVisible();
  await captureScreen(page, 'job-form-series-conflict', { height: 1100 });
});
