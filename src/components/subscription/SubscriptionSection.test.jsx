import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { SubscriptionSection } from '@/components/subscription/SubscriptionSection';

import { createTrialEntitlement, DAY_MS, EXPIRED_ENTITLEMENT, NO_ENTITLEMENT } from '../../../test/entitlements';
import { ACTIVE_ENTITLEMENT } from '../../../test/fakeApi';
import { pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/renderWithProviders';

const renderSection = (entitlement) => renderWithProviders(<SubscriptionSection />, { entitlement });

// Times without an offset are local, so that the expected dates hold in every time zone.
const SUBSCRIPTION = { ...ACTIVE_ENTITLEMENT, expiresAt: '2099-01-01T12:00:00' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['Free trial · 5 days left', /^Ends on /, createTrialEntitlement(5 * DAY_MS)],
  ['Free trial ended', /^Ended on /, createTrialEntitlement(-1)],
  ['Yearly subscription', 'Renews on January 1, 2099', SUBSCRIPTION],
  ['Monthly subscription', 'Ends on January 1, 2099', { ...SUBSCRIPTION, plan: 'monthly', willRenew: false }],
  ['Subscription expired', 'Ended on March 10, 2025', { ...EXPIRED_ENTITLEMENT, expiresAt: '2025-03-10T12:00:00' }],
])('shows "%s" with %s', async (title, period, entitlement) => {
  await renderSection(entitlement);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(period)).toBeOnTheScreen();
});

it('shows no renewal date that is in the past', async () => {
  await renderSection({ ...SUBSCRIPTION, expiresAt: '2025-03-10T12:00:00' });

  expect(screen.queryByText(/Renews on/)).toBeNull();
});

it('opens the Paywall without a subscription', async () => {
  const { navigationRef } = await renderSection(NO_ENTITLEMENT);

  await pressButton('See plans');

  expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
});

it('offers no plans to a subscriber', async () => {
  await renderSection(SUBSCRIPTION);

  expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
});

it.each([
  ['appStore', 'Manage in the App Store', 'https://apps.apple.com/account/subscriptions'],
  ['playStore', 'Manage in Google Play', 'https://play.google.com/store/account/subscriptions'],
])('links a subscription from %s to its management page', async (billingPlatform, name, expectedUrl) => {
  await renderSection({ ...SUBSCRIPTION, billingPlatform });

  Linking.openURL.mockResolvedValue();
  await pressButton(name, 'link');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('shows the address of a link that cannot be opened', async () => {
  await renderSection(SUBSCRIPTION);

  Linking.openURL.mockRejectedValue(new Error('No handler for the URL'));
  await pressButton('Manage in the App Store', 'link');

  expect(await screen.findByText(/Visit https:\/\/apps\.apple\.com/)).toBeOnTheScreen();
});
