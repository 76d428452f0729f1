import { expect, test } from './support/fixtures';
import { getButtonByText, getIsoDateAfterDays, relaunchWithEntitlement, waitForText } from './support/therapistSteps';

const ENTITLEMENTS = [
  {
    name: 'none',
    statusKey: 'paywall:status.none',
    changes: { status: 'none', plan: null, expiresAt: null, isTrialAvailable: true },
  },
  {
    name: 'trial-ended',
    statusKey: 'paywall:status.trialEnded',
    changes: { status: 'expired', expiresAt: getIsoDateAfterDays(-1) },
  },
  {
    name: 'expired',
    statusKey: 'paywall:status.subscriptionExpired',
    changes: { status: 'expired', plan: 'monthly', billingPlatform: 'playStore', expiresAt: getIsoDateAfterDays(-1) },
  },
  {
    name: 'active',
    statusKey: 'paywall:status.yearly',
    changes: {
      status: 'active',
      plan: 'yearly',
      billingPlatform: 'appStore',
      expiresAt: getIsoDateAfterDays(300),
      willRenew: true,
    },
  },
];

test('Home and Settings: each subscription status', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();

  async function captureStatus(name, statusText) {
    await waitForText(page, statusText);
    await captureState(page, `home-${name}`);
    await getButtonByText(page, t('account:settings.title')).click();
    await page
      .getByRole('heading', { name: t('account:settings.subscription'), exact: true })
      .evaluate((heading) => heading.parentElement.scrollIntoView({ block: 'nearest' }));
    await captureState(page, `settings-${name}`);
  }

  await signIn(page);
  await captureStatus('trial', t('paywall:status.trial', { count: 7 }));

  for (const { name, statusKey, changes } of ENTITLEMENTS) {
    await relaunchWithEntitlement(page, changes);
    await captureStatus(name, t(statusKey));
  }

  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.clock.setSystemTime(getIsoDateAfterDays(8));
  await page.reload();
  await captureStatus('cache-expired', t('paywall:status.unverified'));
});

test('Home: open session and offline', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();
  const onlineButton = getButtonByText(page, t('account:home.online'));

  await signIn(page);
  await onlineButton.hover();

  const idleColor = await onlineButton.evaluate((button) => getComputedStyle(button).backgroundColor);

  await page.mouse.down();
  await expect(onlineButton).not.toHaveCSS('background-color', idleColor);
  await captureState(page, 'home-card-pressed');

  await page.mouse.up();
  await expect(page.getByTestId('join-username')).toBeVisible();
  await page.reload();
  await getButtonByText(page, t('account:home.returnToSession')).scrollIntoViewIfNeeded();
  await captureState(page, 'home-open-session');

  await page.context().setOffline(true);
  await waitForText(page, t('account:home.offline'));
  await captureState(page, 'home-offline');
});
