export async function up(knex) {
  await knex.raw(`
    -- The creation time of the oldest message whose unread notification this chat notification replaced.
    alter table notifications add unread_since timestamptz(3);
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
