const IS_OPEN = "status not in ('done', 'rejected')";

export async function up(knex) {
  await knex.raw(`
    -- Not a column of panels, because a create updates it while it holds a project lock.
    create table ticket_sequences (
      panel_id uuid primary key references panels on delete cascade,
      ticket_seq integer not null
    );

    create table tickets (
      id uuid,
      panel_id uuid not null,
      project_id uuid not null,
      number integer not null,
      title text not null,
      description text not null,
      status text not null default 'new'
        check (status in ('new', 'in_progress', 'unclear', 'on_hold', 'deferred', 'done', 'rejected')),
      priority text not null check (priority in ('low', 'normal', 'high', 'urgent')),
      category text not null check (category in ('bug', 'idea', 'question', 'change')),
      author_id uuid not null references users,
      is_from_client boolean not null,
      assignee_id uuid references users,
      due_at timestamptz(3),
      due_set_at timestamptz(3),
      photo_urls text[] not null default '{}',
      public_comment_count integer not null default 0,
      internal_note_count integer not null default 0,
      commenter_ids uuid[] not null default '{}',
      -- Null when the last public text, the description included, was written by staff.
      last_client_text_at timestamptz(3),
      status_changed_at timestamptz(3) not null default clock_timestamp(),
      is_awaiting_reply boolean not null generated always as (
        last_client_text_at is not null
        and (status not in ('done', 'rejected') or last_client_text_at > status_changed_at)
      ) stored,
      search_vector tsvector not null,
      created_at timestamptz(3) not null default clock_timestamp(),
      updated_at timestamptz(3) not null default clock_timestamp(),
      -- Covers a visibility check by id. Otherwise its generic plan reads all of a panel's index entries.
      primary key (id) include (panel_id, project_id),
      unique (panel_id, number),
      foreign key (panel_id, project_id) references projects (panel_id, id) on delete cascade
    );
    -- Each pair serves one list, for staff by panel and for clients by project. Without the second of a pair,
    -- the planner intersects the first with a project's whole history.
    create index on tickets (panel_id, created_at, id);
    create index on tickets (project_id, created_at, id);
    create index on tickets (panel_id, created_at, id) where ${IS_OPEN};
    create index on tickets (project_id, created_at, id) where ${IS_OPEN};
    create index on tickets (panel_id, created_at, id) where is_awaiting_reply;
    create index on tickets (project_id, created_at, id) where is_awaiting_reply;
    create index on tickets (panel_id, due_at) where due_at is not null;
    create index on tickets (project_id, due_at) where due_at is not null;
    -- A project implies its panel. Taking the two as independent, the planner underestimates a client's matches.
    create statistics tickets_project_panel_stats (dependencies) on project_id, panel_id from tickets;

    create index on tickets (author_id, created_at, id);
    create index on tickets (assignee_id, created_at, id) where assignee_id is not null;
    -- These keep closed tickets out of the assigned view, the overdue view and the scan for reminders.
    create index on tickets (assignee_id, project_id) where assignee_id is not null and ${IS_OPEN};
    create index on tickets (project_id, due_at) where due_at is not null and ${IS_OPEN};
    create index on tickets (due_at) where due_at is not null and ${IS_OPEN};

    -- Every search scans the pending list, so it is kept at the minimum size.
    create index on tickets using gin (search_vector) with (gin_pending_list_limit = 64);
    -- With the default of 100, the planner takes some common prefixes for rare and sorts all of their matches.
    alter table tickets alter search_vector set statistics 300;

    create table status_changes (
      id uuid primary key default gen_random_uuid(),
      ticket_id uuid not null references tickets on delete cascade,
      from_status text not null,
      to_status text not null check (to_status <> from_status),
      by_id uuid not null references users,
      created_at timestamptz not null default clock_timestamp()
    );
    create index on status_changes (ticket_id, created_at);

    create table comments (
      id uuid primary key,
      ticket_id uuid not null references tickets on delete cascade,
      author_id uuid not null references users,
      is_from_client boolean not null,
      text text not null,
      photo_urls text[] not null default '{}',
      is_internal boolean not null default false check (not (is_internal and is_from_client)),
      idempotency_key uuid,
      created_at timestamptz(3) not null default clock_timestamp(),
      edited_at timestamptz(3),
      check (text <> '' or photo_urls <> '{}')
    );
    create index on comments (ticket_id, created_at, id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table comments, status_changes, tickets, ticket_sequences');
}
