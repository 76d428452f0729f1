import { getBeeps, waitForBeeps } from '../support/audioRecorder';
import { expectSilenceAfterRoundTrips, getAudioTimeMs } from './support/audioAssertions';
import { expect, test } from './support/fixtures';
import { getSocketMessages } from './support/socketRecorder';
import { connectDevices, startSet } from './support/steps';

const DELAYS_MS = [300, 150, 450, 225, 375, 450, 150];
const SET_SIDES = Array.from({ length: 24 }, () => ['left', 'right']).flat();

function getOnsetIntervalsMs(beeps) {
  return beeps.slice(1).map((beep, index) => Math.round(beep.onsetMs - beeps[index].onsetMs));
}

test('plays 48 alternating beeps a set with 300 ± 150 ms of delay and speed changes', async ({ openDevices }) => {
  // At this interval heartbeats extend the deadline during each handover and each last pass.
  const devices = await openDevices({ therapistTimeouts: { heartbeatIntervalMs: 50 } });
  const { panel, client, clientNetwork } = devices;
  let chunkIndex = 0;

  await connectDevices(devices);
  clientNetwork.setDelay(() => DELAYS_MS[chunkIndex++ % DELAYS_MS.length]);
  await panel.enableAutoSet(2);

  await startSet(devices);
  await panel.setSpeed(14);
  await waitForBeeps(client, 49, { timeout: 30000 });
  await panel.setSpeed(15);

  await expect(panel.message).toHaveText('Auto Set finished.', { timeout: 30000 });
  await expectSilenceAfterRoundTrips(devices, await getAudioTimeMs(client));
  await expect(panel.setCount).toHaveText('2');
  expect(getSocketMessages(client, 'sent', 'heartbeat').at(-1).setCount).toBe(2);

  const beeps = await getBeeps(client);

  expect(beeps.map(({ side }) => side)).toEqual([...SET_SIDES, ...SET_SIDES]);
  expect([...new Set(getOnsetIntervalsMs(beeps.slice(0, 48)))]).toEqual([150, 225]);
  expect(getOnsetIntervalsMs(beeps.slice(47, 49))).toEqual([3225]);
  expect([...new Set(getOnsetIntervalsMs(beeps.slice(48)))]).toEqual([225, 150]);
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
