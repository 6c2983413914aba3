import {
  API_URL,
  captureScreen,
  LONG_CLIENT_NAME,
  test,
  toInstant,
} from '../support';
import { createWorkday } from '../support/workday';

test('a job with long names', async ({ owner, phone, page }) => {
  await owner.api.patch('/business', { ownerName: 'Maximiliano Etcheverry' });
  const service = await owner.createService({
    name: 'Full interior and exterior detail with ceramic coat and wax',
    priceCents: 1248050,
  });
  const client = await owner.createClient({
    name: LONG_CLIENT_NAME,
  });
  await owner.createJob(client, service, toInstant('10:00'));
  await phone.launch(owner);
  await captureScreen(page, 'home-long-names');
  await phone.press(LONG_CLIENT_NAME);
  await captureScreen(page, 'job-long-names');
  await phone.press('More actions');
  await phone.press('Edit job');
  await captureScreen(page, 'job-form-long-names');
});

test('an old job that has to be loaded', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await page.route(`${API_URL}/jobs/slow-job`, () => {});
  await phone.updateState({ tappedJobId: 'slow-job' });
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await captureScreen(page, 'job-loading');
  await phone.press('Back');

  await page.route(`${API_URL}/jobs/failing-job`, route => route.abort());
  await phone.updateState({ tappedJobId: 'failing-job' });
  await phone.getText("This didn't load").waitFor();
  await captureScreen(page, 'job-error');
});

test('route and mileage without the server', async ({ owner, phone, page }) => {
  await createWorkday(owner);
  await phone.launch(owner);
  await phone.press('Route');
  await phone.getText('Reorder my day').waitFor();
  await phone.setOffline(true);
  await captureScreen(page, 'route-offline');
  await phone.setOffline(false);
  await page.route(`${API_URL}/mileage*`, () => {});
  await phone.press('Mileage');
  await captureScreen(page, 'mileage-loading');
});
