import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { expectNoAxeViolations } from './support/accessibility';
import { signIn } from './support/account';
import { getBeeps, waitForBeeps } from './support/audioRecorder';
import { expect, test } from './support/fixtures';
import { createOnlineSession, joinAsClient, joinByLink } from './support/onlineSession';
import { getSessionScreen } from './support/sessionScreen';
import { getStimulusPositions, startStimulusRecording } from './support/stimulusRecorder';

const PRESET_LABEL = 'Zephyrine';
const TEXT_COLORS = { light: 'rgb(22, 38, 42)', dark: 'rgb(232, 240, 240)' };

function getTimeOriginMs(page) {
  return page.evaluate(() => performance.timeOrigin);
}

/** Clicks `locator` and returns the epoch time at which the page received the click. */
async function clickAndGetTimeMs(locator) {
  await locator.evaluate((element) =>
    element.addEventListener('click', (event) => (window.clickTimeMs = performance.timeOrigin + event.timeStamp)),
  );
  await locator.click();

  return locator.page().evaluate(() => window.clickTimeMs);
}

/** Returns a live list with the text of every HTTP request and socket frame of `page`. */
function recordTraffic(page) {
  const messages = [];

  page.on('request', (request) =>
    messages.push([request.url(), JSON.stringify(request.headers()), request.postData()].join()),
  );
  page.on('websocket', (socket) => {
    messages.push(socket.url());
    socket.on('framesent', ({ payload }) => messages.push(String(payload)));
    socket.on('framereceived', ({ payload }) => messages.push(String(payload)));
  });

  return messages;
}

test('a therapist controls the light and sound of a client who joined with credentials', async ({ openApp }) => {
  const therapistPage = await openApp();
  const clientPage = await openApp();
  const panel = getSessionScreen(therapistPage);

  await signIn(therapistPage);
  await clientPage.getByRole('button', { name: 'I’m a client' }).click();

  const joinDetails = await createOnlineSession(therapistPage);

  await test.step('acceptance check 7: the Viewer opens and the panel shows Connected', async () => {
    await expect(panel.startButton).toBeDisabled();
    await joinAsClient(clientPage, joinDetails);
    await expect(clientPage.getByTestId('stimulus')).toBeVisible();
    await expect(panel.status).toHaveText('Connected');
  });

  await test.step('acceptance check 8: within 1 s of Start the light moves and 220 Hz beeps play', async () => {
    await startStimulusRecording(clientPage);
    await therapistPage.getByRole('radio', { name: 'Low' }).click();

    const startPageTimeMs = (await clickAndGetTimeMs(panel.startButton)) - (await getTimeOriginMs(clientPage));
    const beeps = (await waitForBeeps(clientPage, 4)).slice(0, 4);
    const positions = await getStimulusPositions(clientPage);
    const firstMovedPosition = positions.find(({ relativeX }) => Math.abs(relativeX - 0.5) > 0.05);

    expect(beeps).toMatchObject(['left', 'right', 'left', 'right'].map((side) => ({ side, frequencyHz: 220 })));
    expect(beeps[0].pageTimeMs - startPageTimeMs).toBeLessThan(1000);
    expect(firstMovedPosition.pageTimeMs - startPageTimeMs).toBeLessThan(1000);
    expect(Math.min(...positions.map(({ relativeX }) => relativeX))).toBeLessThan(0.25);
    expect(Math.max(...positions.map(({ relativeX }) => relativeX))).toBeGreaterThan(0.75);
    expect(await getBeeps(therapistPage)).toEqual([]);
    await expect(panel.message).toHaveText('Set 1 · playing for your client');
    await expectNoAxeViolations(therapistPage);
  });

  await test.step('End session ends it for the client', async () => {
    await panel.endSession();
    await expect(clientPage.getByText('Session ended by therapist.')).toBeVisible();
    await expect(therapistPage.getByRole('heading', { name: 'Start a session' })).toBeVisible();
  });
});

test('the QR code in a screenshot of either theme is the join link', async ({ openApp }) => {
  const page = await openApp({ deviceScaleFactor: 2 });

  await signIn(page);

  const { joinUrl } = await createOnlineSession(page);

  expect(joinUrl).toMatch(/\/join#[A-Z0-9]{8}$/);
  await expectNoAxeViolations(page);

  for (const [colorScheme, textColor] of Object.entries(TEXT_COLORS)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByTestId('join-username')).toHaveCSS('color', textColor);

    const { data, height, width } = PNG.sync.read(await page.screenshot());

    expect(jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data, colorScheme).toBe(joinUrl);
  }
});

test('no request or socket frame contains the label of the preset in use', async ({ openApp, openSite }) => {
  const page = await openApp();
  const therapistTraffic = recordTraffic(page);
  const panel = getSessionScreen(page);

  await signIn(page);

  const { joinUrl } = await createOnlineSession(page);
  const clientPage = await openSite({ path: joinUrl });
  const clientTraffic = recordTraffic(clientPage);

  await joinByLink(clientPage);
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('button', { name: 'Save as preset' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill(PRESET_LABEL);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Presets' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Low' }).click();
  await page.getByRole('button', { name: 'Preset', exact: true }).click();
  await page.getByRole('button', { name: PRESET_LABEL }).click();
  await panel.startButton.click();

  const beeps = await waitForBeeps(clientPage, 1);

  await panel.endSession();
  await expect(clientPage.getByText('Session ended by therapist.')).toBeVisible();

  const traffic = [...therapistTraffic, ...clientTraffic].join('\n');

  expect(beeps[0].frequencyHz).toBe(880);
  expect(traffic).toContain('/sessions/join');
  expect(traffic).toContain('"tone":"high"');
  expect(traffic).not.toContain(PRESET_LABEL);
});
