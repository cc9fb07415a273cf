export async function up(knex) {
  await knex.raw(`
    -- The key of the request that inserted the row. A request that is merged into the invite has another key.
    alter table invites add idempotency_key uuid;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
