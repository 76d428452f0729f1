import { setVisibilityState } from '../faults/support/steps';
import { createTrialAccount } from '../support/account';
import { callAdapter } from '../support/previewFakes';
import { expect, suspendAudio, test } from './support/sessionFixtures';

test('Online: opening, inviting and taking over', async ({ openDevice, openTherapist }) => {
  const email = await createTrialAccount((await openDevice()).page);
  const therapist = await openTherapist({ email });

  await therapist.waitForText('account:home.online');
  therapist.network.stall();
  await therapist.openMode('account:home.online');
  await therapist.captureText('online-creating', 'online:opening.creating');
  therapist.network.disconnect();
  await therapist.captureText('online-creation-failed', 'online:opening.failed');
  therapist.network.restore();
  await therapist.pressButton('common:retry');
  await therapist.captureText('online-waiting', 'online:status.waiting');
  await therapist.pressButton('online:invite.copy');
  await therapist.captureText('online-copied', 'online:invite.copied');
  await therapist.pressButton('online:invite.replace');
  await therapist.captureText('online-replace-confirmation', 'online:invite.replaceWarning');

  const secondDevice = await openTherapist({ email });

  await secondDevice.pressButton('account:home.returnToSession');
  await secondDevice.waitForText('online:status.waiting');
  await secondDevice.captureText('online-password-unavailable', 'online:invite.passwordUnavailable');
  await therapist.captureText('online-taken-over', 'online:closed.takenOverTitle');
});

test('Online: each viewer status, on both devices, moves no control', async ({ openClient, openTherapist, t }) => {
  const [therapist, client] = await Promise.all([openTherapist(), openClient()]);
  const volumeSlider = therapist.getControl('slider', 'session:controls.volume');

  await client.joinSession(await therapist.createOnlineSession());
  await client.captureText('viewer-idle', 'client:soundCheck.hint');
  await therapist.captureText('online-connected', 'session:messages.ready');
  await therapist.pressButton('online:invite.joinDetails');
  await therapist.captureText('online-join-details', 'online:invite.share');
  await therapist.pressButton('common:close');

  const expectedBounds = await volumeSlider.boundingBox();

  async function captureStatus(name, viewerKey, panelKey, values) {
    await therapist.captureRun(`online-${name}`, panelKey, values);
    await client.captureText(`viewer-${name}`, viewerKey);
    expect.soft(await volumeSlider.boundingBox(), `controls in ${name}`).toEqual(expectedBounds);
  }

  await therapist.pressButton('session:run.start');
  await expect(therapist.page.getByTestId('set-time')).toHaveText(/0:[1-5]\d/);
  await captureStatus('playing', 'client:viewer.pause', 'online:viewer.playing', {
    progress: t('session:messages.playing', { set: 1 }),
  });
  await suspendAudio(client.page);
  await captureStatus('autoplay-blocked', 'client:viewer.audio.unlock', 'online:viewer.blocked');
  await client.pressButton('client:viewer.audio.unlock');
  await client.pressButton('client:viewer.pause');
  await captureStatus('paused-by-client', 'client:viewer.paused.byClient', 'online:paused.client');
  await therapist.pressButton('session:run.resume');
  await callAdapter(client.page, 'audioRoute', 'setRoute', { isMono: true });
  await therapist.captureRun('online-mono', 'online:viewer.mono');
  await callAdapter(client.page, 'audioRoute', 'setRoute', { outputType: 'speaker' });
  await captureStatus('paused-headphones', 'client:viewer.paused.byHeadphones', 'online:paused.headphones');
  await therapist.pressButton('session:run.resume');
  await captureStatus('no-headphones', 'client:viewer.pause', 'online:viewer.noHeadphones');
  await setVisibilityState(client.page, 'hidden');
  await captureStatus('paused-background', 'client:viewer.paused.byBackground', 'online:paused.background');
  await setVisibilityState(client.page, 'visible');
  await callAdapter(client.page, 'audioRoute', 'setRoute', { outputType: 'wired' });
  await therapist.pressButton('session:run.stop');
  await expect(therapist.getButton('session:run.start')).toBeEnabled();
  await client.captureText('viewer-mono', 'client:viewer.audio.mono');
  await callAdapter(client.page, 'audioRoute', 'setRoute', { isMono: false });

  await therapist.increaseSpeed(5);
  await therapist.captureText('online-photosensitivity', 'session:photosensitivity');
  await therapist.selectOption('session:outputModes.soundOnly');
  await therapist.pressButton('session:run.start');
  await client.captureText('viewer-sound-only', 'client:viewer.pause');
  await therapist.captureRun('online-sound-only', 'session:controls.outputMode');

  await therapist.pressButton('session:end.confirm');
  await therapist.captureText('online-end-confirmation', 'online:endMessage');
  await therapist.pressButton('session:end.confirm');
  await client.captureText('viewer-ended', 'client:viewer.ended.title');
});

test('Online: outages', async ({ openClient, openTherapist }) => {
  const timeouts = { retryLimitMs: 12000 };
  const [therapist, client] = await Promise.all([openTherapist({ timeouts }), openClient({ timeouts })]);

  await client.joinSession(await therapist.createOnlineSession());
  await expect(therapist.getButton('session:run.start')).toBeEnabled();
  therapist.network.stall();
  await therapist.pressButton('session:run.start');
  await therapist.captureRun('online-start-unconfirmed', 'online:messages.startUnconfirmed');
  await therapist.pressButton('session:run.stop');
  await therapist.captureRun('online-stop-unconfirmed', 'online:messages.stopUnconfirmed');
  therapist.network.disconnect();
  await therapist.captureText('online-reconnecting', 'online:status.reconnecting');
  await client.captureText('viewer-waiting', 'client:viewer.waiting.title');
  await therapist.captureText('online-retries-exhausted', 'online:status.offline');

  therapist.network.restore();
  await therapist.pressButton('common:tryAgain');
  await therapist.pressButton('session:run.start');
  await client.waitForText('client:viewer.pause');
  client.network.disconnect();
  await client.captureText('viewer-reconnecting', 'client:viewer.reconnecting.message');
  await therapist.captureRun('online-disconnected', 'online:paused.connection');
  await client.captureText('viewer-retries-exhausted', 'client:viewer.connectionLost.title');
});

test('Online: the time limit', async ({ openClient, openTherapist, startServer }) => {
  const { url: apiUrl } = await startServer({ ONLINE_SESSION_LIFETIME_SECONDS: 20 });
  const [therapist, client] = await Promise.all([openTherapist({ apiUrl }), openClient({ apiUrl })]);
  const credentials = await therapist.createOnlineSession();

  await client.joinSession(credentials);
  await therapist.captureText('online-expiring', 'online:expiring', { count: 1 });
  await therapist.captureText('online-expired', 'online:closed.expiredTitle');
  await client.captureText('viewer-expired', 'client:viewer.expired.title');
  await client.pressButton('common:close');
  await client.submitCredentials(credentials);
  await client.captureText('join-expired', 'errors:api.sessionExpired');
});
