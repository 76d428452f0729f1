import { expectNoAxeViolations } from './support/accessibility';
import { createEmail, signIn, signInAs } from './support/account';
import { expect, test } from './support/fixtures';
import { failAdapterMethod } from './support/previewFakes';

const getButton = (container, name) => container.getByRole('button', { name });

test('a new account sees the Paywall, can dismiss it, and can delete itself', async ({ openApp }) => {
  const page = await openApp();

  await signInAs(page, createEmail());
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getButton(page.getByRole('dialog'), 'Delete account').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
});

test('the display name reaches a second device, which stays signed in when the first signs out', async ({
  openApp,
}) => {
  const [phone, tablet] = await Promise.all([openApp(), openApp()]);
  const email = await signIn(phone);

  await getButton(phone, 'Settings').click();
  await getButton(phone, 'Display name').click();
  await phone.getByRole('textbox', { name: 'Display name' }).fill('Praxis Süd');
  await getButton(phone, 'Save').click();
  await expect(phone.getByText('Display name saved')).toBeVisible();
  await signInAs(tablet, email);
  await getButton(phone, 'Sign out').click();

  const signOutResponse = phone.waitForResponse('**/auth/sign-out');

  await getButton(phone.getByRole('dialog'), 'Sign out').click();
  expect((await signOutResponse).status()).toBe(204);

  const accountResponse = tablet.waitForResponse('**/account');

  await tablet.reload();
  expect((await accountResponse).status()).toBe(200);
  await expect(tablet.getByText('Praxis Süd')).toBeVisible();
});

test('Welcome, Home and Settings have no axe violation', async ({ openApp }) => {
  const page = await openApp({ reducedMotion: 'reduce' });

  await page.getByRole('textbox', { name: 'E-mail' }).fill(createEmail());
  await expectNoAxeViolations(page);
  await getButton(page, 'Send me a code').click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Use another e-mail').click();
  await signIn(page);
  await expectNoAxeViolations(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Display name').click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Language English').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('an error in a screen shows the error screen, and Try again returns to Home', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page);
  await failAdapterMethod(page, 'keepAwake', 'activate');
  await getButton(page, 'In person').click();
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('heading', { name: 'Start a session' })).toBeVisible();
});
