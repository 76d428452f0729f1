import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import deployment from '../../deployment.json';
import { advanceTime, emitDeviceEvent, pressButton, recordBeeps } from './deviceActions';
import { launchApp, openInPersonSession } from './launchApp';

async function expectJoinOnlyAfterTap(fakeApi) {
  await advanceTime(500);
  expect(fakeApi.getRequests('POST /sessions/join')).toEqual([]);

  await pressButton('Join');
  expect(fakeApi.getRequests('POST /sessions/join')).toMatchObject([{ body: { joinCode: 'K7MXQ4TD' } }]);
}

describe.each([`${deployment.siteUrl}/join#K7MXQ4TD`, 'evenside://join#K7MXQ4TD'])('%s', (url) => {
  it('opens Join on a cold start', async () => {
    await expectJoinOnlyAfterTap(await launchApp({ isSignedIn: false, initialUrl: url }));
  });

  it('opens Join on a warm start', async () => {
    const fakeApi = await launchApp();

    await emitDeviceEvent('url', { url });

    await expectJoinOnlyAfterTap(fakeApi);
  });
});

it('ignores a link during a run', async () => {
  await openInPersonSession();
  await pressButton('Start');

  await emitDeviceEvent('url', { url: 'evenside://join#K7MXQ4TD' });

  expect(await recordBeeps(1000)).toHaveLength(2);
  expect(screen.getByText(/^Join link not opened/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
});

if (Platform.OS === 'android') {
  it('returns from Join to the sign-in code step on the back button', async () => {
    await launchApp({ isSignedIn: false, responses: { 'POST /auth/code': { status: 204 } } });
    await fireEventAsync.changeText(screen.getByLabelText('E-mail'), 'therapist@example.com');
    await pressButton('Send me a code');
    await advanceTime(500);
    await emitDeviceEvent('url', { url: 'evenside://join#K7MXQ4TD' });

    await emitDeviceEvent('hardwareBackPress');
    await advanceTime(1000);

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });
}
