import { screen, within } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';
import { selectIsTokenRejected } from '@/store/accountSlice';
import { selectSessionPassword } from '@/store/credentialsSlice';
import { selectPendingEndSessionIds } from '@/store/onlineSessionSlice';

import { createErrorResponse, NO_RESPONSE, ONLINE_SESSION, UNREACHABLE } from '../../test/fakeApi';
import { advanceTime, pressButton, setAppState } from '../../test/interactions';
import { CONNECTED, CREATED_RESPONSE, PLAYING, renderOnlineSession } from '../../test/renderOnlineSession';

const STOP_ADVICE = 'Stop is not confirmed. Tell your client to look away and remove their headphones.';

const createClosedSnapshot = (closeCode) => ({ connectionStatus: 'closed', closeCode });

beforeEach(() => jest.useFakeTimers());

describe('opening', () => {
  it('shows progress while the session is created', async () => {
    await renderOnlineSession({ responses: { 'POST /sessions': NO_RESPONSE } });

    expect(screen.getByText('Creating your session…')).toBeOnTheScreen();
  });

  it('creates the session on Retry after a failure', async () => {
    const { fakeApi } = await renderOnlineSession({ responses: { 'POST /sessions': UNREACHABLE } });

    expect(screen.getByText(/^We can’t reach the server/)).toBeOnTheScreen();

    fakeApi.responses['POST /sessions'] = CREATED_RESPONSE;
    await pressButton('Retry');

    expect(screen.getByText('Invite your client')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /sessions')).toHaveLength(2);
  });

  it('offers to return to a session that is already open', async () => {
    await renderOnlineSession({ responses: { 'POST /sessions': createErrorResponse(409, 'session_already_open') } });
    await pressButton('Return to session');

    expect(screen.getByText('R4W 9HT')).toBeOnTheScreen();
  });

  it('leads to the Paywall when the server requires an entitlement', async () => {
    const responses = { 'POST /sessions': createErrorResponse(402, 'entitlement_required') };
    const { navigationRef } = await renderOnlineSession({ responses });

    await pressButton('See plans');

    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.PAYWALL);
  });

  it('says so when the session to return to has ended', async () => {
    const responses = { 'GET /sessions/current': createErrorResponse(404, 'session_not_found') };

    await renderOnlineSession({ params: { isReturning: true }, responses });

    expect(screen.getByText(/^This session has ended/)).toBeOnTheScreen();
  });
});

describe('panel', () => {
  it.each([
    [{ connectionStatus: 'connecting' }, 'Connecting…'],
    [{ clientStatus: 'waiting' }, 'Waiting for client'],
    [{ clientStatus: 'connected' }, 'Connected'],
    [{ clientStatus: 'unstable' }, 'Weak connection'],
    [{ clientStatus: 'disconnected' }, 'Disconnected'],
    [{ clientStatus: 'disconnected', connectionStatus: 'reconnecting' }, 'Reconnecting…'],
    [{ clientStatus: 'disconnected', connectionStatus: 'retriesExhausted' }, 'No connection'],
  ])('shows the status of %j as "%s"', async (snapshot, expectedStatus) => {
    await renderOnlineSession({ snapshot });

    expect(within(screen.getByTestId('session-status')).getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('disables Start, with the reason, until a client has joined', async () => {
    await renderOnlineSession();

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(screen.getByText('You can start once your client has joined.')).toBeOnTheScreen();
  });

  it('replaces the invite card with the counters and the light when a client joins', async () => {
    const { setSnapshot } = await renderOnlineSession();

    await setSnapshot(CONNECTED);

    expect(screen.queryByText('Invite your client')).toBeNull();
    expect(screen.getByText('Set count')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Your client’s light' })).toBeOnTheScreen();
  });

  it.each(['Join details', 'Preset', 'Save as preset'])('disables %s during a run', async (name) => {
    await renderOnlineSession({ snapshot: PLAYING });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('offers no Share during a run whose client has left', async () => {
    await renderOnlineSession({ snapshot: { ...PLAYING, clientStatus: 'waiting' } });

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('reconnects on Try again', async () => {
    const { session } = await renderOnlineSession({ snapshot: { connectionStatus: 'retriesExhausted' } });

    await pressButton('Try again');

    expect(session.reconnect).toHaveBeenCalledTimes(1);
  });

  it('notes the photosensitivity risk from speed 13 while the light is on', async () => {
    await renderOnlineSession({ snapshot: { settings: { ...DEFAULT_SETTINGS, speed: 12 } } });
    expect(screen.queryByText(/photosensitive/)).toBeNull();

    await pressButton('Increase Speed');
    expect(screen.getByText(/photosensitive/)).toBeOnTheScreen();

    await pressButton('Sound only', 'radio');
    expect(screen.queryByText(/photosensitive/)).toBeNull();
  });

  it('counts a lockout down', async () => {
    await renderOnlineSession({ snapshot: { lockoutEndsAtMs: performance.now() + 600000 } });
    await advanceTime(61000);

    expect(screen.getByText(/^Joining is locked for 9 more minutes/)).toBeOnTheScreen();
  });

  it('warns from 30 minutes before the 12-hour limit', async () => {
    await renderOnlineSession({
      responses: { 'POST /sessions': { data: { ...ONLINE_SESSION, expiresInMs: 1805000 } } },
    });
    expect(screen.queryByText(/12-hour limit/)).toBeNull();

    await advanceTime(6000);
    expect(screen.getByText(/12-hour limit in 30 minutes/)).toBeOnTheScreen();
  });

  it('tells the session when the app goes to the background', async () => {
    const { session } = await renderOnlineSession({ snapshot: PLAYING });

    await setAppState('background');

    expect(session.setIsInBackground).toHaveBeenLastCalledWith(true);
  });
});

describe('End session', () => {
  it('ends the session for the viewer and the server, and erases the password', async () => {
    const { navigationRef, session, store } = await renderOnlineSession({ snapshot: CONNECTED });

    await pressButton('End session');
    await pressButton('End session');

    expect(session.end).toHaveBeenCalledTimes(1);
    expect(selectPendingEndSessionIds(store.getState())).toEqual([ONLINE_SESSION.id]);
    expect(selectSessionPassword(store.getState(), 'R4W9HT')).toBeNull();
    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.HOME);
  });

  it('stops the run and ends nothing when cancelled', async () => {
    const { session } = await renderOnlineSession({ snapshot: PLAYING });

    await pressButton('End session');
    await pressButton('Cancel');

    expect(session.stop).toHaveBeenCalledTimes(1);
    expect(session.end).not.toHaveBeenCalled();
  });

  it('updates the open dialog when the Stop becomes unconfirmed, and still ends the session', async () => {
    const { session, setSnapshot } = await renderOnlineSession({ snapshot: PLAYING });

    await pressButton('End session');
    expect(screen.getByText(/^It ends for your client too/)).toBeOnTheScreen();

    await setSnapshot({ unconfirmedCommand: 'stop' });
    expect(screen.queryByText(/^It ends for your client too/)).toBeNull();

    await pressButton('End session');
    expect(session.end).toHaveBeenCalledTimes(1);
  });

  it('gives the advice for an unconfirmed Stop in the dialog and after leaving', async () => {
    await renderOnlineSession({ snapshot: { ...PLAYING, clientStatus: 'unstable' } });

    await pressButton('End session');
    expect(screen.getByText(STOP_ADVICE)).toBeOnTheScreen();

    await pressButton('End session');
    expect(screen.getByRole('alert')).toHaveTextContent(STOP_ADVICE);
  });
});

describe('closed by the server', () => {
  it('takes control back only on Return to session after a takeover', async () => {
    const { fakeApi, setSnapshot } = await renderOnlineSession();

    await setSnapshot(createClosedSnapshot('taken_over'));
    expect(screen.getByText('Continued on another device')).toBeOnTheScreen();
    expect(fakeApi.getRequests('GET /sessions/current')).toHaveLength(0);

    await pressButton('Return to session');
    expect(fakeApi.getRequests('GET /sessions/current')).toHaveLength(1);
  });

  it.each([
    ['session_expired', 'Session expired'],
    ['session_ended', 'Session ended'],
  ])('explains %s and erases the password', async (closeCode, expectedTitle) => {
    const { setSnapshot, store } = await renderOnlineSession();

    await setSnapshot(createClosedSnapshot(closeCode));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(selectSessionPassword(store.getState(), 'R4W9HT')).toBeNull();
  });

  it('marks the access token as rejected on unauthorized', async () => {
    const { store } = await renderOnlineSession({ snapshot: createClosedSnapshot('unauthorized') });

    expect(selectIsTokenRejected(store.getState())).toBe(true);
  });

  it('closes an open End confirmation, and leaves without ending a session that was taken over', async () => {
    const { navigationRef, setSnapshot, store } = await renderOnlineSession();

    await pressButton('End session');
    await setSnapshot(createClosedSnapshot('taken_over'));
    await pressButton('Back to Home');

    expect(screen.queryByText('End this session?')).toBeNull();
    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.HOME);
    expect(selectPendingEndSessionIds(store.getState())).toEqual([]);
  });
});
