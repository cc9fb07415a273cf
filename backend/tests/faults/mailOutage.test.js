import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deployTestPanel } from '../helpers/deployedPanel.js';
import { readBody } from '../helpers/records.js';
import { waitUntil } from '../helpers/waitUntil.js';

const RETRY_TIMEOUT_MS = 60_000;

async function inviteDuringOutage({ deployment: { smtpSink }, admin }) {
  smtpSink.isAvailable = false;
  await readBody(admin.post('/invites').send({ email: 'marek@example.com', role: 'team' }));
  await waitUntil(() => smtpSink.refusedConnectionCount > 0);
  return smtpSink;
}

test('sends a mail once the SMTP server is back', async (context) => {
  const smtpSink = await inviteDuringOutage(await deployTestPanel(context));

  smtpSink.isAvailable = true;

  const mail = await waitUntil(() => smtpSink.mails[0], RETRY_TIMEOUT_MS);
  assert.equal(mail.to.text, 'marek@example.com');
});

test('keeps an unsent mail across a restart', async (context) => {
  const panel = await deployTestPanel(context);
  const smtpSink = await inviteDuringOutage(panel);

  await panel.server.stopServer();
  smtpSink.isAvailable = true;
  await panel.deployment.startServer();

  const mail = await waitUntil(() => smtpSink.mails[0], RETRY_TIMEOUT_MS);
  assert.equal(mail.to.text, 'marek@example.com');
});
