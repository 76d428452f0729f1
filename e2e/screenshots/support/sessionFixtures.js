import { readJoinDetails } from '../../support/onlineSession';
import { startTcpProxy } from '../../support/tcpProxy';
import { test as baseTest, expect } from './fixtures';
import { getButtonByText } from './therapistSteps';

/** Wraps a page with steps that name its controls and texts by translation key. */
function createDriver(page, { t, captureState }) {
  const getControl = (role, key) => page.getByRole(role, { name: t(key), exact: true }).last();
  const getButton = (key) => getControl('button', key);
  const waitForText = (key, values) =>
    page.getByText(t(key, values), { exact: true }).filter({ visible: true }).first().waitFor();

  async function captureText(name, key, values) {
    await waitForText(key, values);
    await captureState(page, name);
  }

  return {
    page,
    captureText,
    getButton,
    getControl,
    waitForText,
    pressButton: (key) => getButton(key).click(),
    selectOption: (key) => getControl('radio', key).click(),

    /** Like `captureText`, for a running or paused state, in which Stop must be visible without scrolling. */
    async captureRun(name, key, values) {
      await captureText(name, key, values);
      await expect(getButton('session:run.stop'), `Stop in ${name}`).toBeInViewport({ ratio: 1 });
    },

    async increaseSpeed(stepCount) {
      for (let index = 0; index < stepCount; index += 1) {
        await page.getByRole('button', { name: t('common:increase', { label: t('session:controls.speed') }) }).click();
      }
    },

    scrollToTop: () => page.evaluate(() => document.querySelectorAll('div').forEach((view) => view.scrollTo(0, 0))),

    async submitCredentials({ username, password }) {
      await page.getByLabel(t('client:join.username'), { exact: true }).fill(username);
      await page.getByLabel(t('client:join.password'), { exact: true }).fill(password);
      await getButton('client:join.submit').click();
    },
  };
}

export const test = baseTest.extend({
  /** `getDriver(page)`: see `createDriver`. */
  async getDriver({ t, captureState }, use) {
    await use((page) => createDriver(page, { t, captureState }));
  },

  /** `openDevice(options)` opens the app behind its own TCP proxy, and returns a driver with that `network`. */
  async openDevice({ getDriver, openApp }, use) {
    const networks = [];

    await use(async ({ apiUrl = process.env.E2E_API_URL, ...options } = {}) => {
      const network = await startTcpProxy(apiUrl);

      networks.push(network);

      return { ...getDriver(await openApp({ ...options, apiUrl: network.url })), network };
    });
    await Promise.all(networks.map((network) => network.close()));
  },

  /** `openTherapist({ email, ...options })` opens a device on Home. */
  async openTherapist({ openDevice, signIn, t }, use) {
    await use(async ({ email, ...options } = {}) => {
      const device = await openDevice(options);
      const openMode = (key) => getButtonByText(device.page, t(key)).click();

      async function createOnlineSession() {
        await openMode('account:home.online');
        await device.waitForText('online:status.waiting');

        return readJoinDetails(device.page);
      }

      await signIn(device.page, email);

      return { ...device, createOnlineSession, openMode };
    });
  },

  /** `openClient(options)` opens a device on Join. Its `joinSession(credentials)` goes on to the Viewer. */
  async openClient({ openDevice }, use) {
    await use(async (options) => {
      const device = await openDevice(options);

      async function joinSession(credentials) {
        await device.submitCredentials(credentials);
        await device.pressButton('common:done');
      }

      await device.pressButton('account:welcome.joinAsClient');

      return { ...device, joinSession };
    });
  },
});

/** Stops the audio clock, as a failed audio engine or a browser's autoplay policy does. */
export function suspendAudio(page) {
  return page.evaluate(() => window.recordedAudioContext.suspend());
}

export { expect };
