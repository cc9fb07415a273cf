export async function up(knex) {
  await knex.raw(`
    drop function publish_notifications cascade;
    alter table notifications alter constraint notifications_ticket_id_fkey not deferrable;

    -- The predicates of these two indexes repeat rules that the code owns.
    drop index notifications_staff_only_idx, notifications_digest_idx;
    create index notifications_digest_idx on notifications (created_at) where not read and not is_mailed;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
