import { gzipSync } from 'node:zlib';

import { expectNoAxeViolations } from './support/accessibility';
import { signIn } from './support/account';
import { getBeeps, waitForAudioClock, waitForBeeps } from './support/audioRecorder';
import { expect, test } from './support/fixtures';
import { createOnlineSession } from './support/onlineSession';
import { getSessionScreen } from './support/sessionScreen';
import { getStimulusPositions, startStimulusRecording } from './support/stimulusRecorder';
import { tapButtons } from './support/taps';

const LAPTOP_VIEWPORT = { width: 1280, height: 720 };

/** Returns a live list with the URL of every later request and WebSocket of `page`. */
function recordUrls(page) {
  const urls = [];

  page.on('request', (request) => urls.push(new URL(request.url())));
  page.on('websocket', (socket) => urls.push(new URL(socket.url())));

  return urls;
}

// The audio recorder's worklet has a blob URL, which has no host.
const getHosts = (urls) => new Set(urls.map(({ host }) => host).filter(Boolean));

async function expectSilence(page) {
  await waitForAudioClock(page, 200);

  const beepCount = (await getBeeps(page)).length;

  await waitForAudioClock(page, 1400);
  expect(await getBeeps(page)).toHaveLength(beepCount);
}

async function openFreeTool(openSite, contextOptions) {
  const page = await openSite({ viewport: LAPTOP_VIEWPORT, ...contextOptions });
  const openButton = page.getByRole('button', { name: 'I’m a therapist: open the tool' });

  await expect(page.getByText(/^For trained EMDR therapists/)).toBeVisible();
  await page.waitForLoadState('networkidle');

  const urls = recordUrls(page);

  await openButton.press('Enter');
  await expect(getSessionScreen(page).startButton).toBeEnabled();

  return { page, urls };
}

test('a client joins by link, pauses with Space, and rejoins after a reload in one tap', async ({
  openApp,
  openSite,
}) => {
  const therapistPage = await openApp();
  const panel = getSessionScreen(therapistPage);

  await signIn(therapistPage);

  const { joinUrl } = await createOnlineSession(therapistPage);
  const page = await openSite({ path: `${joinUrl.toLowerCase()}\u200f.`, viewport: LAPTOP_VIEWPORT });
  const urls = recordUrls(page);

  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Look' })).toBeVisible();
  await expectNoAxeViolations(page);
  await panel.startButton.click();
  await waitForBeeps(page, 2);
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Look settings' }).click();
  await page.getByRole('radio', { name: 'Line' }).press('Space');
  await expect(panel.message).toContainText('Paused by your client');
  await expectSilence(page);

  await page.reload();
  await tapButtons(page, ['Join']);
  await expect(page.getByRole('button', { name: 'Look settings' })).toBeVisible();
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await panel.endSession();

  await expect(page.getByText('Session ended by therapist.')).toBeVisible();
  expect(getHosts(urls)).toEqual(getHosts([new URL(process.env.E2E_SITE_URL), new URL(process.env.E2E_API_URL)]));
});

test('the free tool works by keyboard alone and sends no request', async ({ openSite }) => {
  const { page, urls } = await openFreeTool(openSite);

  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowDown', 'Space']) {
    await page.keyboard.press(key);
  }

  const [leftBeep, rightBeep] = await waitForBeeps(page, 2);

  expect(leftBeep).toMatchObject({ side: 'left', peak: expect.closeTo(0.25) });
  expect(rightBeep.onsetMs - leftBeep.onsetMs).toBeCloseTo(525, 0);

  await page.getByRole('radio', { name: 'High' }).press('Space');

  await expect(getSessionScreen(page).setCount).toHaveText('1');
  await expect(page.getByRole('radio', { name: 'Mid' })).toBeChecked();
  await expectSilence(page);

  await page.keyboard.press('Space');

  await expect(page.getByRole('radio', { name: 'High' })).toBeChecked();
  expect(urls.filter(({ host }) => host)).toEqual([]);
  await expectNoAxeViolations(page);

  await test.step('End session clears the counters and settings for the next client', async () => {
    await page.getByRole('button', { name: 'End session' }).press('Enter');
    await page.getByRole('dialog').getByRole('button', { name: 'End session' }).press('Enter');
    await expect(page.getByText('End this session?')).toBeHidden();
    await page.getByRole('button', { name: 'I’m a therapist: open the tool' }).press('Enter');
    await expect(getSessionScreen(page).setCount).toHaveText('0');
    await expect(page.getByRole('radio', { name: 'Mid' })).toBeChecked();
  });
});

test('in full screen the stimulus crosses the whole width, also with Reduce Motion', async ({ openSite }) => {
  const { page } = await openFreeTool(openSite, { reducedMotion: 'reduce' });

  async function getCoveredFraction() {
    const positions = (await getStimulusPositions(page)).map(({ relativeX }) => relativeX);

    return Math.max(...positions) - Math.min(...positions);
  }

  await page.keyboard.press('f');
  await page.waitForFunction(() => document.fullscreenElement);
  await startStimulusRecording(page);
  await page.keyboard.press('Space');

  await expect.poll(getCoveredFraction).toBeGreaterThan(0.75);
  await expect(getSessionScreen(page).stopButton).toBeInViewport({ ratio: 1 });
});

test.describe('in Russian, whose text and font are the largest', () => {
  test.use({ locale: 'ru-RU' });

  test('Join renders under its Content Security Policy and loads at most 300 KB gzipped', async ({ page, request }) => {
    const urls = recordUrls(page);

    await page.goto(`${process.env.E2E_SITE_URL}/join#K7MX`);
    await expect(page.getByRole('alert')).toContainText('Ссылка неполная');
    await page.waitForLoadState('networkidle');

    const bodies = await Promise.all(urls.map(async ({ href }) => (await request.get(href)).body()));

    expect(urls.map(({ pathname }) => pathname)).toContainEqual(expect.stringContaining('ViewerScreen'));
    expect(bodies.reduce((byteCount, body) => byteCount + gzipSync(body).length, 0)).toBeLessThanOrEqual(300000);
  });
});

test('each path has its own page title and no axe violation', async ({ openSite }) => {
  const page = await openSite();
  const expectedTitles = {
    '/': /^Free bilateral stimulation tool · Evenside$/,
    '/join/': /^Join your session/,
    '/privacy': /^Privacy/,
    '/terms': /^Terms/,
    '/delete-account': /^Delete/,
    '/missing': /^Page not found/,
  };

  for (const [path, expectedTitle] of Object.entries(expectedTitles)) {
    await page.goto(path);
    await expect(page).toHaveTitle(expectedTitle);
    await expectNoAxeViolations(page);
  }
});

test("the language parameter takes precedence over the browser's language", async ({ openSite }) => {
  const page = await openSite();

  await page.goto('/privacy?language=de');

  await expect(page).toHaveTitle(/^Datenschutz/);
});

test('the build contains no therapist screen, development code or icon font', async ({ request }) => {
  const paths = new Set(['index.html', 'join.html']);
  let code = '';

  // Iterating over a Set also visits the paths that are added meanwhile.
  for (const path of paths) {
    const text = await (await request.get(`${process.env.E2E_SITE_URL}/${path}`)).text();

    code += text;
    text.match(/[\w-]+-[\w-]{8}\.js\b/g)?.forEach((fileName) => paths.add(`assets/${fileName}`));
  }

  const markers = [
    '/sessions/join',
    'site:tool.open',
    '/auth/',
    '/entitlement',
    'paywall:',
    'presets:',
    'online:invite',
    'previewAdapters',
    'active@example.com',
    '.ttf',
  ];

  expect(markers.filter((marker) => code.includes(marker))).toEqual(['/sessions/join', 'site:tool.open']);
});
