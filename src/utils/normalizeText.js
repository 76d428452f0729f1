import { normalizeDigits } from '@/utils/normalizeDigits';

// Soft hyphen, direction marks and zero-width characters, which messengers add around left-to-right text.
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Converts full-width characters and non-Latin digits to ASCII, and removes invisible characters. */
export function normalizeText(text) {
  return normalizeDigits(text.normalize('NFKC')).replace(INVISIBLE_CHARACTER_PATTERN, '');
}
