import { z } from 'zod';

import { i18n } from '@/i18n';

const CODE_LENGTH = 8;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
export const DISPLAY_NAME_LENGTH = { min: 3, max: 30 };

/** Counts code points, as the server does, so an emoji is one character. */
function countCharacters(text: string): number {
  return [...text].length;
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, i18n.t('auth.fields.emailInvalid'));

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .length(CODE_LENGTH, i18n.t('auth.fields.codeInvalid', { length: CODE_LENGTH }));

export const passwordSchema = z
  .string()
  .refine(
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    i18n.t('auth.fields.passwordTooShort', { length: MIN_PASSWORD_LENGTH }),
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    i18n.t('auth.fields.passwordTooLong'),
  );

export const displayNameSchema = z
  .string()
  .trim()
  .refine(
    (name) =>
      countCharacters(name) >= DISPLAY_NAME_LENGTH.min &&
      countCharacters(name) <= DISPLAY_NAME_LENGTH.max,
    i18n.t('auth.fields.displayNameInvalid', DISPLAY_NAME_LENGTH),
  );
