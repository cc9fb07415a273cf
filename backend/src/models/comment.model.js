import { db } from '../config/database.js';
import { selectPhotoUrls } from './media.model.js';
import { fetchPage, getDatabaseTime, prepareStatement, selectPerson } from './query.js';
import { buildCommentAccessSql, whereVisibleTo } from './visibility.js';

const COMMENT_COLUMNS = [
  'id',
  'ticketId',
  'authorId',
  'text',
  selectPhotoUrls('comments'),
  'isInternal',
  'idempotencyKey',
  'createdAt',
  'editedAt',
  selectPerson('comments.authorId', 'author'),
];

function selectVisibleComments(connection, membership) {
  const visibleTicketIds = db('tickets').modify(whereVisibleTo, membership, 'tickets').select('id');
  return connection('comments')
    .whereIn('ticketId', visibleTicketIds)
    .whereRaw(buildCommentAccessSql('?'), [membership.role])
    .select(COMMENT_COLUMNS);
}

function getCounterColumn(comment) {
  return comment.isInternal ? 'internalNoteCount' : 'publicCommentCount';
}

export function listVisibleComments(connection, membership, ticketId, page) {
  const query = selectVisibleComments(connection, membership).where({ ticketId });
  return fetchPage(query, page, { table: 'comments', isPrepared: true });
}

export function findVisibleComment(connection, membership, commentId) {
  return selectVisibleComments(connection, membership)
    .where('id', commentId)
    .first()
    .modify(prepareStatement);
}

export async function insertComment(transaction, comment) {
  await transaction('comments').insert(comment).modify(prepareStatement);
}

export async function updateComment(transaction, commentId, changes) {
  await transaction('comments')
    .where('id', commentId)
    .update({ ...changes, editedAt: getDatabaseTime() });
}

export async function deleteComment(transaction, commentId) {
  await transaction('comments').where('id', commentId).delete();
}

/** Updates the ticket's summary of its thread, and returns the ids of the people involved in the ticket. */
export async function addToThreadSummary(transaction, comment) {
  const changes = {
    commenterIds: db.raw('array_append(array_remove(commenter_ids, ?), ?)', [
      comment.authorId,
      comment.authorId,
    ]),
  };
  if (!comment.isInternal) {
    changes.updatedAt = getDatabaseTime();
    changes.lastClientTextAt = comment.isFromClient ? getDatabaseTime() : null;
  }

  const [ticket] = await transaction('tickets')
    .where('id', comment.ticketId)
    .update(changes)
    .increment(getCounterColumn(comment))
    .returning(['authorId', 'assigneeId', 'commenterIds'])
    .modify(prepareStatement);
  return [ticket.authorId, ticket.assigneeId, ...ticket.commenterIds];
}

export async function removeFromThreadSummary(transaction, deletedComment) {
  const lastClientTextAt = db.raw(`(
    select case when texts.is_from_client then texts.created_at end
    from (
      (
        select is_from_client, created_at from comments where ticket_id = tickets.id and not is_internal
        order by created_at desc limit 1
      )
      union all
      select tickets.is_from_client, tickets.created_at
    ) as texts
    order by texts.created_at desc limit 1
  )`);
  const commenterIds = db.raw(
    `case
      when exists (select from comments where ticket_id = tickets.id and author_id = :authorId) then commenter_ids
      else array_remove(commenter_ids, :authorId)
    end`,
    { authorId: deletedComment.authorId },
  );

  await transaction('tickets')
    .where('id', deletedComment.ticketId)
    .update({ lastClientTextAt, commenterIds })
    .decrement(getCounterColumn(deletedComment));
}
