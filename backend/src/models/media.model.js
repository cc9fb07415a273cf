import { isStaff } from '@kwitek/common';
import { db } from '../config/database.js';
import { MEDIA_URL_PREFIX } from '../media/urls.js';
import { buildCommentReferenceAccessSql, whereMemberVisibleTo, whereVisibleTo } from './visibility.js';

const URL_SQL = `'${MEDIA_URL_PREFIX}' || media.id`;
const FILE_SQL = `json_build_object('name', media.name, 'url', ${URL_SQL}, 'size', size)`;

function whereOwnUpload(query, membership) {
  query.where({ panelId: membership.panelId, uploaderId: membership.userId, ownerId: null });
}

function whereVisibleAttachment(query, membership) {
  query
    .whereNotNull('ownerId')
    .modify(whereVisibleTo, membership, 'media')
    .whereRaw(buildCommentReferenceAccessSql('media', '?'), [membership.role]);
  // A client reads release files through the route that records the download.
  if (!isStaff(membership)) query.whereNull('releaseId');
}

function whereVisibleAvatar(query, membership) {
  query
    .whereNull('panelId')
    .whereExists(
      db('memberships')
        .whereRaw('memberships.user_id = media.uploader_id')
        .modify(whereMemberVisibleTo, membership),
    );
}

/** Returns a subquery for `valueSql` of each attachment of the `table` row in scope, in their order. */
function buildAttachmentsSql(table, mediaType, valueSql) {
  return `select ${valueSql} from media where owner_id = ${table}.id and media_type = '${mediaType}' order by position`;
}

export function selectPhotoUrls(table) {
  return db.raw(`to_json(array(${buildAttachmentsSql(table, 'photo', URL_SQL)})) as photo_urls`);
}

/** Selects the URL, or null, for a record that holds at most one photo. */
export function selectPhotoUrl(table, alias) {
  return db.raw(`(${buildAttachmentsSql(table, 'photo', URL_SQL)}) as ??`, [alias]);
}

export function selectFiles(table) {
  return db.raw(`to_json(array(${buildAttachmentsSql(table, 'file', FILE_SQL)})) as files`);
}

/**
 * Selects a comment's `photoUrls` and `files` with one index lookup, where the subqueries above take two.
 * With `group by`, a comment without attachments yields no group, so PostgreSQL starts no sort for it.
 */
export function joinCommentAttachments(query) {
  query.select(db.raw(`coalesce(photo_urls, '[]') as photo_urls, coalesce(files, '[]') as files`)).joinRaw(`
    left join lateral (
      select json_agg(${URL_SQL} order by position) filter (where media_type = 'photo') as photo_urls,
        json_agg(${FILE_SQL} order by position) filter (where media_type = 'file') as files
      from media where owner_id = comments.id group by owner_id
    ) as attachments on true`);
}

/** Returns a subquery for the comma-separated names of a record's files, which is null without files. */
export function buildFileNamesSql(ownerIdSql) {
  return `(
    select string_agg(media.name, ', ' order by position) from media
    where owner_id = ${ownerIdSql} and media_type = 'file'
  )`;
}

export function findVisibleMedia(connection, membership, mediaId) {
  return connection('media')
    .where('id', mediaId)
    .where((media) =>
      media
        .where((upload) => whereOwnUpload(upload, membership))
        .orWhere((attachment) => whereVisibleAttachment(attachment, membership))
        .orWhere((avatar) => whereVisibleAvatar(avatar, membership)),
    )
    .first('id', 'mediaType', 'contentType', 'name');
}

export function findOwnUpload(connection, membership, mediaId) {
  return connection('media').where('id', mediaId).modify(whereOwnUpload, membership).first('mediaType');
}

export function listAttachments(connection, ownerId) {
  return connection('media')
    .where({ ownerId })
    .orderBy('position')
    .select('id', 'mediaType', 'contentType', 'name', 'size');
}

export async function insertMedia(transaction, media) {
  await transaction('media').insert(media);
}

/** Returns those of `mediaIds` that were unattached uploads of `membership` with the given `mediaType`. */
export function attachUploads(transaction, membership, { mediaIds, mediaType, owner }) {
  return transaction('media')
    .whereIn('id', mediaIds)
    .where({ mediaType })
    .modify(whereOwnUpload, membership)
    .update(owner)
    .returning(['id', 'name', 'size']);
}

export async function setPositions(transaction, mediaIds) {
  await transaction('media')
    .whereIn('id', mediaIds)
    .update({ position: db.raw('array_position(?::uuid[], id)', [mediaIds]) });
}

export async function updateMedia(connection, mediaId, changes) {
  await connection('media').where('id', mediaId).update(changes);
}

export async function deleteMedia(connection, mediaIds) {
  await connection('media').whereIn('id', mediaIds).delete();
}

/** Returns the number of deleted rows. */
export function deleteOwnUpload(connection, membership, mediaId) {
  return connection('media').where('id', mediaId).modify(whereOwnUpload, membership).delete();
}

export async function deleteUnattachedMedia(connection, createdBefore) {
  await connection('media').whereNull('ownerId').where('createdAt', '<', createdBefore).delete();
}
