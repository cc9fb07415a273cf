import { pingDatabase } from '../config/database.js';

export async function getHealth() {
  await pingDatabase();
  return { status: 'ok' };
}
