export async function up(knex) {
  await knex.raw(`
    create index notifications_retention_idx on notifications (created_at) where read;
    create index on invites (expires_at);
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
