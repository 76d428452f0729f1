import { createEmail } from '../support/account';
import { expect, test } from './support/fixtures';
import { getButtonByText, waitForText } from './support/therapistSteps';

test('Welcome: e-mail step', async ({ openApp, captureState, t }) => {
  const page = await openApp();
  const emailField = page.getByRole('textbox', { name: t('account:welcome.email') });
  const sendButton = getButtonByText(page, t('account:welcome.sendCode'));
  const email = createEmail();

  await expect(emailField).toBeVisible();
  await captureState(page, 'welcome-email');

  await emailField.fill('therapist@example');
  await sendButton.click();
  await waitForText(page, t('account:welcome.emailInvalid'));
  await captureState(page, 'welcome-invalid-email');

  for (let index = 0; index < 5; index += 1) {
    await page.request.post(`${process.env.E2E_API_URL}/auth/code`, { data: { email, locale: 'en' } });
  }

  await emailField.fill(email);
  await sendButton.click();
  await waitForText(page, t('errors:api.rateLimited', { count: 60 }));
  await captureState(page, 'welcome-rate-limited');

  await page.route('**/auth/code', () => {});
  await sendButton.click();
  await expect(sendButton).toHaveAttribute('aria-busy', 'true');
  await captureState(page, 'welcome-sending');

  await waitForText(page, t('errors:api.timeout'));
  await captureState(page, 'welcome-timeout');

  await page.route('**/auth/code', (route) => route.abort());
  await getButtonByText(page, t('common:retry')).click();
  await waitForText(page, t('errors:api.unreachable'));
  await captureState(page, 'welcome-unreachable');
});

test('Welcome: code step', async ({ openApp, captureState, t }) => {
  const page = await openApp();
  const codeField = page.getByRole('textbox', { name: t('account:welcome.code') });

  await page.getByRole('textbox', { name: t('account:welcome.email') }).fill(createEmail());
  await page.keyboard.press('Tab');
  await captureState(page, 'welcome-button-focused');

  await page.keyboard.press('Enter');
  await expect(codeField).toBeFocused();
  await captureState(page, 'welcome-code');

  await codeField.fill('481907');
  await waitForText(page, t('errors:api.invalidCode'));
  await captureState(page, 'welcome-wrong-code');
});
