import supertest from 'supertest';

const METHODS = ['get', 'head', 'post', 'put', 'patch', 'delete'];

/** Returns a function per HTTP method that starts a supertest request, with `token` if there is one. */
export function createHttpClient(baseUrl, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return Object.fromEntries(
    METHODS.map((method) => [method, (path) => supertest(baseUrl)[method](path).set(headers)]),
  );
}
