// The public view graphile_worker.jobs has no payload.
const QUEUED_DIGESTS_SQL = `
  select id, payload from graphile_worker.jobs join graphile_worker._private_jobs using (id)
  where task_identifier = 'sendDigestMail'`;

export async function up(knex) {
  await knex.raw(`
    -- The creation time of the oldest unmailed message whose notification this chat notification replaced.
    alter table notifications add unmailed_since timestamptz(3);

    -- A queued digest becomes one job per panel, which also names its chat messages.
    create temporary table queued_digests on commit drop as ${QUEUED_DIGESTS_SQL};
    select graphile_worker.add_job('sendDigestMail', json_build_object(
      'userId', user_id,
      'notificationIds', array_agg(notifications.id),
      'messageIds', coalesce(array_agg(message_id) filter (where template = 'chat'), '{}')
    ))
    from queued_digests
    cross join json_array_elements_text(payload -> 'notificationIds') as notification_id
    join notifications on notifications.id = notification_id::uuid
    group by queued_digests.id, user_id, panel_id;
    delete from graphile_worker._private_jobs where id in (select id from queued_digests);
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
