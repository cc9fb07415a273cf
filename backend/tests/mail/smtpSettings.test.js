import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { attemptAsync } from 'es-toolkit';
import nodemailer from 'nodemailer';
import { findMailSettingsError } from '../../src/mail/settingsCheck.js';
import { buildSmtpOptions, isPermanentSmtpError } from '../../src/mail/transport.js';
import { createSmtpError, startSmtpSink } from '../helpers/smtpSink.js';

const SENDER = 'kwitek@example.com';
const PASSWORD = 'smtp-secret';
const MAIL = { from: SENDER, to: 'anna@example.com', text: 'Hello' };
// smtp-server's default certificate is self-signed.
const TRUST_QUERY = '?tls.rejectUnauthorized=false';

/** Starts a server that offers STARTTLS, requires `PASSWORD`, accepts only `SENDER` and records each login. */
async function startAuthenticatingSink(context, serverOptions) {
  const logins = [];
  const sink = await startSmtpSink({
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth({ username, password }, session, callback) {
      logins.push({ isEncrypted: session.secure });
      callback(null, { user: password === PASSWORD ? username : null });
    },
    onMailFrom({ address }, _session, callback) {
      callback(address === SENDER ? null : createSmtpError(553, 'Not your address'));
    },
    ...serverOptions,
  });
  context.after(sink.stopSink);
  return Object.assign(sink, { logins, port: new URL(sink.url).port });
}

/** Takes the options for a remote host, and connects to `sink` with them. */
function createRemoteTransport(sink, query = '') {
  const options = buildSmtpOptions(`smtp://kwitek:${PASSWORD}@smtp.example.com:${sink.port}${query}`);
  return nodemailer.createTransport({ ...options, host: '127.0.0.1' });
}

function checkSettings(sink, { password = PASSWORD, sender = SENDER } = {}) {
  return findMailSettingsError({
    SMTP_URL: `smtp://kwitek:${password}@127.0.0.1:${sink.port}${TRUST_QUERY}`,
    MAIL_FROM: `Kwitek <${sender}>`,
  });
}

for (const [smtpUrl, expected] of [
  ['smtp://user:password@smtp.example.com:587', true],
  ['smtp://user:password@127.0.0.1.example.com', true],
  ['smtp://user:password@smtp.example.com?requireTLS=false', false],
  ['smtp://smtp.example.com', false],
  ['smtp://user:password@LOCALHOST', false],
  ['smtp://user:password@127.0.0.1', false],
  ['smtp://user:password@[::1]', false],
]) {
  test(`sets requireTLS to ${expected} for ${smtpUrl}`, () => {
    assert.equal(buildSmtpOptions(smtpUrl).requireTLS, expected);
  });
}

test('logs in after STARTTLS and delivers the mail', async (context) => {
  const sink = await startAuthenticatingSink(context);

  await createRemoteTransport(sink, TRUST_QUERY).sendMail(MAIL);

  assert.deepEqual([sink.logins, sink.mails.length], [[{ isEncrypted: true }], 1]);
});

test('sends no password to a server without STARTTLS', async (context) => {
  const sink = await startAuthenticatingSink(context, { disabledCommands: ['STARTTLS'] });

  await assert.rejects(createRemoteTransport(sink).sendMail(MAIL), { code: 'ETLS' });

  assert.deepEqual(sink.logins, []);
});

test('sends no password to a server with an untrusted certificate', async (context) => {
  const sink = await startAuthenticatingSink(context);

  await assert.rejects(createRemoteTransport(sink).sendMail(MAIL), /certificate/);

  assert.deepEqual(sink.logins, []);
});

/** Builds a handler of smtp-server, whose last parameter is always the callback. */
function createRefusingHandler(responseCode, message) {
  return (...parameters) => parameters.at(-1)(createSmtpError(responseCode, message));
}

for (const [description, serverOptions, expected] of [
  ['connection', { onConnect: createRefusingHandler(554, 'Address blocked') }, false],
  ['login', { onAuth: createRefusingHandler(535, 'Wrong password') }, false],
  ['sender', { onMailFrom: createRefusingHandler(553, 'Not your address') }, false],
  ['sender at RCPT TO', { onRcptTo: createRefusingHandler(553, 'Sender address rejected') }, false],
  ['recipient', { onRcptTo: createRefusingHandler(550, 'No such user') }, true],
]) {
  test(`treats a refused ${description} as ${expected ? 'permanent' : 'temporary'}`, async (context) => {
    const sink = await startAuthenticatingSink(context, serverOptions);

    const [error] = await attemptAsync(() => createRemoteTransport(sink, TRUST_QUERY).sendMail(MAIL));

    assert.equal(isPermanentSmtpError(error), expected);
  });
}

test('accepts valid settings without delivering a mail', async (context) => {
  const sink = await startAuthenticatingSink(context);

  const error = await checkSettings(sink);

  await sink.stopSink();
  assert.deepEqual([error, sink.mails], [null, []]);
});

test('names MAIL_FROM for a sender that is refused in the reply to RCPT TO', async (context) => {
  // smtp-server cannot send this reply, because it checks the recipient's syntax first.
  const server = createServer((socket) => {
    socket.write('220 Ready\r\n');
    socket.on('data', (line) =>
      socket.write(/^RCPT/.test(line) ? '553 Sender address rejected\r\n' : '250 OK\r\n'),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());

  assert.match(await checkSettings(server.address()), /^MAIL_FROM: /);
});

test('names SMTP_URL for a wrong password, and omits the password', async (context) => {
  const error = await checkSettings(await startAuthenticatingSink(context), { password: 'wrong-secret' });

  assert.match(error, /^SMTP_URL: the mail server refused the user name or password \(.*535.*\)$/);
  assert.doesNotMatch(error, /wrong-secret/);
});

test('names MAIL_FROM for a refused sender', async (context) => {
  const error = await checkSettings(await startAuthenticatingSink(context), { sender: 'other@example.com' });

  assert.equal(error, 'MAIL_FROM: the mail server refused the sender (553 Not your address)');
});

test('names SMTP_URL for an unavailable server', async (context) => {
  const sink = await startAuthenticatingSink(context);
  sink.isAvailable = false;

  assert.match(await checkSettings(sink), /^SMTP_URL: cannot connect to the mail server/);
});
