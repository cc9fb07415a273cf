import { noop } from 'es-toolkit';

const TOKEN_KEY = 'kwitek.token';
const REVOCATION_QUEUE_KEY = 'kwitek.retiredTokens';

export function readToken(secureStorage) {
  return secureStorage.getItem(TOKEN_KEY);
}

export function writeToken(secureStorage, token) {
  return secureStorage.setItem(TOKEN_KEY, token);
}

/** If the iOS keychain refuses, `restoreSession` deletes the token at the next start. */
export function deleteToken(secureStorage) {
  return secureStorage.removeItem(TOKEN_KEY).catch(noop);
}

/** Lists the tokens that the app no longer uses and the server has not revoked yet. */
export async function listTokensToRevoke(secureStorage) {
  return JSON.parse((await secureStorage.getItem(REVOCATION_QUEUE_KEY)) ?? '[]');
}

export async function queueTokenRevocation(secureStorage, token) {
  const queuedTokens = await listTokensToRevoke(secureStorage);
  await secureStorage.setItem(REVOCATION_QUEUE_KEY, JSON.stringify([...queuedTokens, token]));
}

export async function dequeueTokenRevocation(secureStorage, token) {
  const queuedTokens = await listTokensToRevoke(secureStorage);
  const remainingTokens = queuedTokens.filter((queuedToken) => queuedToken !== token);
  await secureStorage.setItem(REVOCATION_QUEUE_KEY, JSON.stringify(remainingTokens));
}
