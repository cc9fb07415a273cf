import { db } from '../config/database.js';

export async function getHealth(_request, response) {
  await db.raw('select 1');
  response.json({ status: 'ok' });
}
