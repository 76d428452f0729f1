/**
 * Returns the form in which labels are compared and searched. It is locale-independent, so that the app's language
 * never changes which labels collide. Lower-casing first folds ẞ to SS.
 */
export function toLabelKey(label) {
  return label.normalize('NFKC').trim().toLowerCase().toUpperCase().normalize('NFKC').replaceAll('İ', 'I');
}

// A code point with the combining marks, variation selectors, skin tones and joined emoji after it, or a flag.
// Hermes lacks Intl.Segmenter.
const GRAPHEME_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|\S(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D\S)*/gu;

/** Returns the first characters of the first two words, or the first two characters of a single word. */
export function getLabelInitials(label) {
  const words = label.split(/[\s.]+/).filter(Boolean);
  const graphemes =
    words.length > 1 ? words.map((word) => word.match(GRAPHEME_PATTERN)[0]) : label.match(GRAPHEME_PATTERN);

  return graphemes.slice(0, 2).join('').toUpperCase();
}
