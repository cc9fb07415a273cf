export async function up(knex) {
  await knex.raw(`
    alter table sessions
      add last_used_at timestamptz(3) not null default now(),
      -- Set from a panel switch until this session's first use, which ends the replaced one.
      add replaced_session_id uuid references sessions on delete set null;
    create index on sessions (replaced_session_id) where replaced_session_id is not null;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
