import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { isPast } from 'date-fns/isPast';
import { startOfMinute } from 'date-fns/startOfMinute';
import { range } from 'es-toolkit';
import { deployTestPanel } from '../helpers/deployedPanel.js';
import { getResetCode, getWrongResetCode } from '../helpers/emails.js';
import { createHttpClient } from '../helpers/httpClient.js';
import { createTestComment, listItems, readBody } from '../helpers/records.js';
import { openSocket } from '../helpers/socketClient.js';
import { waitUntil } from '../helpers/waitUntil.js';

const MINUTE_TIMEOUT_MS = 90_000;

/** Creates a meeting whose reminder is due at the first full minute at least 5 s ahead. Returns the due time. */
async function scheduleReminder(admin) {
  const reminderAt = startOfMinute(addSeconds(new Date(), 65));
  await readBody(
    admin.post('/meetings').send({
      title: 'Design review',
      startAt: addMinutes(reminderAt, 5),
      endAt: addMinutes(reminderAt, 30),
      timeZone: 'UTC',
      participantIds: [],
      reminderMinutes: 5,
    }),
  );
  return reminderAt;
}

function waitForNotification(admin) {
  return waitUntil(async () => (await listItems(admin, '/notifications'))[0], MINUTE_TIMEOUT_MS);
}

test('delivers an event to a socket on another process', async (context) => {
  const { deployment, admin, ticket } = await deployTestPanel(context);
  const secondServer = await deployment.startServer();
  const socket = await openSocket(secondServer.url, admin.token);

  const comment = await createTestComment(admin, ticket);

  assert.deepEqual(await waitUntil(() => socket.frames[0]), { event: 'comment.new', payload: comment });
});

test('runs a job that a cluster worker has queued', async (context) => {
  const { deployment, admin } = await deployTestPanel(context, { settings: { WEB_CONCURRENCY: '2' } });

  await readBody(admin.post('/invites').send({ email: 'marek@example.com', role: 'team' }));

  const mail = await waitUntil(() => deployment.smtpSink.mails[0]);
  assert.equal(mail.to.text, 'marek@example.com');
});

test('counts reset attempts across processes', async (context) => {
  const { deployment, server, admin } = await deployTestPanel(context);
  const clients = [server, await deployment.startServer()].map(({ url }) => createHttpClient(url));
  const { email, password } = admin;
  await readBody(clients[0].post('/auth/reset/request').send({ email }));
  const code = getResetCode(await waitUntil(() => deployment.smtpSink.mails[0]));
  const wrongAttempt = { email, password, code: getWrongResetCode(code) };
  await Promise.all(
    range(5).map((index) => clients[index % 2].post('/auth/reset/confirm').send(wrongAttempt)),
  );

  const response = await clients[1].post('/auth/reset/confirm').send({ email, password, code });

  assert.equal(response.status, 403);
});

test('counts wrong passwords across processes', async (context) => {
  const { deployment, server, admin } = await deployTestPanel(context);
  const clients = [server, await deployment.startServer()].map(({ url }) => createHttpClient(url));
  const { email, password } = admin;
  await Promise.all(
    range(10).map((index) => clients[index % 2].post('/auth/login').send({ email, password: 'wrong' })),
  );

  const response = await clients[1].post('/auth/login').send({ email, password });

  assert.equal(response.status, 429);
});

test('sends one reminder from two processes', async (context) => {
  const { deployment, server, admin } = await deployTestPanel(context);
  const secondServer = await deployment.startServer();

  await scheduleReminder(admin);
  await waitForNotification(admin);

  // A process finishes its scan before it exits.
  await Promise.all([server.stopServer(), secondServer.stopServer()]);
  await deployment.startServer({ PORT: server.port });
  assert.equal((await listItems(admin, '/notifications')).length, 1);
});

test("sends one reminder after a restart across the reminder's minute", async (context) => {
  const { deployment, server, admin } = await deployTestPanel(context);
  const reminderAt = await scheduleReminder(admin);

  await server.stopServer('SIGKILL');
  await waitUntil(() => isPast(reminderAt), MINUTE_TIMEOUT_MS);
  await deployment.startServer({ PORT: server.port });

  await waitForNotification(admin);
  assert.equal((await listItems(admin, '/notifications')).length, 1);
});
