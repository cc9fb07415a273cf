import {
  canDeleteMessage,
  canEditComment,
  canSignOffTickets,
  canUseInternalNotes,
  getCommentReaderRoles,
  isStaff,
  SOCKET_EVENTS,
} from '@kwitek/common';
import { db, runTransaction } from '../config/database.js';
import { applyAwaitingEvent } from '../domain/awaitingParty.js';
import { assertNoEditConflict } from '../domain/editConflicts.js';
import { addSignOff, removeSignOff } from '../domain/signOff.js';
import * as commentModel from '../models/comment.model.js';
import { publishEvent } from '../models/event.model.js';
import { hasAnyField, pickChangedFields } from '../utils/changes.js';
import { assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { replacePhotosAndFiles, toRequestFields } from './attachment.service.js';
import { computeWaitWithoutComment } from './awaiting.service.js';
import { publishChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { assertMentionable, updateTicketMentions } from './mention.service.js';
import { getVisibleTicket, lockWritableTicket } from './ticket.service.js';
import { notifyCommentCreated } from './ticketNotification.service.js';

const COMMENT_DEFAULTS = {
  text: '',
  isInternal: false,
  signOff: null,
  mentionedUserIds: [],
  idempotencyKey: null,
};

function assertHasContent({ text, photoUrls, files, signOff }) {
  if (signOff === 'accepted') return;
  assertValidField(text !== '' || photoUrls.length + files.length > 0, 'text', 'required');
}

function getAudience({ panelId, projectId }, comment) {
  return { panelId, projectId, roles: getCommentReaderRoles(comment) };
}

function computeWaitAfterComment(ticket, { isInternal, isFromClient, isQuestion, signOff }, at) {
  return isInternal
    ? {}
    : applyAwaitingEvent(ticket, { isComment: true, isFromClient, isQuestion, signOff, at });
}

async function getVisibleComment(membership, commentId, connection = db) {
  return requireRecord(await commentModel.findVisibleComment(connection, membership, commentId));
}

/** A comment is guarded by its ticket's lock, because each write to it also concerns the ticket. */
async function lockWritableComment(transaction, membership, commentId) {
  const { ticketId } = await getVisibleComment(membership, commentId, transaction);
  const ticket = await lockWritableTicket(transaction, membership, ticketId);
  return { ticket, comment: await getVisibleComment(membership, commentId, transaction) };
}

function replaceCommentAttachments(transaction, membership, { ticket, comment }, changes) {
  const owner = { projectId: ticket.projectId, commentId: comment.id };
  return replacePhotosAndFiles(transaction, membership, { record: comment, changes, owner });
}

function publishCommentChange(transaction, ticket, comment) {
  const record = { ...comment, projectId: ticket.projectId };
  return publishChange(transaction, 'comment', record, getAudience(ticket, comment));
}

export async function listComments(membership, ticketId, pageOptions) {
  const page = await commentModel.listVisibleComments(db, membership, ticketId, pageOptions);
  // A ticket that is not visible also yields an empty page, but requires a 404.
  if (page.items.length === 0) await getVisibleTicket(membership, ticketId);
  return page;
}

export async function createComment(membership, ticketId, { photoUrls = [], files = [], ...fields }) {
  const author = { authorId: membership.userId, isFromClient: !isStaff(membership) };
  const isQuestion = Boolean(fields.isQuestion) && isStaff(membership) && !fields.isInternal;

  const commentId = await createRecordOnce(membership, fields.idempotencyKey, async (transaction, id) => {
    const comment = { ...COMMENT_DEFAULTS, ...fields, ...author, isQuestion, id, ticketId };
    const ticket = await lockWritableTicket(transaction, membership, ticketId);
    if (comment.isInternal) assertAllowed(canUseInternalNotes(membership));
    if (comment.signOff) assertAllowed(canSignOffTickets(membership));
    assertHasContent({ ...comment, photoUrls, files });
    await assertMentionable(transaction, getAudience(ticket, comment), comment.mentionedUserIds);

    const createdAt = await commentModel.insertComment(transaction, ticket.panelId, comment);
    const ticketChanges = {
      ...computeWaitAfterComment(ticket, comment, createdAt),
      ...addSignOff(ticket, comment),
    };
    const involvedUserIds = await commentModel.addToThreadSummary(transaction, comment, ticketChanges);
    await updateTicketMentions(transaction, comment);
    await replaceCommentAttachments(transaction, membership, { ticket, comment }, { photoUrls, files });
    await notifyCommentCreated(transaction, membership, { ticket, comment, involvedUserIds });
    await publishEvent(transaction, SOCKET_EVENTS.commentCreated, { id }, getAudience(ticket, comment));
  });
  return getVisibleComment(membership, commentId);
}

export async function updateComment(membership, commentId, { expectedValues, ...fields }) {
  await runTransaction(async (transaction) => {
    const { ticket, comment } = await lockWritableComment(transaction, membership, commentId);
    const changes = pickChangedFields(toRequestFields(comment), fields);
    // `isInternal` is immutable, because the comment's pushes and mails cannot be recalled.
    assertAllowed(canEditComment(membership, comment) && !('isInternal' in changes));
    assertNoEditConflict(comment, fields, expectedValues);
    assertHasContent({ ...comment, ...changes });
    if (!hasAnyField(changes)) return;

    await commentModel.updateComment(transaction, ticket.panelId, commentId, { text: changes.text });
    await replaceCommentAttachments(transaction, membership, { ticket, comment }, changes);
    await publishCommentChange(transaction, ticket, comment);
  });
  return getVisibleComment(membership, commentId);
}

export function deleteComment(membership, commentId) {
  return runTransaction(async (transaction) => {
    const { ticket, comment } = await lockWritableComment(transaction, membership, commentId);
    assertAllowed(canDeleteMessage(membership, comment));

    const wait = await computeWaitWithoutComment(transaction, ticket, commentId);
    await commentModel.deleteComment(transaction, commentId);
    await commentModel.removeFromThreadSummary(transaction, comment, {
      ...wait,
      ...removeSignOff(ticket, comment),
    });
    await updateTicketMentions(transaction, comment);
    await publishCommentChange(transaction, ticket, comment);
  });
}
