import { expect } from '@playwright/test';

import { createOnlineSession, joinAsClient } from '../../support/onlineSession';
import { expectNewBeeps } from './audioAssertions';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Opens an online session at speed 15, joins it, and returns its credentials. */
export async function connectDevices({ therapist, panel, client }) {
  const credentials = await createOnlineSession(therapist);

  await Promise.all([joinAsClient(client, credentials), panel.setSpeed(15)]);
  await expect(panel.status).toHaveText('Connected');

  return credentials;
}

export async function startSet({ panel, client }) {
  await panel.startButton.click();
  await expectNewBeeps(client);
}

export async function resumeSet({ panel, client }) {
  await panel.resumeButton.click();
  await expectNewBeeps(client);
}

/** A headless page is always visible, so this changes what the Page Visibility API reports. */
export function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { configurable: true, value });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
