export async function up(knex) {
  await knex.raw(`
    create table invites (
      id uuid primary key,
      panel_id uuid not null references panels on delete cascade,
      inviter_id uuid not null references users,
      email text not null,
      role text not null check (role in ('admin', 'team', 'client')),
      code text not null unique,
      expires_at timestamptz(3) not null,
      used_at timestamptz(3),
      created_at timestamptz(3) not null default clock_timestamp()
    );
    create index on invites (panel_id);
    create index on invites (email);
    create unique index on invites (panel_id, email) where used_at is null;

    create table invite_projects (
      invite_id uuid not null references invites on delete cascade,
      project_id uuid not null references projects on delete cascade,
      position integer generated always as identity,
      primary key (invite_id, project_id)
    );
    create index on invite_projects (project_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table invite_projects, invites');
}
