import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range, uniq } from 'es-toolkit';
import { deployTestPanel } from '../helpers/deployedPanel.js';
import { spawnServer } from '../helpers/deployment.js';
import { getResetCode } from '../helpers/emails.js';
import { createHttpClient } from '../helpers/httpClient.js';
import { readBody } from '../helpers/records.js';
import { openSocket } from '../helpers/socketClient.js';
import { createTestEnvironment } from '../helpers/testEnvironment.js';
import { waitUntil } from '../helpers/waitUntil.js';

for (const [description, settings, expectedOutput] of [
  ['DATABASE_URL is missing', { DATABASE_URL: undefined }, /^DATABASE_URL must be set to .*\n$/],
  ['SMTP_URL is malformed', { SMTP_URL: 'smtp://127.0.0.1:port' }, /^SMTP_URL must be set to .*\n$/],
  ['PUBLIC_URL has no scheme', { PUBLIC_URL: 'kwitek.example' }, /^PUBLIC_URL must be set to an http/],
  ['JWT_SECRET is short', { JWT_SECRET: 'short' }, /^JWT_SECRET must be set to .*32 characters\n$/],
  ['PORT is not a number', { PORT: 'http' }, /^PORT must be set to an integer .*\n$/],
  ['TRUST_PROXY is not an address', { TRUST_PROXY: 'true' }, /^TRUST_PROXY must be set to .*\n$/],
  ['migrations are pending', {}, /^DATABASE_URL has \d+ pending migrations.*\n$/],
]) {
  test(`exits with one line when ${description}`, async (context) => {
    const environment = await createTestEnvironment();
    context.after(environment.destroyEnvironment);

    const server = spawnServer({ ...environment.settings, ...settings });

    assert.equal(await server.waitForExitCode(), 1);
    assert.match(server.getOutput(), expectedOutput);
  });
}

test('returns 429 once an address exceeds AUTH_RATE_LIMIT', async (context) => {
  const { admin } = await deployTestPanel(context, { settings: { AUTH_RATE_LIMIT: '1' } });

  const response = await admin.post('/auth/login').send({ email: admin.email, password: admin.password });

  assert.deepEqual([response.status, response.body.code], [429, 'rate_limited']);
});

test('admits 30 colleagues from one address by default, each after a mistyped code', async (context) => {
  const { server, admin } = await deployTestPanel(context, { settings: { AUTH_RATE_LIMIT: undefined } });
  const statuses = [];

  for (const index of range(30)) {
    const email = `colleague${index}@example.com`;
    const invite = await readBody(admin.post('/invites').send({ email, role: 'client' }));
    for (const code of ['MISTYPED', invite.code]) {
      const request = createHttpClient(server.url).post('/auth/invite/accept');
      statuses.push((await request.send({ code, name: 'Anna', password: admin.password })).status);
    }
  }

  assert.deepEqual(uniq(statuses), [403, 201]);
});

test('counts neither a panel switch nor a sign-out against AUTH_RATE_LIMIT', async (context) => {
  const { admin } = await deployTestPanel(context, { settings: { AUTH_RATE_LIMIT: '1' } });
  const { id: panelId } = await readBody(admin.get('/panel'));

  assert.equal((await admin.post('/auth/switch-panel').send({ panelId })).status, 200);
  assert.equal((await admin.post('/auth/logout')).status, 204);
});

test('returns 429 once a user exceeds API_RATE_LIMIT', async (context) => {
  const { admin } = await deployTestPanel(context, { settings: { API_RATE_LIMIT: '2' } });

  const response = await admin.get('/tickets');

  assert.deepEqual([response.status, response.body.code], [429, 'rate_limited']);
});

test('logs no token, password or code', async (context) => {
  const { deployment, server, admin } = await deployTestPanel(context);
  const { email, password, token } = admin;
  await openSocket(server.url, token);
  await admin.get('/ws').query({ token });
  await admin.post('/auth/login').type('json').send(`{"password": ${password}}`);
  await readBody(admin.post('/auth/reset/request').send({ email }));
  const resetCode = getResetCode(await waitUntil(() => deployment.smtpSink.mails[0]));
  const invite = await readBody(admin.post('/invites').send({ email: 'marek@example.com', role: 'team' }));
  await readBody(admin.post('/auth/invite/accept').send({ code: invite.code, name: 'Marek', password }));
  await readBody(admin.post('/auth/reset/confirm').send({ email, code: resetCode, password }));

  await server.stopServer();

  assert.match(server.getOutput(), /POST \/auth\/reset\/confirm 204/);
  assert.deepEqual(
    [token, password, resetCode, invite.code].filter((secret) => server.getOutput().includes(secret)),
    [],
  );
});
