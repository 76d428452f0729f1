import { expectNoAxeViolations } from './support/accessibility';
import { signIn } from './support/account';
import { getBeeps, getOnsetIntervalsMs, waitForBeeps } from './support/audioRecorder';
import { expect, test } from './support/fixtures';
import { callAdapter } from './support/previewFakes';
import { openInPersonSession } from './support/sessionScreen';
import { relaunchWithPresets } from './support/storedPresets';
import { tapButtons } from './support/taps';

/** Waits for two changes of the session time, which takes at least one second. */
async function waitForFullSecond({ sessionTime }) {
  await expect(sessionTime).not.toHaveText(await sessionTime.innerText());
  await expect(sessionTime).not.toHaveText(await sessionTime.innerText());
}

test('plays and counts a set after a cold start with the API unreachable', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page);
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await page.context().setOffline(true);

  const session = await openInPersonSession(page);

  await test.step('acceptance check 1: Start at speed 8 plays panned beeps and runs both timers', async () => {
    await expect(page.getByRole('slider', { name: 'Speed' })).toHaveAttribute('aria-valuenow', '8');
    await session.startButton.click();

    const beeps = (await waitForBeeps(page, 4)).slice(0, 4);

    expect(beeps).toMatchObject(
      ['left', 'right', 'left', 'right'].map((side) => ({ side, frequencyHz: 440, peak: 0.3 })),
    );
    expect(getOnsetIntervalsMs(beeps)).toEqual([675, 675, 675]);
    await expect(session.setTime).not.toHaveText(await session.setTime.innerText());
    await expect(session.sessionTime).not.toHaveText(await session.sessionTime.innerText());
  });

  await test.step('acceptance check 2: Stop counts the set and freezes the set time', async () => {
    await session.stopButton.click();
    await expect(session.setCount).toHaveText('1');

    const setTime = await session.setTime.innerText();

    await expect(session.startButton).toBeEnabled();

    const beeps = await getBeeps(page);

    await waitForFullSecond(session);
    await expect(session.setTime).toHaveText(setTime);
    expect(await getBeeps(page)).toEqual(beeps);
  });

  await expectNoAxeViolations(page);
});

test('acceptance check 3: Auto Set plays two sets of 24 passes, 3 s apart, and stops', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page);

  const session = await openInPersonSession(page);

  await session.setSpeed(15);
  await session.enableAutoSet(2);
  await session.startButton.click();
  await waitForBeeps(page, 96, { timeout: 60000 });
  await expect(session.startButton).toBeEnabled();

  const beeps = await getBeeps(page);
  const setIntervalsMs = Array(47).fill(150);

  await expect(session.setCount).toHaveText('2');
  await expect(session.message).toHaveText('Auto Set finished.');
  expect(beeps.map((beep) => beep.side)).toEqual(Array(48).fill(['left', 'right']).flat());
  // The first set ends half a pass after its last beep.
  expect(getOnsetIntervalsMs(beeps)).toEqual([...setIntervalsMs, 3150, ...setIntervalsMs]);
});

test('the first beep takes 2 taps from Home, or 4 with a preset', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page);
  await tapButtons(page, [/^In person/, 'Start']);
  expect((await waitForBeeps(page, 1))[0]).toMatchObject({ frequencyHz: 440, peak: 0.3 });

  await relaunchWithPresets(page);
  await tapButtons(page, [/^In person/, 'Preset', /^Fox/, 'Start']);
  expect((await waitForBeeps(page, 1))[0]).toMatchObject({ frequencyHz: 220, peak: 0.45 });
});

test('Stop acts when it is pressed, and a release after the Start lock starts nothing', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page);

  const session = await openInPersonSession(page);

  await session.startButton.click();
  await page.mouse.down();
  await expect(session.setCount).toHaveText('1');
  await expect(session.startButton).toBeEnabled();
  await page.mouse.up();
  await expect(session.message).toHaveText('Stopped.');

  await session.startButton.press('Enter');
  await page.keyboard.down('Enter');
  await expect(session.setCount).toHaveText('2');
  await expect(session.startButton).toBeEnabled();
  // A key that is still held repeats.
  await page.keyboard.down('Enter');
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  await expect(session.message).toHaveText('Stopped.');
  await expect(session.setCount).toHaveText('2');
});

test('Stop is fully visible, and a new status and message move no control, in every layout', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page);

  const session = await openInPersonSession(page);
  const speedSlider = page.getByRole('slider', { name: 'Speed' });

  await session.startButton.click();

  for (const [width, height] of [
    [320, 568],
    [568, 320],
    [820, 1180],
  ]) {
    await page.setViewportSize({ width, height });
    // Hovering waits until the button is stable and not covered.
    await session.stopButton.hover();

    const bounds = await session.stopButton.boundingBox();
    const sliderBounds = await speedSlider.boundingBox();

    await callAdapter(page, 'audioRoute', 'setRoute', { outputType: 'speaker' });
    await expect(session.resumeButton).toBeInViewport({ ratio: 1 });
    await expect(session.stopButton).toBeInViewport({ ratio: 1 });
    expect(await session.stopButton.boundingBox()).toEqual(bounds);
    expect(await speedSlider.boundingBox()).toEqual(sliderBounds);
    expect(bounds.height).toBeGreaterThanOrEqual(88);
    await callAdapter(page, 'audioRoute', 'setRoute', { outputType: 'wired' });
    await session.resumeButton.click();
  }
});
