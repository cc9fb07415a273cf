export async function up(knex) {
  await knex.raw(`
    create table releases (
      id uuid primary key,
      panel_id uuid not null,
      project_id uuid not null,
      title text not null,
      note text,
      -- An array of {name, url, size}. Names are unique within a release.
      files jsonb not null default '[]',
      links text[] not null default '{}',
      created_at timestamptz(3) not null default clock_timestamp(),
      foreign key (panel_id, project_id) references projects (panel_id, id) on delete cascade
    );
    create index on releases (project_id, created_at, id);

    create table downloads (
      id uuid primary key default gen_random_uuid(),
      release_id uuid not null references releases on delete cascade,
      user_id uuid not null references users,
      file_name text not null,
      at timestamptz(3) not null default clock_timestamp()
    );
    create index on downloads (release_id, at, id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table downloads, releases');
}
