import { getBeeps } from '../support/audioRecorder';
import { submitJoinCredentials } from '../support/onlineSession';
import { expectNewBeeps, expectSilenceAfterRoundTrips } from './support/audioAssertions';
import { expect, test } from './support/fixtures';
import { getButton, resumeSet } from './support/steps';

test('waits for Resume after the client reloads mid-set', async ({ startPlayingSession }) => {
  const devices = await startPlayingSession();
  const { panel, client, credentials } = devices;

  await client.reload();
  await expect(panel.status).toHaveText('Disconnected');
  await submitJoinCredentials(client, credentials);

  await expect(panel.message).toContainText('Paused: your client left or rejoined.');
  await expectSilenceAfterRoundTrips(devices, 0);

  await resumeSet(devices);
  await expect(panel.setCount).toHaveText('0');
});

test('admits a second client only after the first has left, and plays nothing to it', async ({
  openSite,
  startPlayingSession,
}) => {
  const { therapist, panel, client, credentials } = await startPlayingSession();
  const secondClient = await openSite({ path: '/join' });

  await submitJoinCredentials(secondClient, credentials);

  await expect(secondClient.getByText('Session already in use.')).toBeVisible();
  await expectNewBeeps(client);
  expect(await getBeeps(secondClient)).toEqual([]);
  await expect(panel.status).toHaveText('Connected');
  await expect(panel.message).toHaveText('Set 1 · playing for your client');

  await getButton(client, 'Leave').click();
  await getButton(client, 'Leave session').click();
  await expect(panel.status).toHaveText('Waiting for client');
  await submitJoinCredentials(secondClient, credentials);

  await expect(panel.status).toHaveText('Connected');
  await expectSilenceAfterRoundTrips({ therapist, client: secondClient }, 0);
  await expect(panel.message).toContainText('Paused: your client left or rejoined.');
});
