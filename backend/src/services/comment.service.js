import {
  canDeleteMessage,
  canEditComment,
  canUseInternalNotes,
  isStaff,
  ROLES,
  STAFF_ROLES,
} from '@kwitek/common';
import { db, runTransaction } from '../config/database.js';
import * as commentModel from '../models/comment.model.js';
import { awaitStatements } from '../models/query.js';
import { hasAnyField, pickChangedFields } from '../utils/changes.js';
import { assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { lockWritableTicket } from './access.service.js';
import { replaceAttachments } from './attachment.service.js';
import { describeChange, publishChanges, publishRecordEvent } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { getVisibleTicketKeys } from './ticket.service.js';
import { notifyCommentCreated } from './ticketNotification.service.js';

const COMMENT_DEFAULTS = { text: '', photoUrls: [], isInternal: false, idempotencyKey: null };

function getReaderRoles(comment) {
  return comment.isInternal ? STAFF_ROLES : ROLES;
}

function assertHasContent({ text, photoUrls }) {
  assertValidField(text !== '' || photoUrls.length > 0, 'text', 'required');
}

async function getVisibleComment(membership, commentId) {
  return requireRecord(await commentModel.findVisibleComment(db, membership, commentId));
}

function replacePhotos(transaction, membership, { ticket, comment, previousUrls }) {
  const owner = { projectId: ticket.projectId, commentId: comment.id, isInternal: comment.isInternal };
  return replaceAttachments(transaction, membership, {
    field: 'photoUrls',
    urls: comment.photoUrls,
    previousUrls,
    owner,
  });
}

function publishCommentChange(transaction, ticket, comment) {
  const change = describeChange('comment', { ...ticket, id: comment.id }, getReaderRoles(comment));
  return publishChanges(transaction, [{ ...change, ticketId: ticket.id }]);
}

export async function listComments(membership, ticketId, pageOptions) {
  const page = await commentModel.listVisibleComments(db, membership, ticketId, pageOptions);
  // A ticket that is not visible also yields an empty page, but must answer 404.
  if (page.items.length === 0) await getVisibleTicketKeys(membership, ticketId);
  return page;
}

export async function createComment(membership, ticketId, fields) {
  const ticket = await getVisibleTicketKeys(membership, ticketId);
  const content = { ...COMMENT_DEFAULTS, ...fields };
  if (content.isInternal) assertAllowed(canUseInternalNotes(membership));
  assertHasContent(content);

  const commentId = await createRecordOnce(membership, content.idempotencyKey, async (transaction, id) => {
    await lockWritableTicket(transaction, ticket);

    const comment = {
      ...content,
      id,
      ticketId,
      authorId: membership.userId,
      isFromClient: !isStaff(membership),
    };
    const [involvedUserIds] = await awaitStatements([
      commentModel.addToThreadSummary(transaction, comment),
      commentModel.insertComment(transaction, comment),
      publishRecordEvent(transaction, 'comment.new', { ...ticket, id }, getReaderRoles(comment)),
    ]);
    await replacePhotos(transaction, membership, { ticket, comment });
    await notifyCommentCreated(transaction, membership, { ticket, comment, involvedUserIds });
  });
  return getVisibleComment(membership, commentId);
}

export async function updateComment(membership, commentId, fields) {
  const visibleComment = await getVisibleComment(membership, commentId);
  assertAllowed(canEditComment(membership, visibleComment));
  // `isInternal` is immutable, because the comment's pushes and mails cannot be recalled.
  if ('isInternal' in fields) assertAllowed(fields.isInternal === visibleComment.isInternal);
  const ticket = await getVisibleTicketKeys(membership, visibleComment.ticketId);

  await runTransaction(async (transaction) => {
    await lockWritableTicket(transaction, ticket);
    const comment = requireRecord(await commentModel.findVisibleComment(transaction, membership, commentId));
    const changes = pickChangedFields(comment, fields);
    if (!hasAnyField(changes)) return;

    const updatedComment = { ...comment, ...changes };
    assertHasContent(updatedComment);
    await commentModel.updateComment(transaction, commentId, changes);
    await replacePhotos(transaction, membership, {
      ticket,
      comment: updatedComment,
      previousUrls: comment.photoUrls,
    });
    await publishCommentChange(transaction, ticket, comment);
  });
  return getVisibleComment(membership, commentId);
}

export async function deleteComment(membership, commentId) {
  const comment = await getVisibleComment(membership, commentId);
  assertAllowed(canDeleteMessage(membership, comment));
  const ticket = await getVisibleTicketKeys(membership, comment.ticketId);

  await runTransaction(async (transaction) => {
    await lockWritableTicket(transaction, ticket);
    requireRecord(await commentModel.deleteComment(transaction, commentId));
    await commentModel.removeFromThreadSummary(transaction, comment);
    await publishCommentChange(transaction, ticket, comment);
  });
}
