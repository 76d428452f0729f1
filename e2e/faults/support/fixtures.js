import { signIn } from '../../support/account';
import { test as baseTest, expect } from '../../support/fixtures';
import { getSessionScreen } from '../../support/sessionScreen';
import { startTcpProxy } from '../../support/tcpProxy';
import { recordSocketMessages } from './socketRecorder';
import { connectDevices, getButton, startSet } from './steps';

// Makes `waitForRoundTrip` quick. Unlike a shortened timeout, it cannot expire on a loaded machine.
export const HEARTBEAT_INTERVAL_MS = 300;

export const test = baseTest.extend({
  /**
   * `openDevices({ apiUrl, therapistTimeouts, clientTimeouts })` opens a therapist on Home and a client on Join, each
   * behind its own TCP proxy. The client uses the site, or with `clientTimeouts` the app, since the site's are fixed.
   */
  async openDevices({ openApp, openSite }, use) {
    const proxies = [];

    async function openTherapist(apiUrl, timeouts) {
      const therapist = await openApp({
        apiUrl,
        timeouts: { heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS, ...timeouts },
      });

      return { therapist, email: await signIn(therapist) };
    }

    async function openClient(apiUrl, timeouts) {
      if (!timeouts) {
        return openSite({ apiUrl, path: '/join' });
      }

      const client = await openApp({ apiUrl, timeouts });

      await getButton(client, 'I’m a client').click();

      return client;
    }

    await use(async ({ apiUrl = process.env.E2E_API_URL, therapistTimeouts, clientTimeouts } = {}) => {
      const therapistNetwork = await startTcpProxy(apiUrl);
      const clientNetwork = await startTcpProxy(apiUrl);

      proxies.push(therapistNetwork, clientNetwork);

      const [{ therapist, email }, client] = await Promise.all([
        openTherapist(therapistNetwork.url, therapistTimeouts),
        openClient(clientNetwork.url, clientTimeouts),
      ]);

      recordSocketMessages(therapist);
      recordSocketMessages(client);

      return { therapist, panel: getSessionScreen(therapist), therapistNetwork, email, client, clientNetwork };
    });
    await Promise.all(proxies.map((proxy) => proxy.close()));
  },

  /** Like `openDevices`, but the client has joined with `credentials` and hears the first set, at speed 15. */
  async startPlayingSession({ openDevices }, use) {
    await use(async (options) => {
      const devices = await openDevices(options);
      const credentials = await connectDevices(devices);

      await startSet(devices);

      return { ...devices, credentials };
    });
  },
});

export { expect };
