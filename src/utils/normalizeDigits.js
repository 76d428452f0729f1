// Arabic-Indic, Eastern Arabic-Indic and full-width digits. Each block starts at a multiple of 16.
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Replaces the digits of Arabic, Persian and East Asian keyboards with ASCII digits. */
export function normalizeDigits(text) {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}
