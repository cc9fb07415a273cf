import nodemailer from 'nodemailer';
import { getEnvironment } from '../config/environment.js';

// With nodemailer's defaults, an unresponsive server would hold a job for up to 10 minutes.
const CONNECTION_TIMEOUT_MS = 15_000;
const IDLE_TIMEOUT_MS = 60_000;

export function createSmtpTransport() {
  return nodemailer.createTransport({
    url: getEnvironment().SMTP_URL,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: IDLE_TIMEOUT_MS,
  });
}
