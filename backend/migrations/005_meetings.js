export async function up(knex) {
  await knex.raw(`
    create table meetings (
      id uuid primary key,
      panel_id uuid not null references panels on delete cascade,
      project_id uuid,
      organizer_id uuid not null references users,
      title text not null,
      start_at timestamptz(3) not null,
      end_at timestamptz(3) not null check (end_at > start_at),
      time_zone text not null,
      reminder_minutes integer not null,
      location text,
      call_url text,
      notes text,
      series_id uuid,
      frequency text check (frequency in ('daily', 'weekdays', 'weekly', 'biweekly', 'monthly')),
      occurrence_count integer,
      occurrence_number integer check (occurrence_number between 1 and occurrence_count),
      -- A series edit does not change the time of such an occurrence.
      is_moved_individually boolean not null default false,
      check (num_nulls(series_id, frequency, occurrence_count, occurrence_number) in (0, 4)),
      unique (series_id, occurrence_number),
      foreign key (panel_id, project_id) references projects (panel_id, id) on delete cascade
    );
    create index on meetings (panel_id, end_at);
    create index on meetings (project_id, end_at);
    create index on meetings (end_at, start_at);

    create table meeting_participants (
      meeting_id uuid not null references meetings on delete cascade,
      user_id uuid not null references users,
      position integer not null,
      rsvp_status text check (rsvp_status in ('accepted', 'tentative', 'declined')),
      -- Null falls back to meetings.reminder_minutes.
      reminder_minutes integer,
      -- Null falls back to users.sync_all_meetings.
      sync_to_device boolean,
      primary key (meeting_id, user_id)
    );
    create index on meeting_participants (user_id);
    create index on meeting_participants (user_id) where not sync_to_device;

    create table meeting_tickets (
      meeting_id uuid not null references meetings on delete cascade,
      ticket_id uuid not null references tickets on delete cascade,
      position integer not null,
      primary key (meeting_id, ticket_id)
    );
    create index on meeting_tickets (ticket_id);

    -- One row per meeting reminder or deadline notification that went out. event_at is the start of the
    -- meeting, or the deadline of the ticket or goal, in target_id.
    create table sent_reminders (
      event_at timestamptz(3) not null,
      target_id uuid not null,
      user_id uuid not null,
      offset_minutes integer not null,
      primary key (event_at, target_id, user_id, offset_minutes)
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table sent_reminders, meeting_tickets, meeting_participants, meetings');
}
