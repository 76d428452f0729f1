import { getAudioTimeMs, getBeeps, getOnsetIntervalsMs } from '../support/audioRecorder';
import { expectSilenceAfterRoundTrips } from './support/audioAssertions';
import { expect, test } from './support/fixtures';
import { getSocketMessages } from './support/socketRecorder';
import { connectDevices, startSet } from './support/steps';

const DELAYS_MS = [300, 150, 450, 225, 375, 450, 150];
const SPEED_CHANGE_INTERVAL_MS = 1300;
const SET_SIDES = Array.from({ length: 24 }, () => ['left', 'right']).flat();

/** Alternates between speeds 15 and 14. It runs in the page, so that a slow test runner cannot miss a set. */
function alternateSpeed(therapist) {
  return therapist.getByRole('slider', { name: 'Speed' }).evaluate((slider, intervalMs) => {
    setInterval(() => {
      const key = slider.ariaValueNow === '15' ? 'ArrowDown' : 'ArrowUp';

      slider.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
    }, intervalMs);
  }, SPEED_CHANGE_INTERVAL_MS);
}

test('plays 48 alternating beeps a set with 300 ± 150 ms of delay and speed changes', async ({ openDevices }) => {
  // At this interval heartbeats extend the deadline during each handover and each last pass.
  const devices = await openDevices({ therapistTimeouts: { heartbeatIntervalMs: 100 } });
  const { therapist, panel, client, clientNetwork } = devices;
  let chunkIndex = 0;

  await connectDevices(devices);
  clientNetwork.setDelay(() => DELAYS_MS[chunkIndex++ % DELAYS_MS.length]);
  await panel.enableAutoSet(2);

  await alternateSpeed(therapist);
  await startSet(devices);

  await expect(panel.message).toHaveText('Auto Set finished.', { timeout: 50000 });
  await expectSilenceAfterRoundTrips(devices, await getAudioTimeMs(client));
  await expect(panel.setCount).toHaveText('2');
  expect(getSocketMessages(client, 'sent', 'heartbeat').at(-1).setCount).toBe(2);

  const beeps = await getBeeps(client);
  const intervalsMs = getOnsetIntervalsMs(beeps);

  expect(beeps.map(({ side }) => side)).toEqual([...SET_SIDES, ...SET_SIDES]);
  expect(new Set(intervalsMs.slice(0, 47))).toEqual(new Set([150, 225]));
  expect([3150, 3225]).toContain(intervalsMs[47]);
  expect(new Set(intervalsMs.slice(48))).toEqual(new Set([150, 225]));
});

test("starts and stops when the two devices' clocks are an hour apart", async ({ openDevices }) => {
  const devices = await openDevices();
  const { therapist, panel, client } = devices;

  await therapist.evaluate((offsetMs) => {
    for (const clock of [Date, performance]) {
      const getTimeMs = clock.now.bind(clock);

      clock.now = () => getTimeMs() + offsetMs;
    }
  }, 3600000);
  await connectDevices(devices);

  await startSet(devices);
  await expect(panel.setTime).toHaveText(/^0?0:0[1-9]$/);
  await panel.stopButton.click();

  await expect(panel.startButton).toBeVisible();
  await expectSilenceAfterRoundTrips(devices, await getAudioTimeMs(client));
  await expect(panel.setCount).toHaveText('1');
  await expect(panel.sessionTime).toHaveText(/^0?0:\d\d$/);
});
