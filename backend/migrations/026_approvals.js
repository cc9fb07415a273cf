export async function up(knex) {
  await knex.raw(`
    create table approvals (
      id uuid primary key,
      ticket_id uuid not null references tickets on delete cascade,
      text text not null,
      amount_minor_units bigint check (amount_minor_units >= 0),
      currency text,
      status text not null default 'pending' check (status in ('pending', 'approved', 'declined', 'withdrawn')),
      requested_by_id uuid not null references users,
      created_at timestamptz(3) not null default clock_timestamp(),
      -- Stays null when an approval is withdrawn because its project has no client left.
      decided_by_id uuid references users,
      decided_at timestamptz(3),
      reason text,
      check ((amount_minor_units is null) = (currency is null)),
      check ((status = 'pending') = (decided_at is null))
    );
    create index on approvals (ticket_id, created_at);
    create unique index on approvals (ticket_id) where status = 'pending';

    alter table comments add sign_off text check (sign_off in ('accepted', 'disputed'));

    -- Both cover only the time since the ticket last became done.
    alter table tickets
      add sign_off text check (sign_off in ('accepted', 'disputed')),
      add sign_offs jsonb[] not null default '{}';
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
