import { screen } from '@testing-library/react-native';

import { parseJoinCode } from '@/utils/joinLink';

import { ONLINE_SESSION } from '../../../test/fakeApi';
import { advanceTime, pressButton } from '../../../test/interactions';
import { CONNECTED, renderOnlineSession } from '../../../test/renderOnlineSession';

const LINK_TEXT = 'Join our Evenside session with this link:\nhttps://evenside.test/join#K7MXQ4TD';
const CREDENTIALS_TEXT = 'Or enter these details in the Evenside app:\nUsername: R4W9HT\nPassword: 7KDMX3FA';
const REPLACE_ROUTE = `POST /sessions/${ONLINE_SESSION.id}/credentials`;
const NEW_DETAILS = { joinUrl: 'https://evenside.test/join#HHHH3333', username: 'CCC444', password: 'DDDD6666' };

beforeEach(() => jest.useFakeTimers());

it('shows the join details in a sheet once a client has joined', async () => {
  await renderOnlineSession({ snapshot: CONNECTED });
  await pressButton('Join details');

  expect(screen.getByText('R4W 9HT')).toBeOnTheScreen();
  expect(screen.getByText('7KDM X3FA')).toBeOnTheScreen();
  expect(screen.getByText('https://evenside.test/join#K7MXQ4TD')).toBeOnTheScreen();
});

it('keeps the password in secure storage', async () => {
  const { adapters } = await renderOnlineSession();

  await advanceTime(100);

  expect([...adapters.secureStorage.items.values()].join()).toContain('7KDMX3FA');
});

it('shares the link and the credentials', async () => {
  const { adapters } = await renderOnlineSession();

  await pressButton('Share');

  expect(adapters.share.shareText).toHaveBeenCalledWith(`${LINK_TEXT}\n\n${CREDENTIALS_TEXT}`);
});

it('copies an invitation that Join accepts when it is pasted whole', async () => {
  const { adapters } = await renderOnlineSession();

  await pressButton('Copy');

  expect(parseJoinCode(await adapters.clipboard.getText())).toBe('K7MXQ4TD');
});

it('shows Copied for 2.5 s', async () => {
  await renderOnlineSession();

  await pressButton('Copy');
  expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();

  await advanceTime(2500);
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

it.each([
  ['Share', /^Sharing did not work/],
  ['Copy', /^Copying did not work/],
])('says what to do when %s fails', async (name, expectedMessage) => {
  const rejectCall = () => Promise.reject(new Error('unavailable'));

  await renderOnlineSession({ adapters: { clipboard: { setText: rejectCall }, share: { shareText: rejectCall } } });
  await pressButton(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('shares only the link on a device that does not have the password', async () => {
  const { adapters } = await renderOnlineSession({ params: { isReturning: true } });

  await pressButton('Share');

  expect(screen.getByText(/^Not stored on this device/)).toBeOnTheScreen();
  expect(adapters.share.shareText).toHaveBeenCalledWith(LINK_TEXT);
});

describe('New join details', () => {
  it('replaces the link, username and password after a confirmation', async () => {
    await renderOnlineSession({ responses: { [REPLACE_ROUTE]: { data: { ...ONLINE_SESSION, ...NEW_DETAILS } } } });
    await pressButton('New join details');
    await pressButton('Replace');

    expect(screen.getByText('CCC 444')).toBeOnTheScreen();
    expect(screen.getByText('DDDD 6666')).toBeOnTheScreen();
    expect(screen.getByText('https://evenside.test/join#HHHH3333')).toBeOnTheScreen();
  });

  it('sends no request when cancelled', async () => {
    const { fakeApi } = await renderOnlineSession();

    await pressButton('New join details');
    await pressButton('Cancel');

    expect(fakeApi.getRequests(REPLACE_ROUTE)).toEqual([]);
  });

  it('keeps the current details and shows the error when the request fails', async () => {
    await renderOnlineSession();
    await pressButton('New join details');
    await pressButton('Replace');
    await advanceTime(100);

    expect(screen.getByText(/^We can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByText('7KDM X3FA')).toBeOnTheScreen();
  });
});
