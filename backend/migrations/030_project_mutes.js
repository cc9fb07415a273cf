export async function up(knex) {
  await knex.raw(`
    create table project_mutes (
      panel_id uuid not null,
      project_id uuid not null,
      user_id uuid not null,
      primary key (project_id, user_id),
      foreign key (panel_id, project_id) references projects (panel_id, id) on delete cascade,
      foreign key (panel_id, user_id) references memberships (panel_id, user_id) on delete cascade
    );
    create index on project_mutes (user_id, panel_id);
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
