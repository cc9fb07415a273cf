export async function up(knex) {
  await knex.raw(`
    alter table tickets
      add requester_id uuid references users,
      add description_edited_at timestamptz(3),
      add awaiting_party text check (awaiting_party in ('staff', 'client')),
      add awaiting_since timestamptz(3),
      add check ((awaiting_party is null) = (awaiting_since is null)),
      -- A wait that began before this instant needs no reminder.
      add awaiting_reminded_at timestamptz,
      -- The last state that the ticket's comments and status changes do not explain. A replay starts there.
      add checkpoint_party text,
      add checkpoint_since timestamptz(3),
      add checkpoint_at timestamptz;

    update tickets set
      requester_id = case when is_from_client then author_id end,
      awaiting_party = case when is_awaiting_reply then 'staff' end,
      awaiting_since = case when is_awaiting_reply then last_client_text_at end
    where is_from_client or is_awaiting_reply;

    update tickets set awaiting_party = 'client', awaiting_since = status_changed_at, awaiting_reminded_at = now()
    where awaiting_party is null and status = 'unclear' and project_id in (select project_id from project_clients);

    -- In 1.0.0, a change between open statuses neither began nor ended a wait.
    update tickets set checkpoint_party = awaiting_party, checkpoint_since = awaiting_since, checkpoint_at = now()
    where status_changed_at >= awaiting_since;

    alter table tickets drop is_awaiting_reply, drop last_client_text_at, drop status_changed_at;
    create index on tickets (panel_id, awaiting_party, created_at, id) where awaiting_party is not null;
    create index on tickets (project_id, awaiting_party, created_at, id) where awaiting_party is not null;
    create index on tickets (awaiting_since)
      where awaiting_party = 'client' and (awaiting_reminded_at >= awaiting_since) is not true;
    create index on tickets (requester_id, created_at, id) where requester_id is not null;

    alter table comments add is_question boolean not null default false;

    create table field_changes (
      id uuid primary key default gen_random_uuid(),
      ticket_id uuid not null references tickets on delete cascade,
      field text not null,
      from_value text,
      to_value text,
      by_id uuid not null references users,
      created_at timestamptz not null default clock_timestamp()
    );
    create index on field_changes (ticket_id, created_at);
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
