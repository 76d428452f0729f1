import { expect, test } from './support/fixtures';
import { getButtonByText, waitForText } from './support/therapistSteps';

test('Settings: language and display name', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();
  const nameField = page.getByRole('textbox', { name: t('account:settings.displayName') });

  await signIn(page);
  await getButtonByText(page, t('account:settings.title')).click();
  await getButtonByText(page, t('common:language')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'settings-language-list');

  await page.getByRole('button', { name: t('common:close'), exact: true }).click();
  await getButtonByText(page, t('account:settings.displayName')).click();
  await nameField.fill('Lakeside Trauma Therapy');
  await captureState(page, 'settings-display-name');

  await nameField.press('Enter');
  await waitForText(page, t('account:settings.displayNameSaved'));
  await captureState(page, 'settings-display-name-saved');

  await page.getByRole('button', { name: t('common:back'), exact: true }).click();
  await expect(page.getByText(t('account:settings.displayNameSaved'))).toBeHidden();
  await page.getByRole('heading', { name: t('account:home.title') }).scrollIntoViewIfNeeded();
  await captureState(page, 'home-display-name');
});

test('Settings: sign-out and deletion', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();
  const dialog = page.getByRole('dialog');

  await signIn(page);
  await getButtonByText(page, t('account:settings.title')).click();
  await page.context().setOffline(true);
  await waitForText(page, t('account:settings.offline'));
  await captureState(page, 'settings-offline');

  await page.context().setOffline(false);
  await getButtonByText(page, t('account:settings.signOut')).click();
  await expect(dialog).toBeVisible();
  await captureState(page, 'settings-sign-out-confirmation');

  await dialog.getByRole('button', { name: t('common:cancel') }).click();
  await expect(dialog).toBeHidden();
  await getButtonByText(page, t('account:settings.deleteAccount')).click();
  await expect(dialog).toBeVisible();
  await captureState(page, 'settings-deletion-confirmation');

  await page.route('**/account', (route) => route.abort());
  await dialog.getByRole('button', { name: t('account:settings.deleteAccount') }).click();
  await waitForText(page, t('account:settings.deleteFailed', { reason: t('errors:api.unreachable') }));
  await expect(dialog).toBeHidden();
  await getButtonByText(page, t('common:retry')).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-deletion-failed');
});
