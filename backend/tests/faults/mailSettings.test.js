import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDeployment } from '../helpers/deployment.js';
import { startSmtpSink } from '../helpers/smtpSink.js';
import { waitUntil } from '../helpers/waitUntil.js';

test('logs one line at start for a wrong SMTP password, and serves requests', async (context) => {
  const deployment = await createDeployment();
  const sink = await startSmtpSink({
    disabledCommands: ['STARTTLS'],
    onAuth: (_auth, _session, callback) => callback(new Error('Wrong password')),
  });
  context.after(() => Promise.all([deployment.destroyDeployment(), sink.stopSink()]));

  const server = await deployment.startServer({ SMTP_URL: sink.url.replace('//', '//kwitek:secret@') });

  const lines = await waitUntil(() => server.getOutput().match(/^SMTP_URL: .* user name or password/gm));
  assert.equal(lines.length, 1);
  assert.equal((await fetch(`${server.url}/health`)).status, 200);
});
