import { normalizeCredential, parseJoinCode } from '@/utils/joinLink';

describe('normalizeCredential', () => {
  it.each([
    ['lower case', 'r4w9ht'],
    ['spaces', ' R4W 9HT\n'],
    ['a hyphen', 'R4W-9HT'],
    ['a dash from autocorrect', 'R4W – 9HT'],
    ['full-width characters', 'ｒ４ｗー９ＨＴ。'],
    ['Arabic-Indic digits', 'R٤W٩HT'],
    ['direction marks', '\u200f\u2066R4W9HT\u2069'],
    ['a trailing full stop', 'R4W9HT.'],
    ['quotation marks', '„R4W9HT“'],
  ])('accepts %s', (_description, text) => {
    expect(normalizeCredential(text)).toBe('R4W9HT');
  });
});

describe('parseJoinCode', () => {
  it.each([
    ['a link', 'https://evenside.test/join#K7MXQ4TD'],
    ['the app scheme', 'evenside://join#K7MXQ4TD'],
    ['a typed link', 'evenside.test/JOIN/#k7mx-q4td'],
    ['a trailing full stop', 'https://evenside.test/join#K7MXQ4TD.'],
    ['direction marks', '\u202ahttps://evenside.test/join#\u200eK7MXQ4TD\u202c'],
    ['percent-encoded characters', 'https://evenside.test/join%23%E2%80%8EK7MX%20Q4TD'],
    ['full-width characters', 'ｅｖｅｎｓｉｄｅ．ｔｅｓｔ／ｊｏｉｎ＃Ｋ７ＭＸＱ４ＴＤ'],
    ['a tracking parameter', 'https://evenside.test/join?fbclid=abc#K7MXQ4TD'],
    ['a whole invitation', 'It is 100% free:\nhttps://evenside.test/join#K7MXQ4TD\n\nUsername: R4W9HT'],
  ])('finds the code in %s', (_description, text) => {
    expect(parseJoinCode(text)).toBe('K7MXQ4TD');
  });

  it.each([
    ['an empty string', ''],
    ['a password', '7KDMX3FA'],
    ['a link without a code', 'https://evenside.test/join'],
    ['a truncated code', 'https://evenside.test/join#K7MXQ'],
    ['an overlong code', 'https://evenside.test/join#K7MXQ4TDA'],
  ])('returns null for %s', (_description, text) => {
    expect(parseJoinCode(text)).toBeNull();
  });
});
