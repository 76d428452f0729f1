import { getAudioTimeMs, getBeeps } from '../support/audioRecorder';
import { expectNewBeeps, expectSilenceAfterRoundTrips, expectSilenceUntilAudioCloses } from './support/audioAssertions';
import { expect, test } from './support/fixtures';
import { getSocketMessages, sendSocketMessage, waitForRoundTrip } from './support/socketRecorder';
import { connectDevices, getButton, getHeading, startSet } from './support/steps';

test('plays no beep on reconnect after a Stop that an outage discarded', async ({ startPlayingSession }) => {
  const devices = await startPlayingSession();
  const { panel, therapistNetwork, client } = devices;

  therapistNetwork.stall();
  await panel.stopButton.click();

  await expect(panel.message).toHaveText(
    'Stop is not confirmed. Tell your client to look away and remove their headphones.',
  );
  await expect(panel.stopButton).toBeEnabled();

  therapistNetwork.disconnect();
  await expect(getHeading(client, 'Reconnecting…')).toBeVisible();

  const pausedAtMs = await getAudioTimeMs(client);

  therapistNetwork.restore();

  await expect(panel.message).toHaveText('Stopped.');
  await expectSilenceAfterRoundTrips(devices, pausedAtMs);
  await expect(panel.setCount).toHaveText('1');
  await expect(getHeading(client, 'Reconnecting…')).toBeHidden();
});

test('ends the session for the client once the network returns after End', async ({ startPlayingSession }) => {
  const { therapist, panel, therapistNetwork, client } = await startPlayingSession();
  const dialog = therapist.getByRole('dialog', { name: 'End this session?' });

  therapistNetwork.disconnect();
  await expect(getHeading(client, 'Reconnecting…')).toBeVisible();
  await expect(panel.status).toHaveText('Reconnecting…');

  const pausedAtMs = await getAudioTimeMs(client);
  const failedEndRequest = therapist.waitForEvent('requestfailed', (request) => request.method() === 'DELETE');

  await getButton(therapist, 'End session').click();
  await expect(dialog).toContainText('Stop is not confirmed.');
  await getButton(dialog, 'End session').click();
  await expect(getHeading(therapist, 'Start a session')).toBeVisible();
  await failedEndRequest;

  therapistNetwork.restore();

  await expect(getHeading(client, 'Session ended by therapist.')).toBeVisible();
  await expectSilenceUntilAudioCloses(client, pausedAtMs);
  await expect(getButton(therapist, 'Return to session')).toBeHidden();
});

test('refuses a Start that a stalled connection delivers late', async ({ openDevices }) => {
  const devices = await openDevices({ therapistTimeouts: { confirmationTimeoutMs: 3000 } });
  const { panel, therapistNetwork, client } = devices;

  await connectDevices(devices);

  therapistNetwork.stall();
  await panel.startButton.click();
  // It appears after `confirmationTimeoutMs`, so the Start is then 1 s older than the viewer accepts.
  await expect(panel.message).toContainText('has not confirmed Start.');
  await expect(panel.stopButton).toBeEnabled();
  therapistNetwork.restore();

  await expect(panel.message).toHaveText('Your client’s device did not start. Try again.');
  await expectSilenceAfterRoundTrips(devices, 0);
  expect(getSocketMessages(client, 'received', 'control').at(-1).type).toBe('start');
  await expect(panel.setCount).toHaveText('0');

  await startSet(devices);
});

test('drops a control message that the client sends', async ({ startPlayingSession }) => {
  const { therapist, panel, client } = await startPlayingSession();
  const controlMessages = getSocketMessages(client, 'received', 'control');
  const startMessage = controlMessages.findLast(({ type }) => type === 'start');

  await sendSocketMessage(client, 'control', {
    ...startMessage,
    type: 'settings',
    settings: { ...startMessage.settings, tone: 'high', volume: 20 },
  });
  await sendSocketMessage(client, 'control', { ...startMessage, type: 'end', runIntent: 'stopped' });
  await waitForRoundTrip(therapist);

  await expectNewBeeps(client);
  expect((await getBeeps(client)).at(-1)).toMatchObject({ frequencyHz: 440, peak: 0.3 });
  expect(getSocketMessages(client, 'sent', 'control')).toHaveLength(2);
  expect(getSocketMessages(client, 'received', 'control')).toEqual(controlMessages);
  expect(getSocketMessages(therapist, 'received', 'control')).toEqual([]);
  await expect(panel.status).toHaveText('Connected');
  await expect(panel.message).toHaveText('Set 1 · playing for your client');
});
