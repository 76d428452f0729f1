import { createEmail } from '../support/account';
import { callAdapter } from '../support/previewFakes';
import { expect, test } from './support/fixtures';
import {
  getButtonByText,
  getIsoDateAfterDays,
  relaunchWithEntitlement,
  suspendAdapterMethod,
  waitForText,
} from './support/therapistSteps';

const PURCHASE_FAILURES = [
  { billingState: 'cancelled', messageKey: 'paywall:notices.cancelled', name: 'paywall-cancelled' },
  { billingState: 'failure', messageKey: 'paywall:notices.failed', name: 'paywall-failed' },
  { billingState: 'pending', messageKey: 'paywall:notices.pendingApproval', name: 'paywall-pending-approval' },
];

const EXPIRED_PLANS = [
  { plan: 'trial', messageKey: 'paywall:notices.trialEnded', name: 'paywall-trial-used' },
  { plan: 'monthly', messageKey: 'paywall:notices.subscriptionExpired', name: 'paywall-expired' },
];

test('Paywall: purchase', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();
  const subscribeButton = getButtonByText(page, t('paywall:actions.subscribe'));

  await signIn(page, createEmail());
  await expect(page.getByRole('radio')).toHaveCount(3);
  await captureState(page, 'paywall-offers');

  await getButtonByText(page, t('paywall:actions.restore')).click();
  await waitForText(page, t('paywall:notices.nothingToRestore'));
  await captureState(page, 'paywall-nothing-to-restore');

  await page.getByRole('radio').last().click();

  for (const { billingState, messageKey, name } of PURCHASE_FAILURES) {
    await callAdapter(page, 'billing', 'setState', billingState);
    await subscribeButton.click();
    await waitForText(page, t(messageKey));
    await captureState(page, name);
  }

  await suspendAdapterMethod(page, 'billing', 'purchase');
  await subscribeButton.click();
  await expect(subscribeButton).toHaveAttribute('aria-busy', 'true');
  await captureState(page, 'paywall-purchasing');
});

test('Paywall: no prices', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();

  await callAdapter(page, 'billing', 'setState', 'unavailable');
  await signIn(page, createEmail());
  await waitForText(page, t('errors:api.storeUnavailable'));
  await captureState(page, 'paywall-store-unavailable');

  await suspendAdapterMethod(page, 'billing', 'getOffers');
  await getButtonByText(page, t('common:retry')).click();
  await waitForText(page, t('paywall:plans.loading'));
  await captureState(page, 'paywall-loading');

  await page.context().setOffline(true);
  await waitForText(page, t('paywall:notices.offline'));
  await captureState(page, 'paywall-offline');
});

test('Paywall: after a plan', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();

  await signIn(page);

  for (const { plan, messageKey, name } of EXPIRED_PLANS) {
    await relaunchWithEntitlement(page, { status: 'expired', plan, expiresAt: getIsoDateAfterDays(-1) });
    await waitForText(page, t(messageKey));
    await getButtonByText(page, t('paywall:actions.seePlans')).click();
    await expect(page.getByRole('radio')).toHaveCount(2);
    await captureState(page, name);
  }
});
