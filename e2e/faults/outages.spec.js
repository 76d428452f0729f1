import { setTimeout as delay } from 'node:timers/promises';

import { getAudioTimeMs, getBeeps } from '../support/audioRecorder';
import { getStimulusPositions, startStimulusRecording } from '../support/stimulusRecorder';
import { expectNewBeeps, expectSilenceAfterRoundTrips, expectSilenceSince } from './support/audioAssertions';
import { expect, test } from './support/fixtures';
import { connectDevices, getButton, getHeading, resumeSet, startSet } from './support/steps';

/** Returns the distance that the stimulus has covered while recorded, as a fraction of the viewport's width. */
async function getStimulusRange(client) {
  const positions = (await getStimulusPositions(client)).map(({ relativeX }) => relativeX);

  return Math.max(...positions) - Math.min(...positions);
}

test("acceptance check 10: stops and resumes when the therapist's network drops for 20 s", async ({
  startPlayingSession,
}) => {
  const { panel, therapistNetwork, client } = await startPlayingSession({
    therapistTimeouts: { heartbeatIntervalMs: 5000 },
  });

  therapistNetwork.stall();

  const outageEnd = delay(20000);
  const outageStartMs = await getAudioTimeMs(client);

  await expect(panel.status).toHaveText('Weak connection');
  await expect(getHeading(client, 'Reconnecting…')).toBeVisible();
  await expect(panel.status).toHaveText('Reconnecting…');
  await expect(panel.message).toContainText('may play for a few more seconds');

  const frozenSetTime = await panel.setTime.innerText();

  await outageEnd;
  await startStimulusRecording(client);
  await expectSilenceSince(client, outageStartMs + 15000);
  expect((await getBeeps(client)).at(-1).onsetMs).toBeGreaterThan(outageStartMs + 5000);
  expect(await getStimulusRange(client)).toBe(0);
  await expect(panel.setTime).toHaveText(frozenSetTime);

  therapistNetwork.restore();

  await expectNewBeeps(client);
  await expect.poll(() => getStimulusRange(client)).toBeGreaterThan(0.5);
  await expect(getHeading(client, 'Reconnecting…')).toBeHidden();
  await expect(panel.status).toHaveText('Connected');
  await expect(panel.message).toHaveText('Set 1 · playing for your client');
});

test("stops and resumes when the client's network drops silently", async ({ startPlayingSession }) => {
  const timeouts = { heartbeatTimeoutMs: 4000 };
  const { panel, client, clientNetwork } = await startPlayingSession({
    therapistTimeouts: timeouts,
    clientTimeouts: timeouts,
  });

  clientNetwork.stall();

  const outageStartMs = await getAudioTimeMs(client);

  await expect(getHeading(client, 'Reconnecting…')).toBeVisible();
  await expect(panel.status).toHaveText('Disconnected');
  await expect(panel.message).toContainText('Connection lost.');
  await expectSilenceSince(client, outageStartMs + 4000);

  clientNetwork.restore();

  await expectNewBeeps(client);
  await expect(panel.message).toHaveText('Set 1 · playing for your client');
});

test('resumes the longest Auto Set run after the server is killed and restarted', async ({
  openDevices,
  startServer,
}) => {
  const server = await startServer();
  const devices = await openDevices({ apiUrl: server.url });
  const { panel, client } = devices;

  await connectDevices(devices);
  await panel.enableAutoSet(60);
  await startSet(devices);

  await server.kill();

  await expect(getHeading(client, 'Reconnecting…')).toBeVisible();
  await expectSilenceSince(client, await getAudioTimeMs(client));
  await expect(panel.status).toHaveText('Reconnecting…');

  await server.start();

  await expectNewBeeps(client);
  await expect(panel.message).toHaveText('Set 1 of 60 · playing for your client');
});

test('waits for Resume after an outage longer than maxAutoResumeOutageMs', async ({ startPlayingSession }) => {
  const devices = await startPlayingSession({ therapistTimeouts: { maxAutoResumeOutageMs: 1000 } });
  const { panel, client, clientNetwork } = devices;

  clientNetwork.disconnect();
  await expect(getHeading(client, 'Reconnecting…')).toBeVisible();

  const pausedAtMs = await getAudioTimeMs(client);

  await expect(panel.message).toContainText('Paused after a long outage.');
  clientNetwork.restore();

  await expect(panel.status).toHaveText('Connected');
  await expectSilenceAfterRoundTrips(devices, pausedAtMs);
  await expect(panel.message).toContainText('Paused after a long outage.');
  await expect(getHeading(client, 'Paused')).toBeVisible();

  await resumeSet(devices);
  await expect(panel.setCount).toHaveText('0');
});

test('offers Try again on both devices after retryLimitMs, and stays paused', async ({ startPlayingSession }) => {
  const devices = await startPlayingSession({
    therapistTimeouts: { retryLimitMs: 5000, maxAutoResumeOutageMs: 2500 },
    clientTimeouts: { retryLimitMs: 5000 },
  });
  const { therapist, panel, therapistNetwork, client, clientNetwork } = devices;

  therapistNetwork.disconnect();
  clientNetwork.disconnect();

  await expect(getHeading(client, 'The connection was lost')).toBeVisible();
  await expect(panel.status).toHaveText('No connection');

  const exhaustedAtMs = await getAudioTimeMs(client);

  therapistNetwork.restore();
  clientNetwork.restore();
  await getButton(therapist, 'Try again').click();
  await expect(panel.status).toHaveText('Disconnected');
  await getButton(client, 'Try again').click();

  await expect(panel.status).toHaveText('Connected');
  await expectSilenceAfterRoundTrips(devices, exhaustedAtMs);
  await expect(panel.message).toContainText('Paused after a long outage.');
});
