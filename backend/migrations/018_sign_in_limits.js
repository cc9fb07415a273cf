export async function up(knex) {
  await knex.raw(`
    -- The columns and their order are those of rate-limiter-flexible. expire is a Unix time in milliseconds.
    create table rate_limits (key text primary key, points integer not null default 0, expire bigint);

    alter table users add reset_ip_hash text;
    alter table invites add used_by_id uuid references users;

    alter table password_resets rename to email_codes;
    alter table email_codes
      add purpose text not null default 'reset',
      drop constraint password_resets_pkey,
      add primary key (email, purpose);
    alter table email_codes alter purpose drop default;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
