export async function up(knex) {
  await knex.raw(`
    create index notifications_digest_idx on notifications (created_at)
    where not read and not is_mailed
      and template not in ('meeting_reminder', 'meeting_moved', 'meeting_cancelled');
  `);
}

export async function down(knex) {
  await knex.raw('drop index notifications_digest_idx');
}
