export async function up(knex) {
  await knex.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      panel_id uuid not null,
      user_id uuid not null,
      type text not null,
      template text not null,
      params jsonb not null,
      actor_id uuid references users,
      target_id uuid,
      -- A notification is deleted with any record that one of these columns references.
      project_id uuid references projects on delete cascade,
      -- Deferred, because a new ticket is inserted after its notifications.
      ticket_id uuid references tickets on delete cascade deferrable initially deferred,
      comment_id uuid references comments on delete cascade,
      message_id uuid references messages on delete cascade,
      goal_id uuid references goals on delete cascade,
      meeting_id uuid references meetings on delete cascade,
      release_id uuid references releases on delete cascade,
      read boolean not null default false,
      is_mailed boolean not null default false,
      created_at timestamptz(3) not null default clock_timestamp(),
      foreign key (panel_id, user_id) references memberships (panel_id, user_id) on delete cascade
    );
    create index on notifications (user_id, panel_id, created_at, id);
    create index on notifications (user_id, panel_id, target_id) where not read;
    create index notifications_digest_idx on notifications (created_at)
      where not read and not is_mailed
        and template not in ('meeting_reminder', 'meeting_moved', 'meeting_cancelled');
    create index notifications_staff_only_idx on notifications (user_id, panel_id)
      where template = 'internal_note' or project_id is null;
    create index on notifications (project_id, user_id) where project_id is not null;
    create index on notifications (ticket_id) where ticket_id is not null;
    create index on notifications (comment_id) where comment_id is not null;
    create index on notifications (message_id) where message_id is not null;
    create index on notifications (goal_id) where goal_id is not null;
    create index on notifications (meeting_id) where meeting_id is not null;
    create index on notifications (release_id) where release_id is not null;

    -- A trigger spares the writing transaction a round trip while it holds its locks. Batches of 50 keep an
    -- event under the 8,000-byte limit of NOTIFY.
    create function publish_notifications() returns trigger language plpgsql as $$
    begin
      perform pg_notify('kwitek_events', json_build_object(
        'event', 'notification.new',
        'notifications', json_agg(json_build_object('id', id, 'userId', user_id))
      )::text)
      from (select id, user_id, (row_number() over () - 1) / 50 as batch from new_notifications) as batched
      group by batch;
      return null;
    end $$;
    create trigger publish_notifications after insert on notifications
      referencing new table as new_notifications
      for each statement execute function publish_notifications();
  `);
}

export async function down(knex) {
  await knex.raw('drop table notifications; drop function publish_notifications');
}
