export async function up(knex) {
  // The transaction that inserts a ticket gives it a number in its last step.
  await knex.raw('alter table tickets alter number drop not null');
}

export { rejectRollback as down } from '../src/config/database.js';
