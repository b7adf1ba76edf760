import { hash, verify } from '@node-rs/argon2';

// OWASP's parameters for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether they send an accented letter as one code point or two.
const UNICODE_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM), ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize(UNICODE_FORM));
  await hashPassword(password);
  return false;
}
