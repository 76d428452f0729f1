import { normalizeText } from '@/utils/normalizeText';

// Includes the minus sign, and the long-vowel mark that a Japanese keyboard types for a hyphen.
const SEPARATOR_PATTERN = /[\s\p{P}\u2212\u30fc]/gu;

// Social apps insert a query string before the fragment.
const JOIN_LINK_PATTERN = /\/join\/?(?:\?[^#\s]*)?#((?:[a-z\d][ -]?){7}[a-z\d])(?![a-z\d])/i;

// Browsers percent-encode non-ASCII characters in a fragment, and some mail programs encode the "#".
function decodeEscapes(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Converts a typed or pasted join code, username or password to the form that the server generated. */
export function normalizeCredential(text) {
  return normalizeText(text).replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Returns the code of the first join link in `text`, which may be a whole invitation, or null if it has none. */
export function parseJoinCode(text) {
  const match = JOIN_LINK_PATTERN.exec(normalizeText(decodeEscapes(text)));

  return match && normalizeCredential(match[1]);
}

/** Describes an opened join link. It is incomplete if its fragment is not a whole code. */
export function parseJoinLink(url) {
  const joinCode = parseJoinCode(url);

  return { joinCode, isIncomplete: joinCode === null && /#./.test(url) };
}
