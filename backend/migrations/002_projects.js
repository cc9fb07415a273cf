export async function up(knex) {
  await knex.raw(`
    create table workspaces (
      id uuid primary key default gen_random_uuid(),
      panel_id uuid not null references panels on delete cascade,
      name text not null,
      "order" integer not null default 0,
      unique (panel_id, id)
    );

    create table projects (
      id uuid primary key,
      panel_id uuid not null references panels on delete cascade,
      workspace_id uuid not null,
      name text not null,
      cover_url text,
      archived boolean not null default false,
      archived_at timestamptz(3) check ((archived_at is not null) = archived),
      open_count integer not null default 0 check (open_count >= 0),
      done_count integer not null default 0 check (done_count >= 0),
      created_at timestamptz(3) not null default clock_timestamp(),
      unique (panel_id, id),
      -- Deferred, because deleting a panel cascades to its workspaces before its projects.
      foreign key (panel_id, workspace_id) references workspaces (panel_id, id) deferrable initially deferred
    );

    create table project_clients (
      panel_id uuid not null,
      project_id uuid not null,
      user_id uuid not null,
      position integer generated always as identity,
      primary key (project_id, user_id),
      foreign key (panel_id, project_id) references projects (panel_id, id) on delete cascade,
      foreign key (panel_id, user_id) references memberships (panel_id, user_id) on delete cascade
    );
    create index on project_clients (user_id, panel_id);

    create table messages (
      id uuid primary key,
      panel_id uuid not null,
      project_id uuid not null,
      author_id uuid not null references users,
      text text,
      photo_url text,
      idempotency_key uuid,
      created_at timestamptz(3) not null default clock_timestamp(),
      check (text is not null or photo_url is not null),
      foreign key (panel_id, project_id) references projects (panel_id, id) on delete cascade
    );
    create index on messages (project_id, created_at, id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table messages, project_clients, projects, workspaces');
}
