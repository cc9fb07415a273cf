const TOKEN_KEY = 'kwitek.token';
const RETIRED_TOKENS_KEY = 'kwitek.retiredTokens';

export function readToken(secureStorage) {
  return secureStorage.getItem(TOKEN_KEY);
}

export function writeToken(secureStorage, token) {
  return secureStorage.setItem(TOKEN_KEY, token);
}

export function deleteToken(secureStorage) {
  return secureStorage.removeItem(TOKEN_KEY);
}

/** Lists the tokens that the app no longer uses and the server has not revoked yet. */
export async function listRetiredTokens(secureStorage) {
  return JSON.parse((await secureStorage.getItem(RETIRED_TOKENS_KEY)) ?? '[]');
}

export async function retireToken(secureStorage, token) {
  const retiredTokens = await listRetiredTokens(secureStorage);
  await secureStorage.setItem(RETIRED_TOKENS_KEY, JSON.stringify([...retiredTokens, token]));
}

export async function deleteRetiredToken(secureStorage, token) {
  const retiredTokens = await listRetiredTokens(secureStorage);
  const remainingTokens = retiredTokens.filter((retiredToken) => retiredToken !== token);
  await secureStorage.setItem(RETIRED_TOKENS_KEY, JSON.stringify(remainingTokens));
}
