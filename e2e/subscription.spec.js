import { expectNoAxeViolations } from './support/accessibility';
import { createEmail, signInAs } from './support/account';
import { expect, test } from './support/fixtures';

const PAYWALL_HEADING = { name: 'One subscription, all your devices' };

test('acceptance check 12: Online opens the Paywall with an expired entitlement', async ({ openApp }) => {
  const page = await openApp();

  await signInAs(page, 'expired@example.com');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('heading', PAYWALL_HEADING)).toBeHidden();

  await page.getByRole('button', { name: /^Online/ }).click();

  await expect(page.getByRole('heading', PAYWALL_HEADING)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/Monthly.*\$9\.99/, /Yearly.*\$89\.99/]);
  await expectNoAxeViolations(page);
});

test('a purchase on one device unlocks a second device of the account', async ({ openApp }) => {
  const email = createEmail();
  const firstDevice = await openApp();
  const secondDevice = await openApp();

  await signInAs(secondDevice, email);
  await secondDevice.getByRole('button', { name: 'Close' }).click();
  await expect(secondDevice.getByText('No subscription')).toBeVisible();

  await signInAs(firstDevice, email);
  await firstDevice.getByRole('radio', { name: /Yearly/ }).click();
  await firstDevice.getByRole('button', { name: 'Subscribe' }).click();
  await expect(firstDevice.getByText('Yearly subscription')).toBeVisible();

  await secondDevice.reload();
  await expect(secondDevice.getByText('Yearly subscription')).toBeVisible();
  await secondDevice.getByRole('button', { name: /^In person/ }).click();

  await expect(secondDevice.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});

test('the Paywall links to the privacy policy on the site', async ({ openApp }) => {
  const page = await openApp();

  await signInAs(page, createEmail());

  const [sitePage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Privacy' }).click(),
  ]);

  await expect(sitePage.getByRole('listitem').filter({ hasText: 'Online session' })).toContainText('36 hours');
  await expectNoAxeViolations(sitePage);
});
