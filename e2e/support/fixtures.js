import { test as baseTest, expect } from '@playwright/test';

import { startApiServer } from './apiServer';
import { installAudioRecorder } from './audioRecorder';

// The site's build contains the address of the run's API.
function replaceSiteApiUrl(context, apiUrl) {
  return context.route(`${process.env.E2E_SITE_URL}/**/*.js`, async (route) => {
    const response = await route.fetch();

    await route.fulfill({ response, body: (await response.text()).replaceAll(process.env.E2E_API_URL, apiUrl) });
  });
}

export const test = baseTest.extend({
  /** `createDevice(contextOptions)` returns a page with its own storage. An uncaught error in it fails the test. */
  async createDevice({ browser }, use) {
    const contexts = [];
    const uncaughtErrors = [];

    await use(async (contextOptions) => {
      // The audio recorder loads its worklet from a blob URL, which the site's Content Security Policy forbids.
      const context = await browser.newContext({ bypassCSP: true, ...contextOptions });

      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack || webError.error().message));
      await installAudioRecorder(context);

      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  /** `openApp({ path, apiUrl, timeouts, ...contextOptions })` opens the app's preview on a new device. */
  async openApp({ createDevice }, use) {
    await use(async ({ path = '/', apiUrl = process.env.E2E_API_URL, timeouts, ...contextOptions } = {}) => {
      const page = await createDevice({ baseURL: process.env.E2E_PREVIEW_URL, ...contextOptions });

      await page.addInitScript((config) => (window.previewConfig = config), { apiUrl, timeouts });
      await page.goto(path);

      return page;
    });
  },

  /** `openSite({ path, apiUrl, ...contextOptions })` opens the site on a new device. `path` may be a join link. */
  async openSite({ createDevice }, use) {
    await use(async ({ path = '/', apiUrl, ...contextOptions } = {}) => {
      const page = await createDevice({ baseURL: process.env.E2E_SITE_URL, ...contextOptions });

      if (apiUrl) {
        await replaceSiteApiUrl(page.context(), apiUrl);
      }

      await page.goto(path);

      return page;
    });
  },

  /** `startServer(settings)` starts an API for this test alone. See `startApiServer`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async startServer({}, use) {
    const servers = [];

    await use(async (settings) => {
      servers.push(await startApiServer(settings));

      return servers.at(-1);
    });
    await Promise.all(servers.map((server) => server.dispose()));
  },
});

export { expect };
