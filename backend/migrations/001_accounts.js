export async function up(knex) {
  await knex.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      password_hash text,
      name text not null,
      avatar_url text,
      language text not null default 'en' check (language in ('en', 'pl', 'ru')),
      -- Null means that each phone follows its device's language. The server renders texts in language.
      chosen_language text check (chosen_language in ('en', 'pl', 'ru')),
      time_zone text not null default 'UTC',
      sync_all_meetings boolean not null default false,
      muted_notification_types text[] not null default '{}',
      email_digest boolean not null default true,
      last_digest_at timestamptz(3),
      created_at timestamptz(3) not null default clock_timestamp(),
      deleted_at timestamptz(3),
      check ((deleted_at is null) = (email is not null and password_hash is not null))
    );

    create view people as
      select id, case
        when deleted_at is null then json_build_object('id', id, 'name', name, 'avatarUrl', avatar_url)
        else json_build_object('id', id, 'name', 'Deleted user', 'avatarUrl', null, 'isDeleted', true)
      end as person
      from users;

    create table panels (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null unique references users,
      name text not null,
      plan text not null default 'free' check (plan in ('free', 'pro')),
      created_at timestamptz(3) not null default clock_timestamp()
    );

    create table memberships (
      id uuid primary key default gen_random_uuid(),
      panel_id uuid not null references panels on delete cascade,
      user_id uuid not null references users,
      role text not null check (role in ('admin', 'team', 'client')),
      last_used_at timestamptz(3) not null default clock_timestamp(),
      created_at timestamptz(3) not null default clock_timestamp(),
      unique (panel_id, user_id)
    );
    create index on memberships (user_id);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      panel_id uuid not null,
      user_id uuid not null,
      push_token text,
      created_at timestamptz(3) not null default clock_timestamp(),
      foreign key (panel_id, user_id) references memberships (panel_id, user_id) on delete cascade
    );
    create index on sessions (user_id, panel_id);
    create index on sessions using hash (push_token);

    -- A trigger also sees cascaded deletes, so no way of ending a session can leave its socket open.
    create function publish_session_end() returns trigger language plpgsql as $$
    begin
      perform pg_notify('kwitek_events', json_build_object('event', 'session.ended', 'id', old.id)::text);
      return null;
    end $$;
    create trigger publish_session_end after delete on sessions
      for each row execute function publish_session_end();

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

    create table idempotency_keys (
      user_id uuid not null references users,
      idempotency_key uuid not null,
      resource_id uuid not null,
      primary key (user_id, idempotency_key)
    );
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop view people;
    drop table idempotency_keys, password_resets, sessions, memberships, panels, users;
    drop function publish_session_end;
  `);
}
