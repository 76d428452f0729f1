import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config.mjs';

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } };
const LANDSCAPE_PHONE = { viewport: { width: 844, height: 390 }, safeAreaInsets: { left: 47, right: 47, bottom: 21 } };
const TABLET = { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } };

export default defineConfig(baseConfig, {
  testMatch: '*.screens.js',
  globalSetup: '../support/globalSetup.js',
  timeout: 240000,
  // Reduced motion keeps a sliding thumb from being captured on its way.
  use: { actionTimeout: 20000, contextOptions: { reducedMotion: 'reduce' }, deviceScaleFactor: 2 },
  // Each locale is the code of one of the app's languages.
  projects: [
    { name: 'en-light', use: { ...PHONE, locale: 'en' } },
    { name: 'en-dark', use: { ...PHONE, locale: 'en', colorScheme: 'dark' } },
    { name: 'de-small', use: { ...SMALL_PHONE, locale: 'de', fontScale: 1.4 } },
    { name: 'ar-dark', use: { ...PHONE, locale: 'ar', colorScheme: 'dark' } },
    { name: 'ja-landscape', use: { ...LANDSCAPE_PHONE, locale: 'ja' } },
    { name: 'ru-tablet', use: { ...TABLET, locale: 'ru' } },
  ],
});
