export async function up(knex) {
  await knex.raw(`
    alter table media
      drop is_internal,
      drop is_attached,
      add position integer not null default 1,
      -- The ticket, comment, message, release, project (its cover) or user (their avatar) that holds the upload.
      add owner_id uuid generated always as (
        coalesce(ticket_id, comment_id, message_id, release_id, project_id, case when panel_id is null then uploader_id end)
      ) stored;
    create index on media (owner_id, position) where owner_id is not null;
    create index on media (created_at) where owner_id is null;

    update media set position = photos.position
    from (select photo_urls from tickets union all select photo_urls from comments) as records,
      unnest(photo_urls) with ordinality as photos (url, position)
    where media.id = right(photos.url, 36)::uuid;

    update media set position = files.position, name = files.file ->> 'name'
    from releases, jsonb_array_elements(releases.files) with ordinality as files (file, position)
    where media.id = right(files.file ->> 'url', 36)::uuid;

    create or replace view people as
      select id, case
        when deleted_at is null then json_build_object(
          'id', id, 'name', name, 'avatarUrl', (select '/media/' || media.id from media where owner_id = users.id)
        )
        else json_build_object('id', id, 'name', 'Deleted user', 'avatarUrl', null, 'isDeleted', true)
      end as person
      from users;

    alter table users drop avatar_url;
    alter table projects drop cover_url;
    alter table tickets drop photo_urls;
    alter table comments drop photo_urls;
    alter table messages drop photo_url;
    alter table releases drop files;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
