export async function up(knex) {
  await knex.raw(`
    -- Keyed by address and not by user, so that a request for an unknown address behaves the same.
    create table password_resets (
      email text primary key,
      request_id uuid not null unique default gen_random_uuid(),
      request_count integer not null default 1,
      requested_at timestamptz(3) not null default clock_timestamp(),
      attempt_count integer not null default 0,
      code_hash text,
      expires_at timestamptz(3)
    );
    create index on password_resets (requested_at);
  `);
}

export async function down(knex) {
  await knex.raw('drop table password_resets');
}
