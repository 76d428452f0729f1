import { failAdapterMethod } from '../support/previewFakes';
import { expect, test } from './support/fixtures';
import { getButtonByText, waitForText } from './support/therapistSteps';

test('Launch screen', async ({ openApp, captureState }) => {
  const page = await openApp();

  // The storage adapters resolve with what getItem returns, so a pending promise keeps the stored state from loading.
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => new Promise(() => {});
  });
  await page.reload();
  await expect(page.getByTestId('launch-screen')).toBeVisible();
  await captureState(page, 'app-launch');
});

test('Error boundary', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();

  await signIn(page);
  await failAdapterMethod(page, 'keepAwake', 'activate');
  await getButtonByText(page, t('account:home.inPerson')).click();
  await waitForText(page, t('errors:boundary.title'));
  await captureState(page, 'app-error-boundary');
});
