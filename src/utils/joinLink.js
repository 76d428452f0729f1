import { normalizeDigits } from '@/utils/normalizeDigits';

// Soft hyphen, direction marks and zero-width characters, which messengers add around left-to-right text.
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Includes the minus sign, and the long-vowel mark that a Japanese keyboard types for a hyphen.
const SEPARATORS = /[\s\p{P}\u2212\u30fc]/gu;

// Social apps insert a query string before the fragment, and some mail programs escape the "#".
const JOIN_LINK = /\/join\/?(?:\?[^#\s]*)?(?:#|%23)((?:[a-z\d][ -]?){7}[a-z\d])(?![a-z\d])/i;

function normalizeText(text) {
  return normalizeDigits(text.normalize('NFKC')).replace(INVISIBLE_CHARACTERS, '');
}

/** Converts a typed or pasted join code, username or password to the form that the server generated. */
export function normalizeCredential(text) {
  return normalizeText(text).replace(SEPARATORS, '').toUpperCase();
}

/** Returns the code of the first join link in `text`, which may be a whole invitation, or null if it has none. */
export function parseJoinCode(text) {
  const match = JOIN_LINK.exec(normalizeText(text));

  return match && normalizeCredential(match[1]);
}
