import { expect } from './fixtures';

/** Matches the button whose label or title is exactly `text`, whatever its description says. */
export function getButtonByText(page, text) {
  return page.getByRole('button').filter({ has: page.getByText(text, { exact: true }) });
}

/** Screens below the current one stay mounted, and can contain the same text. */
export function waitForText(page, text) {
  return expect(page.getByText(text, { exact: true }).filter({ visible: true }).last()).toBeVisible();
}

/** Makes every later call of a preview adapter's method stay pending. */
export async function suspendAdapterMethod(page, adapterName, methodName) {
  await page.evaluate(
    (names) => {
      window.previewAdapters[names.adapterName][names.methodName] = () => new Promise(() => {});
    },
    { adapterName, methodName },
  );
}

/** Changes fields of the API's entitlement, for a status that would take days to reach, and relaunches the app. */
export async function relaunchWithEntitlement(page, changes) {
  await page.route('**/entitlement', async (route) => {
    const response = await route.fetch();

    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
  await page.reload();
}

export function getIsoDateAfterDays(dayCount) {
  return new Date(Date.now() + dayCount * 24 * 60 * 60 * 1000).toISOString();
}
