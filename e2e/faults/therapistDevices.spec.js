import { signInAs } from '../support/account';
import { getAudioTimeMs } from '../support/audioRecorder';
import { getSessionScreen } from '../support/sessionScreen';
import { expectSilenceAfterRoundTrips } from './support/audioAssertions';
import { expect, HEARTBEAT_INTERVAL_MS, test } from './support/fixtures';
import { recordSocketMessages } from './support/socketRecorder';
import { getButton, getHeading, resumeSet, setVisibilityState, startSet } from './support/steps';

test("pauses until Resume when the therapist's app goes to the background", async ({ startPlayingSession }) => {
  const devices = await startPlayingSession();
  const { therapist, panel, client } = devices;

  await setVisibilityState(therapist, 'hidden');
  await expect(getHeading(client, 'Paused')).toBeVisible();

  const pausedAtMs = await getAudioTimeMs(client);

  await setVisibilityState(therapist, 'visible');

  await expectSilenceAfterRoundTrips(devices, pausedAtMs);
  await expect(panel.message).toHaveText('Paused because you left the app.');

  await resumeSet(devices);
  await expect(panel.setCount).toHaveText('0');
});

test("returns stopped, with the set count, after the therapist's app is relaunched", async ({
  startPlayingSession,
}) => {
  const devices = await startPlayingSession();
  const { therapist, panel, client } = devices;

  await therapist.reload();
  await expect(getHeading(client, 'Reconnecting…')).toBeVisible();

  const pausedAtMs = await getAudioTimeMs(client);

  await getButton(therapist, 'Return to session').click();

  await expect(panel.message).toHaveText('Stopped.');
  await expectSilenceAfterRoundTrips(devices, pausedAtMs);
  await expect(panel.setCount).toHaveText('1');
});

test('stops the set when a second device takes over, and tells the first', async ({ openApp, startPlayingSession }) => {
  const { therapist: firstDevice, email, client } = await startPlayingSession();
  const therapist = await openApp({ timeouts: { heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS } });
  const panel = getSessionScreen(therapist);

  recordSocketMessages(therapist);
  await signInAs(therapist, email);
  await getButton(therapist, 'Return to session').click();

  await expect(panel.message).toHaveText('Stopped.');
  await expectSilenceAfterRoundTrips({ therapist, client }, await getAudioTimeMs(client));
  await expect(panel.setCount).toHaveText('1');

  await startSet({ panel, client });
  await expect(panel.message).toHaveText('Set 2 · playing for your client');
  await expect(getHeading(firstDevice, 'Continued on another device')).toBeVisible();
});
