export async function up(knex) {
  await knex.raw(`
    alter table invites add mail_status text not null default 'sent'
      check (mail_status in ('pending', 'sent', 'failed', 'rate_limited'));
    alter table invites alter mail_status set default 'pending';

    -- Distinguishes a revoked or replaced code from a mistyped one.
    create table revoked_invite_codes (
      code text primary key,
      revoked_at timestamptz(3) not null default clock_timestamp()
    );

    -- One row per mail that counts against a panel's daily limit.
    create table mail_reservations (
      panel_id uuid not null references panels on delete cascade,
      -- Null for a mail that is exempt from the limit per address.
      email text,
      created_at timestamptz(3) not null default clock_timestamp()
    );
    create index on mail_reservations (panel_id, created_at);
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
