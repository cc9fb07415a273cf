import { pingDatabase } from '../config/database.js';

export async function getHealth(_request, response) {
  await pingDatabase();
  response.json({ status: 'ok' });
}
