import * as z from 'zod/mini';

import { normalizeText } from '@/utils/normalizeText';

export const SIGN_IN_CODE_LENGTH = 6;
export const DISPLAY_NAME_MAX_LENGTH = 100;

const SIGN_IN_CODE_PATTERN = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/;
const BRACKETED_ADDRESS_PATTERN = /<(.+)>/;
// Only the shape is checked: zod's own pattern rejects internationalized addresses that the server accepts.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

/** Returns the digits of a typed or pasted code. From a pasted message, it takes the first group of six digits. */
export function extractSignInCode(text) {
  const normalizedText = normalizeText(text);

  return (SIGN_IN_CODE_PATTERN.exec(normalizedText)?.[1] ?? normalizedText).replace(/\D/g, '');
}

// Mail programs copy an address as "Name <address>" or as a mailto: link.
function normalizeEmail(text) {
  const normalizedText = normalizeText(text).trim().toLowerCase();

  return (BRACKETED_ADDRESS_PATTERN.exec(normalizedText)?.[1] ?? normalizedText).replace(/^mailto:/, '');
}

export const emailSchema = z.object({
  email: z.string().check(z.overwrite(normalizeEmail), z.regex(EMAIL_PATTERN, 'account:welcome.emailInvalid')),
});

export const signInCodeSchema = z.object({
  code: z.string().check(z.length(SIGN_IN_CODE_LENGTH, 'account:welcome.codeInvalid')),
});

export const displayNameSchema = z.object({
  displayName: z.pipe(
    z.string().check(
      z.overwrite((name) => name.replace(/\s+/g, ' ').trim()),
      z.refine((name) => [...name].length <= DISPLAY_NAME_MAX_LENGTH, 'account:settings.displayNameTooLong'),
    ),
    z.transform((name) => name || null),
  ),
});
