// Work that began on one screen completes while another screen is open.
import { act, screen } from '@testing-library/react-native';

import { createTherapistSession } from '@/realtime/therapistSession';
import { createViewerSession } from '@/realtime/viewerSession';

import { NO_ENTITLEMENT } from './entitlements';
import { ACTIVE_ENTITLEMENT, createSignInResponse, delayResponse, ONLINE_SESSION } from './fakeApi';
import { createFakeAudioDevice } from './fakeAudioDevice';
import { createFakeViewerSession } from './fakeViewerSession';
import { advanceTime, openLink, pressButton, setAppState, typeText } from './interactions';
import { renderApp } from './renderApp';

jest.mock('@/realtime/therapistSession');
jest.mock('@/realtime/viewerSession');

const queryButton = (name) => screen.queryByRole('button', { name });

/** The second press occurs during the first one's transition, which Jest does not animate, so its handler is called. */
async function pressInQuickSuccession(firstName, secondName) {
  const { onClick } = screen.getByRole('button', { name: secondName }).props;

  await pressButton(firstName);
  await act(async () => onClick({}));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('signs out a deleted account only after the open session has ended', async () => {
  await renderApp({ responses: { 'DELETE /account': delayResponse({ status: 204 }, 5000) } });
  await pressButton(/^Settings/);
  await pressButton('Delete account');
  await pressButton('Delete account');
  await pressButton('Back');
  await pressButton(/^In person/);
  await pressButton('Start');

  await advanceTime(6000);
  expect(queryButton('Stop')).toBeOnTheScreen();

  await pressButton('End session');
  await pressButton('End session');
  expect(queryButton('Send me a code')).toBeOnTheScreen();
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});

it('keeps the Viewer open when the Paywall below it completes', async () => {
  const viewerSession = createFakeViewerSession();
  const { fakeApi } = await renderApp({
    entitlement: NO_ENTITLEMENT,
    responses: { 'POST /sessions/join': { data: { sessionId: ONLINE_SESSION.id, joinToken: 'join-token' } } },
  });

  createViewerSession.mockReturnValue(viewerSession);
  await pressButton('See plans');
  await openLink(ONLINE_SESSION.joinUrl);
  await pressButton('Join');

  fakeApi.responses['GET /entitlement'] = { data: ACTIVE_ENTITLEMENT };
  await setAppState('active');
  await advanceTime(2000);

  expect(queryButton('Done')).toBeOnTheScreen();
  expect(viewerSession.dispose).not.toHaveBeenCalled();
});

it('opens one session when In person and Return to session are both pressed', async () => {
  await renderApp({ responses: { 'GET /sessions/current': { data: ONLINE_SESSION } } });
  await advanceTime(100);

  await pressInQuickSuccession(/^In person/, 'Return to session');
  await advanceTime(100);

  expect(createTherapistSession).not.toHaveBeenCalled();
  expect(queryButton('Sound check')).toBeOnTheScreen();
});

it('plays nothing below the Preset Editor when Save as preset and Start are both pressed', async () => {
  const device = createFakeAudioDevice();

  await renderApp({ adapters: device.adapters });
  await pressButton(/^In person/);

  await pressInQuickSuccession('Save as preset', 'Start');
  await advanceTime(2000);

  expect(device.context.beeps).toEqual([]);
});

it('closes an open confirmation when a join link opens Join', async () => {
  await renderApp();
  await pressButton(/^Settings/);
  await pressButton('Sign out');

  await openLink(ONLINE_SESSION.joinUrl);

  expect(queryButton('Cancel')).toBeNull();
  expect(queryButton('Join')).toBeOnTheScreen();
});

it('leads from Join back to Home when a sign-in has completed below it', async () => {
  await renderApp({
    isSignedIn: false,
    responses: { 'POST /auth/code': { status: 204 }, 'POST /auth/verify': delayResponse(createSignInResponse(), 5000) },
  });
  await typeText('E-mail', 'therapist@example.com');
  await pressButton('Send me a code');
  await typeText('Sign-in code', '481516');
  await openLink(ONLINE_SESSION.joinUrl);
  await advanceTime(6000);

  await pressButton('Back');

  expect(queryButton(/^In person/)).toBeOnTheScreen();
});
