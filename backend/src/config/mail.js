import nodemailer from 'nodemailer';
import { getEnvironment } from './environment.js';

export function createSmtpTransport() {
  return nodemailer.createTransport(getEnvironment().SMTP_URL);
}
