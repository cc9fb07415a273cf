import { ROLES } from '@kwitek/common';
import { createNotifications } from './notification.service.js';

function notifyAboutTicket(transaction, actor, ticket, draft) {
  return createNotifications(transaction, [
    {
      panelId: ticket.panelId,
      projectId: ticket.projectId,
      ticketId: ticket.id,
      targetId: ticket.id,
      actorId: actor.userId,
      ...draft,
    },
  ]);
}

export function notifyTicketCreated(transaction, actor, ticket) {
  return notifyAboutTicket(transaction, actor, ticket, { template: 'ticket_new', recipientRoles: ROLES });
}

export function notifyTicketAssigned(transaction, actor, ticket) {
  return notifyAboutTicket(transaction, actor, ticket, {
    template: 'assigned',
    recipientIds: [ticket.assigneeId],
  });
}

export function notifyStatusChanged(transaction, actor, ticket) {
  return notifyAboutTicket(transaction, actor, ticket, {
    template: 'status',
    params: { status: ticket.status },
    recipientIds: [ticket.authorId, ticket.assigneeId],
  });
}

/** Team members are notified only if they are among `involvedUserIds`. */
export function notifyCommentCreated(transaction, actor, { ticket, comment, involvedUserIds }) {
  return notifyAboutTicket(transaction, actor, ticket, {
    template: comment.isInternal ? 'internal_note' : 'comment',
    commentId: comment.id,
    params: { commentId: comment.id },
    recipientRoles: ['admin', 'client'],
    recipientIds: involvedUserIds,
  });
}
