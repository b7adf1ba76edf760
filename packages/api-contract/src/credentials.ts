import { type } from 'arktype';
import { isStorableText } from './primitives';

// Each rejection has two texts: the server reports `expected`, and a form shows `message` beside its field.

export const INVITE_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 30;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const EMAILED_CODE_LENGTH = 6;
export const EMAILED_CODE_LIFETIME_MINUTES = 15;

const MAX_EMAIL_LENGTH = 254;
// arktype's `string.email` rejects the apostrophe of o'neil@example.org.
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;
const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const EMAILED_CODE_PATTERN = new RegExp(`^\\d{${EMAILED_CODE_LENGTH}}$`);
const SPACES_AND_DASHES = /[\s\u2010-\u2015\u2212-]/g;

/** Ignores case, spaces and dashes, and reads 0 as O and 1 as I. */
export function normalizeInviteCode(text: string): string {
  return text.replace(SPACES_AND_DASHES, '').toUpperCase().replaceAll('0', 'O').replaceAll('1', 'I');
}

export const inviteCodeSchema = type.string.pipe(normalizeInviteCode).narrow(
  (code, context) =>
    INVITE_CODE_PATTERN.test(code) ||
    context.reject({
      expected: `${INVITE_CODE_LENGTH} characters from A-Z and 2-9`,
      message: `A code has ${INVITE_CODE_LENGTH} characters: A–Z and 2–9`,
    }),
);

export const emailSchema = type.string
  .pipe((text) => text.trim().toLowerCase())
  .narrow(
    (email, context) =>
      (email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)) ||
      context.reject({ expected: 'an email address', message: 'Enter an email address like name@example.org' }),
  );

const PASSWORD_LENGTH_RANGE = `${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`;

const passwordTextSchema = type.string.narrow(
  (password, context) =>
    isStorableText(password) ||
    context.reject({ expected: 'well-formed text without NUL', message: "That password has a character we can't use" }),
);

export const newPasswordSchema = passwordTextSchema.narrow((password, context) => {
  const characterCount = Array.from(password).length;
  if (characterCount < MIN_PASSWORD_LENGTH) {
    return context.reject({
      expected: PASSWORD_LENGTH_RANGE,
      message: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
    });
  }
  if (characterCount > MAX_PASSWORD_LENGTH) {
    return context.reject({
      expected: PASSWORD_LENGTH_RANGE,
      message: `Use at most ${MAX_PASSWORD_LENGTH} characters`,
    });
  }
  return true;
});

/** At sign-in, a password of the wrong length is a wrong password and not a malformed request. */
export const currentPasswordSchema = passwordTextSchema.narrow(
  (password, context) => password !== '' || context.reject({ expected: 'non-empty', message: 'Enter your password' }),
);

export const emailedCodeSchema = type.string
  .pipe((text) => text.replace(SPACES_AND_DASHES, ''))
  .narrow(
    (code, context) =>
      EMAILED_CODE_PATTERN.test(code) ||
      context.reject({
        expected: `${EMAILED_CODE_LENGTH} digits`,
        message: `Enter the ${EMAILED_CODE_LENGTH}-digit code from the email`,
      }),
  );
