import { createOwner, expect, signInByEmail, test, toInstant } from './support';

test.describe('with a draft', () => {
  test.beforeEach(async ({ owner, phone }) => {
    await owner.createClient({ name: 'Priya Nair' });
    await phone.launch(owner);
    await phone.openTab('Clients');
    await phone.press('New client');
    await phone.fill('Name', 'Zoë Laurent');

    await owner.api.delete('/session');
    await phone.setClock(toInstant('09:30'));
  });

  test('an expired session leads to Sign in, then back to the draft', async ({
    owner,
    phone,
    page,
  }) => {
    await signInByEmail(phone, owner.session.destination);

    await expect(
      page.getByRole('textbox', { name: 'Name', exact: true }),
    ).toHaveValue('Zoë Laurent');
  });

  test('another account sees neither the clients nor the draft', async ({
    phone,
    page,
  }) => {
    const otherOwner = await createOwner();
    await phone.setClock(toInstant('09:35'));

    await signInByEmail(phone, otherOwner.session.destination);

    await phone.openTab('Clients');
    await phone.press('Add your first client');
    await expect(
      page.getByRole('textbox', { name: 'Name', exact: true }),
    ).toHaveValue('');
  });
});

test('a job that an alert opened in an expired session opens again after sign-in', async ({
  owner,
  phone,
}) => {
  const job = await owner.createJob(
    await owner.createClient(),
    await owner.createService(),
    toInstant('10:00'),
    { notes: 'Grey SUV' },
  );
  await phone.launch(owner);
  await expect(phone.getText(job.clientName).first()).toBeVisible();
  await phone.setOffline(true);
  await owner.api.delete('/session');
  await phone.updateState({ tappedJobId: job.id });
  await expect(phone.getText('Grey SUV')).toBeVisible();
  await phone.setOffline(false);
  await phone.setClock(toInstant('09:30'));

  await signInByEmail(phone, owner.session.destination);

  await expect(phone.getText('Grey SUV')).toBeVisible();
});
