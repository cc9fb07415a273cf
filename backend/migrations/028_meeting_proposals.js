export async function up(knex) {
  await knex.raw(`
    create table meeting_proposals (
      id uuid primary key,
      panel_id uuid not null references panels on delete cascade,
      project_id uuid,
      proposer_id uuid not null references users,
      -- The meeting to move, which supplies the title and the duration. Null asks for a new meeting.
      meeting_id uuid references meetings on delete cascade,
      ticket_id uuid references tickets on delete set null,
      title text,
      duration_minutes integer,
      -- In ascending order.
      start_times timestamptz(3)[] not null check (cardinality(start_times) > 0),
      time_zone text not null,
      -- An open proposal whose times have all passed is read as expired.
      status text not null default 'open'
        check (status in ('open', 'accepted', 'declined', 'withdrawn', 'obsolete')),
      ended_by_id uuid references users,
      booked_meeting_id uuid references meetings on delete set null,
      created_at timestamptz(3) not null default clock_timestamp(),
      check (meeting_id is not null or num_nulls(project_id, title, duration_minutes) = 0),
      foreign key (panel_id, project_id) references projects (panel_id, id) on delete cascade
    );
    create index on meeting_proposals (panel_id, status, (start_times[cardinality(start_times)]));
    create index on meeting_proposals (project_id);
    create index on meeting_proposals (meeting_id) where meeting_id is not null;
    create index on meeting_proposals (ticket_id) where ticket_id is not null;
    create index on meeting_proposals (booked_meeting_id) where booked_meeting_id is not null;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
