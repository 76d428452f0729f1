import { formatDate, formatDuration } from '@/i18n/format';

it.each([
  [-1, '0:00'],
  [999, '0:00'],
  [19000, '0:19'],
  [761000, '12:41'],
  [3599999, '59:59'],
  [3600000, '1:00:00'],
  [5405000, '1:30:05'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  ['en', 'March 5, 2027'],
  ['de', '5. März 2027'],
  ['ja', '2027年3月5日'],
])('formats a date in %s', (language, expected) => {
  expect(formatDate('2027-03-05T12:00:00', language)).toBe(expected);
});
