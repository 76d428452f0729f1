import i18next from 'i18next';

import { getApiErrorMessage } from '@/errors/getApiErrorMessage';
import { initAppI18n } from '@/i18n/initAppI18n';

beforeAll(initAppI18n);

it.each([
  [{ errorCode: 'unreachable' }, 'We can’t reach the server. Check your connection and try again.'],
  [{ errorCode: 'rate_limited', retryAfterSeconds: 61 }, 'Too many attempts. Try again in 2 minutes.'],
  [{ errorCode: 'rate_limited', retryAfterSeconds: null }, 'Too many attempts. Try again in 1 minute.'],
  [{ errorCode: 'added_in_a_later_version' }, 'Something went wrong on our side. Try again in a moment.'],
])('translates %j', (error, expected) => {
  expect(getApiErrorMessage(i18next.t, error)).toBe(expected);
});
