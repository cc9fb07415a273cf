export async function up(knex) {
  await knex.raw(`
    -- A user's latest removal from a panel, with the sessions that it ended.
    create table member_removals (
      user_id uuid primary key references users,
      panel_id uuid not null references panels on delete cascade,
      -- A copy, because a former member must not learn of a later rename.
      panel_name text not null,
      session_ids uuid[] not null
    );
    create index on member_removals (panel_id);
    create index on member_removals using gin (session_ids);
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
