export async function up(knex) {
  await knex.raw(`
    create table media (
      id uuid primary key,
      -- Null for an avatar, which outlives the panel that it was uploaded in.
      panel_id uuid references panels on delete cascade,
      uploader_id uuid not null references users,
      media_type text not null check (media_type in ('photo', 'file')),
      content_type text not null,
      name text not null,
      size integer not null,
      -- Set on attachment. With no other owner column set, the photo is the project's cover.
      project_id uuid references projects on delete cascade,
      ticket_id uuid references tickets on delete cascade,
      comment_id uuid references comments on delete cascade,
      message_id uuid references messages on delete cascade,
      release_id uuid references releases on delete cascade,
      is_internal boolean not null default false,
      is_attached boolean not null generated always as (project_id is not null or panel_id is null) stored,
      created_at timestamptz(3) not null default clock_timestamp()
    );
    create index on media (panel_id);
    create index on media (project_id) where project_id is not null;
    create index on media (ticket_id) where ticket_id is not null;
    create index on media (comment_id) where comment_id is not null;
    create index on media (message_id) where message_id is not null;
    create index on media (release_id) where release_id is not null;
    create index on media (created_at) where not is_attached;

    -- Not a column of panels, because deletes update it while they hold a project lock.
    create table panel_storage (
      panel_id uuid primary key references panels on delete cascade,
      used_bytes bigint not null
    );

    -- A trigger also sees cascaded deletes, so no way of deleting a record can leave its files on disk.
    create function clean_up_deleted_media() returns trigger language plpgsql as $$
    begin
      if not exists (select from deleted_media) then
        return null;
      end if;

      update panel_storage set used_bytes = used_bytes - deleted.size
      from (select panel_id, sum(size) as size from deleted_media group by panel_id) as deleted
      join panels on panels.id = deleted.panel_id
      where panel_storage.panel_id = deleted.panel_id;

      perform graphile_worker.add_job('deleteMediaFiles', json_build_object('mediaIds', json_agg(id)))
      from deleted_media;
      return null;
    end $$;
    create trigger clean_up_deleted_media after delete on media
      referencing old table as deleted_media
      for each statement execute function clean_up_deleted_media();
  `);
}

export async function down(knex) {
  await knex.raw('drop table panel_storage, media; drop function clean_up_deleted_media');
}
