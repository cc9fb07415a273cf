export async function up(knex) {
  await knex.raw(`
    create table goals (
      id uuid primary key,
      panel_id uuid not null,
      project_id uuid not null,
      title text not null,
      description text,
      deadline timestamptz(3) not null,
      deadline_set_at timestamptz(3) not null default clock_timestamp(),
      done boolean not null default false,
      foreign key (panel_id, project_id) references projects (panel_id, id) on delete cascade
    );
    create index on goals (project_id, deadline);
    create index on goals (panel_id, deadline);
    create index on goals (deadline) where not done;
  `);
}

export async function down(knex) {
  await knex.raw('drop table goals');
}
