import { canManagePanel } from '@kwitek/common';
import { db } from '../config/database.js';
import { selectFiles } from './media.model.js';
import { fetchPage, selectPerson } from './query.js';
import { whereVisibleTo } from './visibility.js';

const RELEASE_COLUMNS = ['id', 'projectId', 'title', 'note', selectFiles('releases'), 'links', 'createdAt'];

// Covers only the files that the release has now. The history also has the removed and replaced ones.
const DOWNLOADERS_COLUMN = db.raw(`to_json(array(
  select json_build_object(
    'user', (select person from people where people.id = user_id),
    'fileNames', array_agg(distinct file_name),
    'lastDownloadedAt', to_char(max(at) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  )
  from downloads
  where release_id = releases.id and media_id = any(array(select id from media where owner_id = releases.id))
  group by user_id order by max(at) desc, user_id
)) as downloaders`);

const HAS_DOWNLOADS_COLUMN = db.raw(
  'exists (select from downloads where release_id = releases.id) as has_downloads',
);

function selectReleasesForRole(connection, membership) {
  const query = connection('releases').select(RELEASE_COLUMNS);
  return canManagePanel(membership) ? query.select(DOWNLOADERS_COLUMN, HAS_DOWNLOADS_COLUMN) : query;
}

/** The caller must have checked that the project is visible to `membership`. */
export function listReleases(connection, membership, projectId, page) {
  const query = selectReleasesForRole(connection, membership).where({ projectId });
  return fetchPage(query, page, { table: 'releases' });
}

export function findVisibleRelease(connection, membership, releaseId) {
  return selectReleasesForRole(connection, membership)
    .modify(whereVisibleTo, membership, 'releases')
    .where('id', releaseId)
    .first();
}

export async function insertRelease(transaction, release) {
  await transaction('releases').insert(release);
}

export async function updateRelease(transaction, { id, title, note, links }) {
  await transaction('releases').where({ id }).update({ title, note, links });
}

export async function deleteRelease(transaction, releaseId) {
  await transaction('releases').where('id', releaseId).delete();
}

/** The caller must have checked that the release is visible. */
export function listDownloads(connection, releaseId, page) {
  const query = connection('downloads')
    .where({ releaseId })
    .select('id', 'releaseId', 'userId', 'fileName', 'at', selectPerson('downloads.userId', 'user'));
  return fetchPage(query, page, { table: 'downloads', sortField: 'at' });
}

export async function insertDownload(transaction, download) {
  await transaction('downloads').insert(download);
}
