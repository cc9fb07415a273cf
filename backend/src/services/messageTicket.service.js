import { canCreateTicketFromMessage, MAX_FILE_COUNT, MAX_PHOTO_COUNT } from '@kwitek/common';
import { db } from '../config/database.js';
import { toMediaUrl } from '../media/urls.js';
import * as mediaModel from '../models/media.model.js';
import * as messageModel from '../models/message.model.js';
import * as projectModel from '../models/project.model.js';
import { ApiError, assertAllowed, assertNoFieldError, assertValidField } from '../utils/errors.js';
import { publishChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockWritableProject } from './lock.service.js';
import { copyAttachment } from './media.service.js';
import { getVisibleTicket } from './ticket.service.js';
import { insertTicket } from './ticketCreation.service.js';

/** A message that cannot become a ticket has none. The transaction then refuses the request, or replays it. */
async function listAttachmentsToCopy(membership, messageId) {
  const message = await messageModel.findVisibleMessage(db, membership, messageId);
  const canCreateTicket = message && !message.ticketId && canCreateTicketFromMessage(membership, message);
  return canCreateTicket ? mediaModel.listAttachments(db, messageId) : [];
}

function listUrls(copies, mediaType) {
  return copies.filter((copy) => copy.mediaType === mediaType).map(({ id }) => toMediaUrl(id));
}

function assertCountWithinLimit(field, urls, limit) {
  if (urls.length > limit) assertNoFieldError(field, { code: 'too_many', limit });
}

async function getSourceMessage(transaction, membership, { messageId, projectId }) {
  const message = await messageModel.findVisibleMessage(transaction, membership, messageId);
  assertValidField(message?.projectId === projectId, 'messageId', 'unavailable', 'source_message');
  return { ...message, panelId: membership.panelId };
}

/** A message that is deleted during the copy takes its files along, and is reported as deleted. */
async function copySourceAttachment(membership, attachment, fields) {
  try {
    return await copyAttachment(membership, attachment);
  } catch (error) {
    await getSourceMessage(db, membership, fields);
    throw error;
  }
}

async function findClientSenderId(transaction, { panelId, projectId, authorId }) {
  const access = await projectModel.findProjectAccess(transaction, { panelId, userId: authorId }, projectId);
  return access?.role === 'client' ? authorId : null;
}

async function insertTicketFromMessage(transaction, membership, { messageId, copies, ...fields }) {
  const { id: ticketId, projectId } = fields;
  await lockWritableProject(transaction, membership, projectId);
  const message = await getSourceMessage(transaction, membership, { messageId, projectId });
  assertAllowed(canCreateTicketFromMessage(membership, message));
  const photoUrls = [...listUrls(copies, 'photo'), ...(fields.photoUrls ?? [])];
  const files = [...listUrls(copies, 'file'), ...(fields.files ?? [])];
  assertCountWithinLimit('photoUrls', photoUrls, MAX_PHOTO_COUNT);
  assertCountWithinLimit('files', files, MAX_FILE_COUNT);

  const description = fields.description ?? message.text ?? '';
  const requesterId = fields.requesterId ?? (await findClientSenderId(transaction, message));
  await insertTicket(transaction, membership, { ...fields, description, requesterId, photoUrls, files });

  // The message is locked last, because its deletion also locks the project's row first.
  const rowCount = await messageModel.linkTicket(transaction, messageId, ticketId);
  if (rowCount === 0) {
    await getSourceMessage(transaction, membership, { messageId, projectId });
    throw new ApiError('ticket_exists');
  }
  await publishChange(transaction, 'message', message);
}

/**
 * The ticket gets copies of the message's attachments, so that each record can be deleted alone. They are stored
 * as uploads first, because a transaction's callback may touch only the database.
 */
export async function createTicketFromMessage(membership, { idempotencyKey, ...fields }) {
  const copies = [];
  try {
    for (const attachment of await listAttachmentsToCopy(membership, fields.messageId)) {
      copies.push(await copySourceAttachment(membership, attachment, fields));
    }
    const ticketId = await createRecordOnce(membership, idempotencyKey, (transaction, id) =>
      insertTicketFromMessage(transaction, membership, { ...fields, id, copies }),
    );
    return await getVisibleTicket(membership, ticketId);
  } finally {
    // This deletes only the copies that stayed unattached.
    for (const { id } of copies) await mediaModel.deleteOwnUpload(db, membership, id);
  }
}
