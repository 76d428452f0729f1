import { z } from 'zod';

import { normalizeText } from '@/utils/normalizeText';

export const SIGN_IN_CODE_LENGTH = 6;
export const DISPLAY_NAME_MAX_LENGTH = 100;

const CODE_IN_TEXT = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/;
const ADDRESS_IN_ANGLE_BRACKETS = /<(.+)>/;

/** Returns the digits of a typed or pasted code. From a pasted message, it takes the first group of six digits. */
export function extractSignInCode(text) {
  const normalizedText = normalizeText(text);

  return (CODE_IN_TEXT.exec(normalizedText)?.[1] ?? normalizedText).replace(/\D/g, '');
}

// Mail programs copy an address as "Name <address>" or as a mailto: link.
function normalizeEmail(text) {
  const normalizedText = normalizeText(text).trim().toLowerCase();

  return (ADDRESS_IN_ANGLE_BRACKETS.exec(normalizedText)?.[1] ?? normalizedText).replace(/^mailto:/, '');
}

export const emailSchema = z.object({
  // Only the shape is checked: zod's default pattern rejects internationalized addresses that the server accepts.
  email: z
    .string()
    .transform(normalizeEmail)
    .pipe(z.email({ error: 'account:welcome.emailInvalid', pattern: /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/ })),
});

export const signInCodeSchema = z.object({
  code: z.string().length(SIGN_IN_CODE_LENGTH, 'account:welcome.codeInvalid'),
});

export const displayNameSchema = z.object({
  displayName: z
    .string()
    .transform((name) => name.replace(/\s+/g, ' ').trim())
    .refine((name) => [...name].length <= DISPLAY_NAME_MAX_LENGTH, 'account:settings.displayNameTooLong')
    .transform((name) => name || null),
});
