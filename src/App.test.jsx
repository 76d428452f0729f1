import { act, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { Linking } from 'react-native';

import {
  ACTIVE_ENTITLEMENT,
  createErrorResponse,
  createSignInResponse,
  delayResponse,
  NO_RESPONSE,
  ONLINE_SESSION,
} from '../test/fakeApi';
import { advanceTime, openLink, pressButton, typeText } from '../test/interactions';
import { relaunchApp, renderApp } from '../test/renderApp';

jest.mock('socket.io-client', () => {
  const { io } = jest.requireActual('socket.io-client');

  return { io: (url, options) => io(url, { ...options, autoConnect: false }) };
});

const END_ROUTE = `DELETE /sessions/${ONLINE_SESSION.id}`;
const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');
const JOIN_LINKS = ['https://evenside.test/join#K7MXQ4TD', 'evenside://join#K7MXQ4TD'];

const expectButton = (name) => expect(screen.getByRole('button', { name })).toBeOnTheScreen();
const expectHome = () => expectButton(/^In person/);
const expectWelcome = () => expectButton('Send me a code');

async function signIn(entitlement) {
  const responses = { 'POST /auth/code': { status: 204 }, 'POST /auth/verify': createSignInResponse(entitlement) };
  const result = await renderApp({ isSignedIn: false, responses });

  await typeText('E-mail', 'therapist@example.com');
  await pressButton('Send me a code');
  await typeText('Sign-in code', '481516');

  return result;
}

async function relaunchAfterWrite(adapters) {
  await advanceTime(1000);
  await relaunchApp(adapters);
}

beforeEach(() => jest.useFakeTimers());

describe('start-up', () => {
  it('shows Home without waiting for the server', async () => {
    const routes = ['GET /account', 'GET /entitlement', 'GET /sessions/current'];

    await renderApp({ responses: Object.fromEntries(routes.map((route) => [route, NO_RESPONSE])) });

    expectHome();
  });

  it('restores the language that was chosen before signing in', async () => {
    const { adapters } = await renderApp({ isSignedIn: false });

    await pressButton('Language: English');
    await pressButton('Türkçe', 'radio');
    await act(() => i18next.changeLanguage('en'));
    await relaunchAfterWrite(adapters);

    expect(i18next.language).toBe('tr');
  });

  it('opens on Join, above Welcome, after the device has joined as a client', async () => {
    const responses = { 'POST /sessions/join': { data: { sessionId: ONLINE_SESSION.id, joinToken: 'join-token' } } };
    const { adapters } = await renderApp({ isSignedIn: false, responses });

    await openLink(JOIN_LINKS[0]);
    await pressButton('Join');
    await relaunchAfterWrite(adapters);

    expectButton('Join');

    await pressButton('Back');

    expectWelcome();
  });
});

describe('sign-in', () => {
  it('leads to Home with an active entitlement, also after a relaunch', async () => {
    const { adapters } = await signIn(ACTIVE_ENTITLEMENT);

    expectHome();

    await relaunchAfterWrite(adapters);

    expectHome();
  });

  it.each(['none', 'expired'])('leads to a Paywall that closes to Home when the status is %s', async (status) => {
    await signIn({ ...ACTIVE_ENTITLEMENT, status });

    expectButton('Restore');

    await pressButton('Close');

    expectHome();
  });
});

describe('a 401', () => {
  it('leads to sign-in with a message', async () => {
    await renderApp({ responses: { 'GET /account': UNAUTHORIZED } });
    await advanceTime(100);

    expectWelcome();
    expect(screen.getByText(/^You’ve been signed out/)).toBeOnTheScreen();
  });

  it('waits until the open session has ended', async () => {
    await renderApp({ responses: { 'GET /account': delayResponse(UNAUTHORIZED, 5000) } });
    await pressButton(/^In person/);
    await pressButton('Start');
    await advanceTime(6000);

    expectButton('Stop');

    await pressButton('End session');
    await pressButton('End session');

    expectWelcome();
  });
});

describe('a join link', () => {
  it.each(JOIN_LINKS)('%s opens Join on a cold start without joining', async (url) => {
    Linking.getInitialURL.mockResolvedValueOnce(url);

    const { fakeApi } = await renderApp({ isSignedIn: false });

    expect(await screen.findByText(/K7MX\s?Q4TD/)).toBeOnTheScreen();
    expect(fakeApi.requests).toEqual([]);
  });

  it.each(JOIN_LINKS)('%s opens Join while the app is running', async (url) => {
    await renderApp();

    await openLink(url);

    expect(screen.getByText(/K7MX\s?Q4TD/)).toBeOnTheScreen();
  });

  it('without its code opens the Join form', async () => {
    await renderApp({ isSignedIn: false });

    await openLink('https://evenside.test/join');

    expect(screen.getByLabelText('Username')).toBeOnTheScreen();
  });

  it('with a truncated code reports that it is incomplete', async () => {
    await renderApp({ isSignedIn: false });

    await openLink('https://evenside.test/join#K7MX');

    expect(screen.getByText(/link is incomplete/)).toBeOnTheScreen();
  });

  it('restores its code when it is opened a second time', async () => {
    await renderApp({ isSignedIn: false });
    await openLink(JOIN_LINKS[0]);
    await pressButton(/username and password/);

    await openLink(JOIN_LINKS[0]);

    expect(screen.getByText(/K7MX\s?Q4TD/)).toBeOnTheScreen();
  });

  it('is ignored with a message during a session', async () => {
    await renderApp();
    await pressButton(/^In person/);

    await openLink(JOIN_LINKS[0]);

    expectButton('Start');
    expect(screen.getByText(/^Join link not opened/)).toBeOnTheScreen();
  });
});

it('repeats End session across a relaunch until the server confirms', async () => {
  const { adapters, fakeApi } = await renderApp({ responses: { 'GET /sessions/current': { data: ONLINE_SESSION } } });

  await advanceTime(100);
  await pressButton('End it and start a new one');
  await pressButton('End and start new');
  await advanceTime(1000);
  fakeApi.requests = [];
  await relaunchApp(adapters);
  await advanceTime(6000);

  expect(fakeApi.getRequests(END_ROUTE)).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Return to session' })).toBeNull();

  fakeApi.responses[END_ROUTE] = { status: 204 };
  await advanceTime(20000);

  expect(fakeApi.getRequests(END_ROUTE)).toHaveLength(3);
});
