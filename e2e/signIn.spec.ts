import {
  API_URL,
  devApi,
  expect,
  generateEmail,
  generatePhone,
  requestCodeByEmail,
  signInByEmail,
  test,
  toInstant,
} from './support';

test('a national number signs in with the chosen country and a pasted message', async ({
  phone,
}) => {
  const phoneE164 = generatePhone();
  await phone.launch();

  await phone.press('Country code');
  await phone.fill('Search', 'urug');
  await phone.page.getByRole('radio', { name: 'Uruguay (+598)' }).click();
  await phone.fill('Mobile number', phoneE164.replace('+598', '0'));
  await phone.press('Send code');
  await expect(phone.getText('Enter your code')).toBeVisible();
  const [message] = await devApi.listMessages(phoneE164);
  await phone.fill('6-digit code', message!.body);

  await expect(phone.getText('Step 1 of 3')).toBeVisible();
});

test('an autofilled international number selects its country', async ({
  phone,
  page,
}) => {
  await phone.launch();

  await phone.fill('Mobile number', '+598 94 231 234');

  await expect(
    page.getByRole('button', { name: 'Country code: +598' }),
  ).toBeVisible();
  await expect(page.getByLabel('Mobile number')).toHaveValue('094 231 234');
});

test('a wrong code shows the attempts that are left', async ({ phone }) => {
  const email = generateEmail();
  await phone.launch();
  await requestCodeByEmail(phone, email);
  const code = await devApi.readSignInCode(email);

  await phone.fill('6-digit code', code === '000000' ? '111111' : '000000');

  await expect(phone.getText('Tries left: 4')).toBeVisible();
});

test('a code can be resent after the countdown', async ({ phone, page }) => {
  const email = generateEmail();
  await phone.launch();
  await requestCodeByEmail(phone, email);
  await expect(page.getByRole('button', { name: 'Resend in' })).toBeDisabled();

  await phone.setClock(toInstant('09:15'));
  await phone.press('Resend code');

  await expect.poll(() => devApi.listMessages(email)).toHaveLength(2);
});

test('a server without SMS switches the form to e-mail', async ({
  phone,
  page,
}) => {
  await page.route(`${API_URL}/auth/code`, route =>
    route.fulfill({
      status: 409,
      json: { code: 'sms_unavailable', message: '', params: {} },
    }),
  );
  await phone.launch();

  await phone.fill('Mobile number', '212 555 0142');
  await phone.press('Send code');

  await expect(phone.getText("Text messages aren't available")).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('a returning owner skips setup', async ({ owner, phone, page }) => {
  await phone.launch();

  await signInByEmail(phone, owner.session.destination);

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});
