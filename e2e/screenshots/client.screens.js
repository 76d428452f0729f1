import { test } from './support/sessionFixtures';

const LOOKS = [
  { shape: 'line', color: 'violet', background: 'light', size: 'S' },
  { shape: 'circle', color: 'amber', background: 'dark', size: 'M' },
  { shape: 'orb', color: 'blue', background: 'light', size: 'L' },
];

test('Join: the form and its errors', async ({ openClient, openTherapist }) => {
  const [therapist, client] = await Promise.all([openTherapist(), openClient()]);
  const wrongCredentials = { ...(await therapist.createOnlineSession()), password: 'AAAAAAAA' };

  await client.captureText('join-form', 'client:join.title');
  await client.pressButton('client:join.submit');
  await client.captureText('join-empty-fields', 'client:join.errors.passwordRequired');

  client.network.stall();
  await client.submitCredentials(wrongCredentials);
  await client.captureText('join-connecting', 'client:viewer.connecting');
  client.network.restore();
  await client.captureText('join-invalid-credentials', 'errors:api.invalidCredentials');

  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await client.pressButton('client:join.submit');
  }

  await client.captureText('join-lockout', 'client:join.errors.locked');
  await therapist.captureText('online-lockout', 'online:lockout', { count: 10 });

  await client.pressButton('common:back');
  await client.page.context().setOffline(true);
  await client.pressButton('account:welcome.joinAsClient');
  await client.captureText('join-offline', 'client:join.errors.offline');
});

test('Join by link, and Look settings', async ({ openClient, openDevice, openTherapist }) => {
  const [therapist, secondClient] = await Promise.all([openTherapist(), openClient()]);
  const credentials = await therapist.createOnlineSession();
  const client = await openDevice({ path: `/join${new URL(credentials.joinUrl).hash}` });

  await client.captureText('join-link', 'client:join.linkCode');
  await client.pressButton('client:join.submit');
  await client.captureText('look-first-visit', 'client:viewer.connected');

  for (const look of LOOKS) {
    for (const [field, value] of Object.entries(look)) {
      await client.selectOption(`client:look.${field}s.${value}`);
    }

    await client.captureText(`look-${look.shape}-${look.background}-${look.size}`, 'client:look.title');
  }

  await client.getButton('client:soundCheck.left').click();
  await client.captureText('look-sound-check', 'client:look.title');
  await therapist.pressButton('session:run.start');
  await client.captureText('viewer-light-background', 'client:viewer.pause');
  await client.pressButton('client:look.open');
  await client.captureText('look-during-run', 'client:look.title');
  await client.pressButton('common:done');
  await client.pressButton('client:viewer.leave.action');
  await client.captureText('viewer-leave-confirmation', 'client:viewer.leave.title');

  await secondClient.submitCredentials(credentials);
  await secondClient.captureText('join-in-use', 'errors:api.sessionInUse');
});
