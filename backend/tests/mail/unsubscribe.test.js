import assert from 'node:assert/strict';
import { test } from 'node:test';
import nodemailer from 'nodemailer';
import { db } from '../../src/config/database.js';
import { createTestEmail } from '../helpers/emails.js';
import { createApiClient, createPanelWithTicket } from '../helpers/members.js';
import { listMailsAfter } from '../helpers/notifications.js';
import { createTestComment, readBody } from '../helpers/records.js';

const anonymousCaller = createApiClient();

async function createPanelWithMail() {
  const panel = await createPanelWithTicket();
  await createTestComment(panel.team, panel.ticket);
  const [mail] = await listMailsAfter(15, panel.client);
  return { ...panel, mail, path: mail.text.match(/\/unsubscribe\?\S+/)[0] };
}

async function isSubscribed(member) {
  return (await readBody(member.get('/me/notification-settings'))).emailDigest;
}

test('gives notification mail the headers of RFC 8058, and says that replies are not read', async () => {
  const { mail, path } = await createPanelWithMail();

  const { message } = await nodemailer
    .createTransport({ streamTransport: true, buffer: true })
    .sendMail(mail);

  assert.ok(message.includes(`List-Unsubscribe: <https://kwitek.example${path}>`));
  assert.ok(message.includes('List-Unsubscribe-Post: List-Unsubscribe=One-Click'));
  assert.match(mail.text, /Replies to this e-mail are not read/);
});

test("changes nothing on a GET, and shows the form in the reader's language", async () => {
  const { client, path } = await createPanelWithMail();
  await readBody(client.patch('/me').send({ language: 'pl' }));

  await anonymousCaller.get(path).expect(200, /<html lang="pl">.*<form method="post">/s);

  assert.equal(await isSubscribed(client), true);
});

for (const [encoding, addBody] of [
  ['URL-encoded', (request) => request.type('form').send('List-Unsubscribe=One-Click')],
  ['multipart', (request) => request.field('List-Unsubscribe', 'One-Click')],
]) {
  test(`stops notification mail after a ${encoding} one-click POST`, async () => {
    const { team, client, ticket, mail, path } = await createPanelWithMail();

    await addBody(anonymousCaller.post(path)).expect(200, /E-mails are off/);

    await createTestComment(team, ticket, { isQuestion: true });
    assert.deepEqual(await listMailsAfter(180, client), [mail]);
    assert.equal(await isSubscribed(client), false);
  });
}

test("returns a 404 page for a missing, damaged or other user's token", async () => {
  const { team, client, path } = await createPanelWithMail();
  const invalidPaths = [
    '/unsubscribe',
    '/unsubscribe?token=a%00&token=b',
    path.slice(0, -1),
    path.replace(client.id, team.id),
  ];

  for (const invalidPath of invalidPaths)
    await anonymousCaller.post(invalidPath).expect(404, /nothing was changed/);

  assert.deepEqual([await isSubscribed(team), await isSubscribed(client)], [true, true]);
});

test('rejects a token that was mailed to a former address', async () => {
  const { client, path } = await createPanelWithMail();
  await db('users').where('id', client.id).update({ email: createTestEmail() });

  await anonymousCaller.post(path).expect(404);

  assert.equal(await isSubscribed(client), true);
});
