import { ROLES } from '@kwitek/common';
import * as projectModel from '../models/project.model.js';
import { createNotifications, createNotificationsWithMentions } from './notification.service.js';

function getTicketReferences({ id, panelId, projectId }) {
  return { panelId, projectId, ticketId: id, targetId: id };
}

function notifyAboutTicket(transaction, actor, ticket, draft) {
  return createNotifications(transaction, [
    { ...getTicketReferences(ticket), actorId: actor.userId, ...draft },
  ]);
}

function getApprovalParams({ id, amountMinorUnits, currency }) {
  return { approvalId: id, amountMinorUnits, currency };
}

function getCommentTemplate({ isInternal, signOff }) {
  if (signOff) return `sign_off_${signOff}`;
  return isInternal ? 'internal_note' : 'comment';
}

async function hasRequesterWithAccess(transaction, { panelId, projectId, requesterId }) {
  return Boolean(
    await projectModel.findProjectAccess(transaction, { panelId, userId: requesterId }, projectId),
  );
}

export function notifyTicketCreated(transaction, actor, ticket) {
  const template = ticket.priority === 'urgent' ? 'ticket_urgent' : 'ticket_new';
  return notifyAboutTicket(transaction, actor, ticket, { template, recipientRoles: ROLES });
}

export function notifyTicketAssigned(transaction, actor, ticket) {
  return notifyAboutTicket(transaction, actor, ticket, {
    template: 'assigned',
    recipientIds: [ticket.assigneeId],
  });
}

/** Unclear awaits a client's answer, so all clients are asked if the requester cannot be. */
export async function notifyStatusChanged(transaction, actor, ticket) {
  const isQuestion = ticket.status === 'unclear';
  const isForAllClients = isQuestion && !(await hasRequesterWithAccess(transaction, ticket));
  return notifyAboutTicket(transaction, actor, ticket, {
    template: 'status',
    clientTemplate: isQuestion ? 'status_question' : null,
    params: { status: ticket.status },
    recipientRoles: isForAllClients ? ['client'] : [],
    recipientIds: [ticket.authorId, ticket.requesterId, ticket.assigneeId],
  });
}

export function notifyDueDateChanged(transaction, actor, ticket) {
  return notifyAboutTicket(transaction, actor, ticket, {
    template: ticket.dueAt ? 'due_changed' : 'due_removed',
    params: { dueAt: ticket.dueAt },
    recipientIds: [ticket.requesterId, ticket.assigneeId],
  });
}

export function notifyApprovalRequested(transaction, actor, ticket, approval) {
  return notifyAboutTicket(transaction, actor, ticket, {
    template: 'approval_requested',
    params: getApprovalParams(approval),
    recipientRoles: ['client'],
  });
}

export function notifyApprovalAnswered(transaction, actor, ticket, approval) {
  return notifyAboutTicket(transaction, actor, ticket, {
    template: `approval_${approval.status}`,
    params: getApprovalParams(approval),
    recipientIds: [approval.requestedById, ticket.assigneeId],
  });
}

export function notifyAnswersAwaited(transaction, tickets) {
  const drafts = tickets.map((ticket) => ({
    ...getTicketReferences(ticket),
    template: 'answer_reminder',
    ...(ticket.requesterId ? { recipientIds: [ticket.requesterId] } : { recipientRoles: ['client'] }),
  }));
  return createNotifications(transaction, drafts);
}

/** Team members are notified only if they are mentioned or among `involvedUserIds`. */
export function notifyCommentCreated(transaction, actor, { ticket, comment, involvedUserIds }) {
  const draft = {
    ...getTicketReferences(ticket),
    actorId: actor.userId,
    template: getCommentTemplate(comment),
    clientTemplate: comment.isQuestion ? 'question' : null,
    commentId: comment.id,
    params: { commentId: comment.id, ...(comment.isInternal && { isInternal: true }) },
    recipientRoles: ['admin', 'client'],
    recipientIds: involvedUserIds,
  };
  const mention = { template: 'mention', userIds: comment.mentionedUserIds };
  return createNotificationsWithMentions(transaction, draft, mention);
}
