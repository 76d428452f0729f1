import { getAudioTimeMs, getBeeps } from '../support/audioRecorder';
import { expectSilenceAfterRoundTrips } from './support/audioAssertions';
import { expect, test } from './support/fixtures';
import { getSocketMessages } from './support/socketRecorder';
import { getButton, getHeading, resumeSet, setVisibilityState } from './support/steps';

/** Presses the client's Pause, and returns the audio time from which the viewer must be silent. */
async function pauseAsClient(client) {
  await getButton(client, 'Pause').click();
  await expect(getHeading(client, 'Paused')).toBeVisible();

  return getAudioTimeMs(client);
}

test('does not resume automatically after the client paused while offline', async ({ startPlayingSession }) => {
  const devices = await startPlayingSession();
  const { panel, client, clientNetwork } = devices;

  clientNetwork.disconnect();
  await expect(getHeading(client, 'Reconnecting…')).toBeVisible();
  await expect(panel.status).toHaveText('Disconnected');

  const pausedAtMs = await pauseAsClient(client);

  clientNetwork.restore();

  await expect(panel.message).toContainText('Paused by your client.');
  await expectSilenceAfterRoundTrips(devices, pausedAtMs);
  await expect(panel.setCount).toHaveText('0');
});

test('stays paused when a settings change arrives after the client paused', async ({ startPlayingSession }) => {
  const devices = await startPlayingSession();
  const { therapist, panel, client, clientNetwork } = devices;

  clientNetwork.stall();
  await therapist.getByRole('radio', { name: 'Low' }).click();
  await expect.poll(() => getSocketMessages(therapist, 'sent', 'heartbeat').at(-1).settings.tone).toBe('low');

  const pausedAtMs = await pauseAsClient(client);

  clientNetwork.restore();

  await expect(panel.message).toContainText('Paused by your client.');
  await expectSilenceAfterRoundTrips(devices, pausedAtMs);

  await resumeSet(devices);
  expect((await getBeeps(client)).at(-1).frequencyHz).toBe(220);
});

test('offers Resume only after a hidden viewer is visible again', async ({ startPlayingSession }) => {
  const devices = await startPlayingSession();
  const { panel, client } = devices;

  await setVisibilityState(client, 'hidden');
  await expect(panel.message).toContainText('Paused: your client left the Evenside screen.');
  await expect(panel.resumeButton).toBeHidden();

  const pausedAtMs = await getAudioTimeMs(client);

  await setVisibilityState(client, 'visible');

  await expectSilenceAfterRoundTrips(devices, pausedAtMs);
  await resumeSet(devices);
});
