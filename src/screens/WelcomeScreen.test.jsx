import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { selectIsSignedIn, selectIsTokenRejected } from '@/store/accountSlice';

import { createErrorResponse, createSignInResponse, NO_RESPONSE, UNREACHABLE } from '../../test/fakeApi';
import { advanceTime, pressButton, typeText } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';

const CODE_SENT = { status: 204 };

function renderWelcome(responses) {
  return renderWithProviders(WelcomeScreen, {
    isSignedIn: false,
    responses: { 'POST /auth/code': CODE_SENT, ...responses },
  });
}

async function submitEmail(email = 'therapist@example.com') {
  await typeText('E-mail', email);
  await pressButton('Send me a code');
}

beforeEach(() => jest.useFakeTimers());

describe('e-mail step', () => {
  it('shows the professional-use notice', async () => {
    await renderWelcome();

    expect(screen.getByText(/^For trained EMDR therapists/)).toBeOnTheScreen();
  });

  it('opens Join without an account', async () => {
    const { navigationRef } = await renderWelcome();

    await pressButton('I’m a client');

    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.CLIENT);
  });

  it('requests a code for the normalized address in the app’s language', async () => {
    const { fakeApi } = await renderWelcome();

    await submitEmail(' Therapist@Example.com ');

    expect(fakeApi.requests[0].body).toEqual({ email: 'therapist@example.com', locale: 'en' });
    expect(screen.getByRole('heading', { name: 'Check your e-mail' })).toBeOnTheScreen();
  });

  it('rejects a malformed address without a request', async () => {
    const { fakeApi } = await renderWelcome();

    await submitEmail('therapist@example');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an e-mail address like name@example.com.');
    expect(fakeApi.requests).toEqual([]);
  });

  it('shows the server’s 422 as the field’s error', async () => {
    await renderWelcome({ 'POST /auth/code': createErrorResponse(422, 'validation_error') });

    await submitEmail('a..b@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an e-mail address like name@example.com.');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('a..b@example.com');
  });

  it('keeps the address and offers Retry when the server is unreachable', async () => {
    const { fakeApi } = await renderWelcome({ 'POST /auth/code': UNREACHABLE });

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(/^We can’t reach the server/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('therapist@example.com');

    fakeApi.responses['POST /auth/code'] = CODE_SENT;
    await pressButton('Retry');

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  });

  it('is busy for 10 s, then keeps the address and offers Retry', async () => {
    await renderWelcome({ 'POST /auth/code': NO_RESPONSE });
    await submitEmail();

    await advanceTime(9999);

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeBusy();

    await advanceTime(100);

    expect(screen.getByRole('alert')).toHaveTextContent(/^The server took too long/);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('therapist@example.com');
  });

  it('states the wait when rate limited, and still accepts an earlier code', async () => {
    await renderWelcome({ 'POST /auth/code': createErrorResponse(429, 'rate_limited', { 'retry-after': '1500' }) });

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts. Try again in 25 minutes.');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

    await pressButton('I already have a code');

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  });
});

describe('code step', () => {
  async function renderCodeStep(verifyResponse) {
    const result = await renderWelcome({ 'POST /auth/verify': verifyResponse });

    await submitEmail();

    return result;
  }

  it('asks the system for one-time-code autofill', async () => {
    await renderCodeStep();

    expect(screen.getByLabelText('Sign-in code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('signs in as soon as a code is pasted', async () => {
    const { fakeApi, store } = await renderCodeStep(createSignInResponse());

    await typeText('Sign-in code', '481 516');

    expect(fakeApi.getRequests('POST /auth/verify')[0].body).toEqual({
      email: 'therapist@example.com',
      code: '481516',
    });
    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  it('does not spend an attempt on an incomplete code', async () => {
    const { fakeApi } = await renderCodeStep();

    await typeText('Sign-in code', '4815');
    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the 6 digits from the e-mail.');
    expect(fakeApi.getRequests('POST /auth/verify')).toEqual([]);
  });

  it('stays on sign-in after a wrong code', async () => {
    const { store } = await renderCodeStep(createErrorResponse(401, 'invalid_code'));

    await typeText('Sign-in code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That code is wrong or has expired/);
    expect(selectIsTokenRejected(store.getState())).toBe(false);
  });

  it('does not submit a wrong code again when a key changes no digit', async () => {
    const { fakeApi } = await renderCodeStep(createErrorResponse(401, 'invalid_code'));

    await typeText('Sign-in code', '000000');
    await typeText('Sign-in code', '000000 ');

    expect(fakeApi.getRequests('POST /auth/verify')).toHaveLength(1);
  });

  it('keeps the code and offers Retry when the server is unreachable', async () => {
    const { fakeApi, store } = await renderCodeStep(UNREACHABLE);

    await typeText('Sign-in code', '481516');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('481516');

    fakeApi.responses['POST /auth/verify'] = createSignInResponse();
    await pressButton('Retry');

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  it('counts down 30 s before a new code can be requested', async () => {
    const { fakeApi } = await renderCodeStep();

    await advanceTime(10500);

    expect(screen.getByText('Send a new code in 0:20')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Send a new code/ })).toBeNull();

    await advanceTime(20000);
    await pressButton('Send a new code');

    expect(fakeApi.getRequests('POST /auth/code')).toHaveLength(2);
    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });

  it('returns to the typed address', async () => {
    await renderCodeStep();

    await pressButton('Use another e-mail');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('therapist@example.com');
  });
});
