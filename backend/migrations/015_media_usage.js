export async function up(knex) {
  await knex.raw(`
    -- The plan counts an upload only while it is attached to a record.
    update panel_storage set used_bytes = (
      select coalesce(sum(size), 0) from media where media.panel_id = panel_storage.panel_id and owner_id is not null
    );
    create index on media (uploader_id) include (size) where owner_id is null;

    create or replace function clean_up_deleted_media() returns trigger language plpgsql as $$
    begin
      if not exists (select from deleted_media) then
        return null;
      end if;

      update panel_storage set used_bytes = used_bytes - deleted.size
      from (
        select panel_id, sum(size) as size from deleted_media where owner_id is not null group by panel_id
      ) as deleted
      join panels on panels.id = deleted.panel_id
      where panel_storage.panel_id = deleted.panel_id;

      perform graphile_worker.add_job('deleteMediaFiles', json_build_object('mediaIds', json_agg(id)))
      from deleted_media;
      return null;
    end $$;

    -- Not a foreign key, because the history outlives a removed file. An upload that is newer than a download
    -- of the same name has replaced the downloaded file.
    alter table downloads add media_id uuid;
    update downloads set media_id = media.id
    from media
    where media.release_id = downloads.release_id and media.name = file_name and media.created_at <= downloads.at;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
