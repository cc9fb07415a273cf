import { randomUUID } from 'node:crypto';

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

export function getResetCode(mail) {
  return mail.text.match(/\b\d{6}\b/)[0];
}

export function getWrongResetCode(code) {
  return code === '000000' ? '111111' : '000000';
}
