import path from 'node:path';

import { findAxeViolations } from '../../support/accessibility';
import { createTrialAccount, SIGN_IN_CODE } from '../../support/account';
import { test as baseTest, expect } from '../../support/fixtures';
import { findTextLayoutErrors } from './textLayout';
import { createTranslator } from './translator';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

// Runs in the page. A spinner's animation never finishes.
async function waitForRendering() {
  const finiteAnimations = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations < Infinity);

  await Promise.allSettled([document.fonts.ready, ...finiteAnimations.map((animation) => animation.finished)]);
}

export const test = baseTest.extend({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{}, { option: true }],

  /** i18next's `t` in the configuration's language. */
  async t({ locale }, use) {
    await use(await createTranslator(locale));
  },

  /** Gives the preview the configuration's font scale and safe area. A browser gives the site neither. */
  async createDevice({ createDevice, fontScale, safeAreaInsets }, use) {
    await use(async (contextOptions) => {
      const page = await createDevice(contextOptions);

      if (contextOptions.baseURL === process.env.E2E_PREVIEW_URL) {
        const cdpSession = await page.context().newCDPSession(page);

        await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
        await page.addInitScript((value) => sessionStorage.setItem('previewFontScale', value), fontScale);
      }

      return page;
    });
  },

  /** `signIn(page, email)` signs in through Welcome. Without `email` it creates a trial account, which opens on Home. */
  async signIn({ t }, use) {
    await use(async (page, email) => {
      const codeField = page.getByRole('textbox', { name: t('account:welcome.code') });

      await page
        .getByRole('textbox', { name: t('account:welcome.email') })
        .fill(email ?? (await createTrialAccount(page)));
      await page.getByRole('button', { name: t('account:welcome.sendCode') }).click();
      await codeField.fill(SIGN_IN_CODE);
      await expect(codeField).toBeHidden();
    });
  },

  /**
   * `captureState(page, name, { truncatedTexts })` writes screenshots/<configuration>/<name>.png, then checks the text
   * layout and runs axe. A failed check fails the test at its end. `truncatedTexts` lists texts that may be clipped.
   */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async captureState({}, use, { project }) {
    await use(async (page, name, { truncatedTexts = [] } = {}) => {
      await page.evaluate(waitForRendering);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });

      const allowedErrors = truncatedTexts.map((text) => `clipped: ${text}`);
      const layoutErrors = (await page.evaluate(findTextLayoutErrors)).filter(
        (error) => !allowedErrors.includes(error),
      );

      expect.soft(layoutErrors, `text layout of ${name}`).toEqual([]);
      expect.soft(await findAxeViolations(page), `axe violations of ${name}`).toEqual([]);
    });
  },
});

export { expect };
