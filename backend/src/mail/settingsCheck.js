import { once } from 'node:events';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import parseAddresses from 'nodemailer/lib/addressparser';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import { buildSmtpOptions, isRecipientRefused } from './transport.js';

// A recipient without a domain ends the transaction once the server has judged the sender.
const UNDELIVERABLE_RECIPIENT = 'kwitek-settings-check';

/** Resolves if the server asks for the message. None follows, so nothing is delivered. */
function sendEnvelope(connection, envelope) {
  return new Promise((resolve, reject) => connection.send(envelope, new Readable({ read: resolve }), reject));
}

/** nodemailer's `verify` stops after the login, and so misses a refused sender. */
async function runHandshake(connection, auth, sender) {
  await promisify(connection.connect).call(connection);
  if (auth && connection.allowsAuth) await promisify(connection.login).call(connection, auth);
  await sendEnvelope(connection, { from: sender, to: UNDELIVERABLE_RECIPIENT });
}

function describeSmtpError({ code, command, message, response }) {
  if (code === 'EAUTH') return `SMTP_URL: the mail server refused the user name or password (${message})`;
  if (code === 'ETLS') return `SMTP_URL: cannot start TLS with the mail server (${message})`;
  if (code !== 'EENVELOPE') return `SMTP_URL: cannot connect to the mail server (${message})`;
  if (isRecipientRefused({ command, response })) return null;
  return `MAIL_FROM: the mail server refused the sender (${response})`;
}

/** Returns one line that names the setting which prevents sending, or null. */
export async function findMailSettingsError({ SMTP_URL, MAIL_FROM }) {
  const options = buildSmtpOptions(SMTP_URL);
  const [{ address: sender }] = parseAddresses(MAIL_FROM);
  const connection = new SMTPConnection(options);
  try {
    // `once` rejects when the connection emits `error`.
    await Promise.race([once(connection, 'end'), runHandshake(connection, options.auth, sender)]);
    return null;
  } catch (error) {
    return describeSmtpError(error)?.replace(/\s+/g, ' ') ?? null;
  } finally {
    connection.close();
  }
}
