import { isStaff } from '@kwitek/common';
import { db } from '../config/database.js';
import { prepareStatement } from './query.js';
import { whereMemberVisibleTo, whereVisibleTo } from './visibility.js';

function whereOwnUpload(query, membership) {
  query.where({ panelId: membership.panelId, uploaderId: membership.userId, isAttached: false });
}

function whereVisibleAttachment(query, membership) {
  query.where('isAttached', true).modify(whereVisibleTo, membership, 'media');
  // A client reads release files through the route that records the download.
  if (!isStaff(membership)) query.where({ isInternal: false, releaseId: null });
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

export function findVisibleMedia(connection, membership, mediaId) {
  return connection('media')
    .where('id', mediaId)
    .where((media) =>
      media
        .where((upload) => whereOwnUpload(upload, membership))
        .orWhere((attachment) => whereVisibleAttachment(attachment, membership))
        .orWhere((avatar) => whereVisibleAvatar(avatar, membership)),
    )
    .first('id', 'mediaType', 'contentType', 'name')
    .modify(prepareStatement);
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

export async function deleteMedia(connection, mediaIds) {
  await connection('media').whereIn('id', mediaIds).delete();
}

export async function deleteUnattachedMedia(connection, createdBefore) {
  await connection('media').where('isAttached', false).where('createdAt', '<', createdBefore).delete();
}
