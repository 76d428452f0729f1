import { getLabelInitials, toLabelKey } from '@/utils/presetLabel';

it.each([
  ['AB', 'ab'],
  ['  AB ', 'AB'],
  ['İÇ', 'iç'],
  ['i\u0307ç', 'İÇ'],
  ['Iş', 'ış'],
  ['ß', 'SS'],
  ['ẞ', 'ss'],
  ['\u00C9', 'E\u0301'],
  ['ＡＢ', 'ab'],
  ['ОЛЯ', 'оля'],
  ['🦊a', '🦊A'],
])('treats %j and %j as the same label', (first, second) => {
  expect(toLabelKey(first)).toBe(toLabelKey(second));
});

it.each([
  ['AB', 'A B'],
  ['É', 'E'],
  ['Iş', 'Is'],
  ['🦊', '🐺'],
])('treats %j and %j as different labels', (first, second) => {
  expect(toLabelKey(first)).not.toBe(toLabelKey(second));
});

it.each([
  ['Maple', 'MA'],
  ['j', 'J'],
  ['Red Maple B', 'RM'],
  ['J.K.', 'JK'],
  ['...', '..'],
  ['🦊', '🦊'],
  ['👩🏽‍🚀 Kim', '👩🏽‍🚀K'],
  ['A🇹🇷', 'A🇹🇷'],
])('abbreviates %j to %j', (label, expected) => {
  expect(getLabelInitials(label)).toBe(expected);
});
