import * as mentionModel from '../models/mention.model.js';
import { assertValidField } from '../utils/errors.js';

/** `audience` is `{panelId, projectId, roles}` of the comment or chat message. */
export async function assertMentionable(transaction, audience, mentionedUserIds) {
  if (mentionedUserIds.length === 0) return;

  const readerIds = await mentionModel.listReaderIds(transaction, audience, mentionedUserIds);
  assertValidField(
    readerIds.length === mentionedUserIds.length,
    'mentionedUserIds',
    'unavailable',
    'mention',
  );
}

/** Follows the creation or deletion of `comment`. Whoever a ticket's comments mention gets its later comments. */
export async function updateTicketMentions(transaction, comment) {
  if (comment.mentionedUserIds.length > 0)
    await mentionModel.updateTicketMentions(transaction, comment.ticketId);
}
