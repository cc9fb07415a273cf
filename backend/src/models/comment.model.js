import { db } from '../config/database.js';
import { joinCommentAttachments } from './media.model.js';
import { selectMentionedUsers } from './mention.model.js';
import { fetchPage, getDatabaseTime, prepareStatement } from './query.js';
import { indexNewComment, reindexComment } from './searchText.model.js';
import { buildCommentAccessSql, whereVisibleTo } from './visibility.js';

const COMMENT_COLUMNS = [
  'comments.id',
  'ticketId',
  'authorId',
  'text',
  'isInternal',
  'isQuestion',
  'signOff',
  'mentionedUserIds',
  selectMentionedUsers('comments'),
  'idempotencyKey',
  'createdAt',
  'editedAt',
  'people.person as author',
];

/**
 * A thread has few authors. PostgreSQL evaluates a view's columns before an outer join, so it can build each
 * author once. With an inner join or `selectPerson`, it builds one per comment.
 */
function selectVisibleComments(connection, membership) {
  const visibleTicketIds = db('tickets').modify(whereVisibleTo, membership, 'tickets').select('id');
  return connection('comments')
    .joinRaw('left join people on people.id = author_id')
    .whereIn('ticketId', visibleTicketIds)
    .whereRaw(buildCommentAccessSql('?'), [membership.role])
    .select(COMMENT_COLUMNS)
    .modify(joinCommentAttachments);
}

function getCounterColumn(comment) {
  return comment.isInternal ? 'internalNoteCount' : 'publicCommentCount';
}

export function listVisibleComments(connection, membership, ticketId, page) {
  const query = selectVisibleComments(connection, membership).where({ ticketId });
  return fetchPage(prepareStatement(query), page, { table: 'comments' });
}

export function findVisibleComment(connection, membership, commentId) {
  return selectVisibleComments(connection, membership)
    .where('comments.id', commentId)
    .first()
    .modify(prepareStatement);
}

/** Returns the comment's `createdAt`. */
export async function insertComment(transaction, panelId, comment) {
  const [{ createdAt }] = await transaction('comments')
    .insert(comment)
    .modify(indexNewComment, panelId, comment)
    .returning('createdAt')
    .modify(prepareStatement);
  return createdAt;
}

export async function updateComment(transaction, panelId, commentId, changes) {
  await transaction('comments')
    .where('id', commentId)
    .update({ ...changes, editedAt: getDatabaseTime() });
  if (changes.text !== undefined) await reindexComment(transaction, panelId, commentId, changes.text);
}

export async function deleteComment(transaction, commentId) {
  await transaction('comments').where('id', commentId).delete();
}

/**
 * Updates the ticket's summary of its thread together with `ticketChanges`, and returns the ids of the people
 * involved in the ticket.
 */
export async function addToThreadSummary(transaction, comment, ticketChanges) {
  const changes = {
    ...ticketChanges,
    commenterIds: db.raw('array_append(array_remove(commenter_ids, ?), ?)', [
      comment.authorId,
      comment.authorId,
    ]),
  };
  if (!comment.isInternal) changes.updatedAt = getDatabaseTime();

  const [ticket] = await transaction('tickets')
    .where('id', comment.ticketId)
    .update(changes)
    .increment(getCounterColumn(comment))
    .returning(['authorId', 'assigneeId', 'commenterIds', 'mentionedUserIds'])
    .modify(prepareStatement);
  return [ticket.authorId, ticket.assigneeId, ...ticket.commenterIds, ...ticket.mentionedUserIds];
}

export async function removeFromThreadSummary(transaction, deletedComment, ticketChanges) {
  const commenterIds = db.raw(
    `case
      when exists (select from comments where ticket_id = tickets.id and author_id = :authorId) then commenter_ids
      else array_remove(commenter_ids, :authorId)
    end`,
    { authorId: deletedComment.authorId },
  );

  await transaction('tickets')
    .where('id', deletedComment.ticketId)
    .update({ ...ticketChanges, commenterIds })
    .decrement(getCounterColumn(deletedComment));
}
