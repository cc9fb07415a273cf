import { db } from '@kwitek/backend/src/config/database.js';
import { markEmailVerified } from '@kwitek/backend/src/models/user.model.js';

/** Returns an API client whose methods resolve to parsed JSON or a Buffer, and reject on a non-2xx status. */
export function createApiClient(apiUrl, token) {
  async function sendRequest(method, path, { headers, body }) {
    const authorization = token && { Authorization: `Bearer ${token}` };
    const response = await fetch(apiUrl + path, { method, body, headers: { ...authorization, ...headers } });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
  }

  function sendJson(method, path, body) {
    const options = body
      ? { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }
      : {};
    return sendRequest(method, path, options);
  }

  function uploadMedia(mediaType, { name, buffer }) {
    const body = new FormData();
    body.append('name', name);
    body.append('file', new Blob([buffer]));
    return sendRequest('POST', `/media?mediaType=${mediaType}`, { body });
  }

  return {
    sendJson,
    uploadMedia,
    get: (path) => sendJson('GET', path),
    post: (path, body) => sendJson('POST', path, body),
    patch: (path, body) => sendJson('PATCH', path, body),
    delete: (path, body) => sendJson('DELETE', path, body),
    uploadPhoto: (file) => uploadMedia('photo', file),
    uploadFile: (file) => uploadMedia('file', file),
  };
}

/** A member is a signed-in API client together with its user's fields and password. Its address is confirmed. */
async function createMember(apiUrl, { token, user, panel }, password) {
  await markEmailVerified(db, user);
  return { ...createApiClient(apiUrl, token), ...user, password, panelId: panel.id, apiUrl };
}

export async function signUpAdmin(apiUrl, profile) {
  const signInResult = await createApiClient(apiUrl).post('/auth/signup', profile);
  return createMember(apiUrl, signInResult, profile.password);
}

/** Invites `profile.email` to the admin's panel and accepts the invite. */
export async function inviteMember(admin, { email, role, projectIds, ...profile }) {
  const { code } = await admin.post('/invites', { email, role, projectIds });
  const signInResult = await createApiClient(admin.apiUrl).post('/auth/invite/accept', { code, ...profile });
  return createMember(admin.apiUrl, signInResult, profile.password);
}
