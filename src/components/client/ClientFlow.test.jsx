import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { DEFAULT_LOOK } from '@/look/look';
import { saveLook } from '@/look/lookStorage';
import { createViewerSession } from '@/realtime/viewerSession';
import { ClientScreen } from '@/screens/ClientScreen';

import { createErrorResponse, NO_RESPONSE } from '../../../test/fakeApi';
import { setIsConnected } from '../../../test/fakeNetInfo';
import { createFakeViewerSession } from '../../../test/fakeViewerSession';
import { advanceTime, pressButton, typeText } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/renderWithProviders';

jest.mock('@/realtime/viewerSession', () => ({ createViewerSession: jest.fn() }));
jest.useFakeTimers();

const JOIN_ROUTE = 'POST /sessions/join';
const JOIN_CODE = 'K7MXQ4TD';
const INVITATION = 'Join our session with this link: https://evenside.test/join#K7MXQ4TD Or enter these details';
const LEASE = { sessionId: 'session-1', joinToken: 'join-token' };

async function renderClientFlow({ joinCode, response = { data: LEASE }, isFirstVisit = false } = {}) {
  const session = createFakeViewerSession();

  createViewerSession.mockReturnValue(session);

  if (!isFirstVisit) {
    await saveLook(DEFAULT_LOOK);
  }

  const result = await renderWithProviders(ClientScreen, {
    isSignedIn: false,
    params: { joinCode },
    responses: { [JOIN_ROUTE]: response },
  });

  return { ...result, session, getBodies: () => result.fakeApi.getRequests(JOIN_ROUTE).map(({ body }) => body) };
}

async function joinByLink(options) {
  const result = await renderClientFlow({ joinCode: JOIN_CODE, ...options });

  await pressButton('Join');

  return result;
}

async function submitCredentials(username = 'R4W9HT', password = '7KDMX3FA') {
  await typeText('Username', username);
  await typeText('Password', password);
  await pressButton('Join');
}

describe('with credentials', () => {
  it('sends the normalized details and opens the Viewer', async () => {
    const { getBodies, session } = await renderClientFlow();

    await submitCredentials('ｒ４ｗ 9ht', '\u200f7kdm-x3fa.');

    expect(getBodies()).toEqual([{ username: 'R4W9HT', password: '7KDMX3FA', clientDeviceId: expect.any(String) }]);
    expect(session.connect).toHaveBeenCalledWith(LEASE);
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it.each([
    ['', '7KDMX3FA', 'Enter the username from your therapist.'],
    ['R4W9H', '7KDMX3FA', 'The username has 6 letters and digits.'],
    ['R4W9НТ', '7KDMX3FA', 'Use only Latin letters (A–Z) and digits.'],
    ['R4W9HT', ' ', 'Enter the password from your therapist.'],
    ['R4W9HT', 'A'.repeat(33), 'The password has 8 letters and digits.'],
  ])('rejects "%s" with "%s" without a request', async (username, password, expectedMessage) => {
    const { getBodies } = await renderClientFlow();

    await submitCredentials(username, password);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getBodies()).toEqual([]);
  });

  it.each([
    [401, 'invalid_credentials', /don’t match/],
    [409, 'session_in_use', /^Session already in use/],
    [410, 'session_ended', /has ended/],
    [410, 'session_expired', /has expired/],
  ])('explains %i %s and releases the audio context', async (status, errorCode, expectedMessage) => {
    const { session } = await renderClientFlow({ response: createErrorResponse(status, errorCode) });

    await submitCredentials();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(session.dispose).toHaveBeenCalledTimes(1);
  });

  it('offers Retry after a timeout and keeps the typed text', async () => {
    await renderClientFlow({ response: NO_RESPONSE });
    await submitCredentials('r4w 9ht');
    expect(screen.getByRole('button', { name: 'Connecting…' })).toBeDisabled();

    await advanceTime(10000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('r4w 9ht');
  });

  it('reports an offline device but allows an attempt, since that report can be stale', async () => {
    await renderClientFlow();
    await setIsConnected(false);

    expect(screen.getByText('You’re offline. Connect to the internet to join.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
  });
});

describe('during a lockout', () => {
  beforeEach(async () => {
    await renderClientFlow({ response: createErrorResponse(429, 'join_locked', { 'retry-after': '65' }) });
    await submitCredentials();
  });

  it('disables Join until the countdown ends', async () => {
    await advanceTime(2000);
    expect(screen.getByRole('timer')).toHaveTextContent('You can try again in 1:03');
    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();

    await advanceTime(63000);

    expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
  });

  it('enables Join for the username of new join details', async () => {
    await typeText('Username', 'ACD347');

    expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
  });
});

describe('with a link', () => {
  it('sends nothing until Join is pressed', async () => {
    const { getBodies } = await renderClientFlow({ joinCode: JOIN_CODE });

    await advanceTime(1000);

    expect(getBodies()).toEqual([]);
  });

  it('takes a returning client to the Viewer in one tap', async () => {
    const { getBodies } = await joinByLink();

    expect(getBodies()).toEqual([{ joinCode: JOIN_CODE, clientDeviceId: expect.any(String) }]);
    expect(screen.getByRole('button', { name: 'Look settings' })).toBeOnTheScreen();
  });

  it('shows Look settings to a first-time client', async () => {
    await joinByLink({ isFirstVisit: true });

    expect(screen.getByRole('heading', { name: 'Look' })).toBeOnTheScreen();
  });

  it.each(['Username', 'Password'])('takes the code from an invitation pasted into %s', async (label) => {
    await renderClientFlow();
    await typeText(label, INVITATION);

    expect(screen.getByText(JOIN_CODE)).toBeOnTheScreen();
  });

  it.each([
    ['an invitation', async () => INVITATION, JOIN_CODE],
    ['other text', async () => 'See you at five', /^There is no join link to paste/],
    ['a denied permission', () => Promise.reject(new Error('NotAllowedError')), /^The clipboard could not be read/],
  ])('handles %s on Paste a link', async (_description, getText, expectedText) => {
    const { adapters } = await renderClientFlow();

    adapters.clipboard.getText.mockImplementation(getText);
    await pressButton('Paste a link');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that a rejected link is no longer valid', async () => {
    await joinByLink({ response: createErrorResponse(401, 'invalid_credentials') });

    expect(screen.getByText(/^This link is no longer valid/)).toBeOnTheScreen();
  });

  it('joins although the device id cannot be stored', async () => {
    const { session } = await renderClientFlow({ joinCode: JOIN_CODE });

    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('QuotaExceededError'));
    await pressButton('Join');

    expect(session.connect).toHaveBeenCalledWith(LEASE);
  });

  it('does not connect if it is unmounted during the request', async () => {
    const response = () => new Promise((resolve) => setTimeout(() => resolve({ data: LEASE }), 500));
    const { session } = await joinByLink({ response });

    await screen.unmountAsync();
    await advanceTime(500);

    expect(session.dispose).toHaveBeenCalledTimes(1);
    expect(session.connect).not.toHaveBeenCalled();
  });
});

describe('after joining', () => {
  it('keeps the session when another link arrives', async () => {
    const { navigationRef, session } = await joinByLink();

    await act(async () => navigationRef.setParams({ joinCode: 'ACDE3467' }));

    expect(session.dispose).not.toHaveBeenCalled();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it.each([{ status: 'closed', closeCode: 'session_ended' }, { status: 'retriesExhausted' }])(
    'opens a new link when the status is $status',
    async (changes) => {
      const { navigationRef, session } = await joinByLink();

      await act(async () => session.updateSnapshot(changes));
      await act(async () => navigationRef.setParams({ joinCode: 'ACDE3467' }));

      expect(screen.getByText('ACDE3467')).toBeOnTheScreen();
    },
  );

  it('repeats the request with the same device id on Try again', async () => {
    const { getBodies, session } = await joinByLink();

    await act(async () => session.updateSnapshot({ status: 'retriesExhausted' }));
    await pressButton('Try again');

    expect(getBodies()[1]).toEqual(getBodies()[0]);
    expect(session.connect).toHaveBeenCalledTimes(2);
  });

  it('releases the lease on Leave and keeps the link', async () => {
    const { session } = await joinByLink();

    await pressButton('Leave');
    await pressButton('Leave session');

    expect(session.leave).toHaveBeenCalledTimes(1);
    expect(screen.getByText(JOIN_CODE)).toBeOnTheScreen();
  });

  it('discards the link of an ended session', async () => {
    const { session } = await joinByLink();

    await act(async () => session.updateSnapshot({ status: 'closed', closeCode: 'session_ended' }));
    await pressButton('Close');

    expect(screen.getByLabelText('Username')).toBeOnTheScreen();
  });
});
