import nodemailer from 'nodemailer';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import { getEnvironment } from '../config/environment.js';

// With nodemailer's defaults, an unresponsive server would hold a job for up to 10 minutes.
const CONNECTION_TIMEOUT_MS = 15_000;
const IDLE_TIMEOUT_MS = 60_000;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|::1)$/;

/** Credentials leave this machine only over TLS. A query parameter of `smtpUrl` overrides any option. */
export function buildSmtpOptions(smtpUrl) {
  const urlOptions = parseConnectionUrl(smtpUrl);
  return {
    requireTLS: Boolean(urlOptions.auth) && !LOOPBACK_HOST_PATTERN.test(urlOptions.host),
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: IDLE_TIMEOUT_MS,
    ...urlOptions,
  };
}

export function createSmtpTransport() {
  return nodemailer.createTransport(buildSmtpOptions(getEnvironment().SMTP_URL));
}

/** Postfix also reports a refused sender in its reply to `RCPT TO`. */
export function isRecipientRefused({ command, response }) {
  return command === 'RCPT TO' && !/sender/i.test(response);
}

/** A refused connection, login or sender is not permanent: the mail goes out once the settings are corrected. */
export function isPermanentSmtpError(error) {
  return error.responseCode >= 500 && (isRecipientRefused(error) || error.command === 'DATA');
}
