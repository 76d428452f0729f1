// zod/mini is a fifth of the size of zod, and this schema is part of the site's first download.
import * as z from 'zod/mini';

import { normalizeCredential } from '@/utils/joinLink';

const LATIN_CHARACTERS = z.regex(/^[A-Z\d]*$/, 'client:join.errors.latinOnly');

export const joinSchema = z.object({
  username: z
    .string()
    .check(
      z.overwrite(normalizeCredential),
      z.minLength(1, 'client:join.errors.usernameRequired'),
      LATIN_CHARACTERS,
      z.length(6, 'client:join.errors.usernameLength'),
    ),
  // A short password is still sent, because every wrong password counts toward the lockout.
  password: z
    .string()
    .check(
      z.overwrite(normalizeCredential),
      z.minLength(1, 'client:join.errors.passwordRequired'),
      LATIN_CHARACTERS,
      z.maxLength(32, 'client:join.errors.passwordLength'),
    ),
});
