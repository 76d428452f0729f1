import { getAudioTimeMs } from '../support/audioRecorder';
import { expectNewBeeps, expectSilenceUntilAudioCloses } from './support/audioAssertions';
import { expect, test } from './support/fixtures';
import { getSocketMessages } from './support/socketRecorder';
import { getHeading } from './support/steps';

test("reconnects after the first join token's lifetime", async ({ startPlayingSession, startServer }) => {
  const server = await startServer({ JOIN_TOKEN_LIFETIME_SECONDS: 9 });
  const { panel, client, clientNetwork } = await startPlayingSession({ apiUrl: server.url });

  // A token arrives on connect and after each third of the lifetime, so the first has expired when the fourth arrives.
  await expect
    .poll(() => getSocketMessages(client, 'received', 'joinToken').length, { intervals: [100] })
    .toBeGreaterThanOrEqual(4);

  clientNetwork.disconnect();
  await expect(getHeading(client, 'Reconnecting…')).toBeVisible();
  clientNetwork.restore();

  await expectNewBeeps(client);
  await expect(panel.status).toHaveText('Connected');
  await expect(panel.message).toHaveText('Set 1 · playing for your client');
});

test("ends for both sides when the session's lifetime runs out mid-set", async ({
  startPlayingSession,
  startServer,
}) => {
  const server = await startServer({ ONLINE_SESSION_LIFETIME_SECONDS: 20 });
  const { therapist, client } = await startPlayingSession({ apiUrl: server.url });

  await expect(therapist.getByText('This session reaches its 12-hour limit in 1 minute.')).toBeVisible();

  await expect(getHeading(client, 'This session has expired')).toBeVisible({ timeout: 30000 });
  await expectSilenceUntilAudioCloses(client, await getAudioTimeMs(client));
  await expect(getHeading(therapist, 'Session expired')).toBeVisible();
});
