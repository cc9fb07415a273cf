export async function up(knex) {
  await knex.raw(`
    alter table meetings
      add guest_emails text[] not null default '{}',
      add summary text,
      add summary_author_id uuid references users;

    -- The latest mail to each present or former guest. There are no foreign keys, because a cancellation is
    -- sent after its meeting, project or panel was deleted.
    create table guest_mails (
      id uuid primary key default gen_random_uuid(),
      meeting_id uuid not null,
      panel_id uuid not null,
      email text not null,
      language text not null,
      sequence integer not null,
      kind text not null check (kind in ('invitation', 'update', 'cancellation')),
      status text not null check (status in ('pending', 'rate_limited', 'sent', 'failed', 'skipped')),
      event jsonb not null,
      -- The event that the guest's calendar may hold.
      mailed_event jsonb,
      unique (meeting_id, email)
    );
    create index on guest_mails (panel_id);
    create index on guest_mails (panel_id) where status = 'rate_limited';

    create table follow_up_tickets (
      ticket_id uuid primary key references tickets on delete cascade,
      meeting_id uuid not null references meetings on delete cascade
    );
    create index on follow_up_tickets (meeting_id);
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
