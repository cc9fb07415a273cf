import argon2 from 'argon2';

// 19 MiB and two passes on one thread, so that concurrent sign-ins leave memory and cores for other requests.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Keyboards differ in whether they send a letter such as `ż` as one code point or as two. */
function normalizePassword(password) {
  return password.normalize('NFC');
}

export function hashPassword(password) {
  return argon2.hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** `credentials` is undefined for an unknown address, and has no hash for a deleted account. */
export async function verifyPassword(credentials, password) {
  if (!credentials?.passwordHash) return false;
  return argon2.verify(credentials.passwordHash, normalizePassword(password));
}
