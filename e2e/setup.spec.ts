import {
  API_URL,
  chooseBaseAddress,
  createOwnerAtLogoStep,
  enterNames,
  expect,
  generateEmail,
  LOGO_PATH,
  signInByEmail,
  signInOwner,
  test,
} from './support';

const LOGO_URL = `${API_URL}/business/logo`;

test('acceptance 1: a new user signs in, sets up the business and reaches Home', async ({
  phone,
  page,
}) => {
  const email = generateEmail();
  await phone.launch();

  await signInByEmail(phone, email);
  await enterNames(phone);
  await phone.press('Continue');
  await chooseBaseAddress(phone);
  await phone.press('Continue');
  await phone.press('Skip for now');

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
  const owner = await signInOwner(email);
  expect(await owner.getBusiness()).toMatchObject({
    setupState: 'complete',
    name: 'Shine On Detailing',
    ownerName: 'Sam Rivera',
    baseAddress: { text: 'Avenida 18 de Julio 1205' },
    timezone: 'America/Montevideo',
    currency: 'UYU',
  });
});

test('acceptance 2: a failed upload stays on step 3 with a retry and a skip', async ({
  phone,
  page,
}) => {
  await page.route(LOGO_URL, route => route.abort());
  await phone.launch(await createOwnerAtLogoStep());

  await phone.pickFile('Choose a picture', LOGO_PATH);

  await expect(page.getByRole('alert')).toContainText(
    "The upload didn't finish.",
  );
  await expect(phone.getText('Step 3 of 3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeEnabled();
  await expect(
    page.getByRole('button', { name: 'Skip for now' }),
  ).toBeEnabled();
});

test('a retry uploads the same picture without asking for it again', async ({
  phone,
  page,
}) => {
  const owner = await createOwnerAtLogoStep();
  await phone.launch(owner);
  await phone.setOffline(true);
  await phone.pickFile('Choose a picture', LOGO_PATH);
  await expect(page.getByRole('alert')).toBeVisible();

  await phone.setOffline(false);
  await phone.press('Try again');

  await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
  expect((await owner.getBusiness()).logoUrl).toContain('/logos/');
});

test('a file that is not a picture is refused with the reason', async ({
  phone,
  page,
}) => {
  await phone.launch(await createOwnerAtLogoStep());

  await phone.pickFile('Choose a picture', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByRole('alert')).toContainText(
    "We can't use that image.",
  );
});

test('setup resumes after the saved step, and can go back to it', async ({
  phone,
  page,
}) => {
  await phone.launch(await signInOwner());
  await enterNames(phone);
  await phone.press('Continue');
  await expect(phone.getText('Step 2 of 3')).toBeVisible();

  await phone.restart();

  await expect(phone.getText('Step 2 of 3')).toBeVisible();
  await phone.press('Back');
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue(
    'Sam Rivera',
  );
});
