// A notification records an event, but its mail is sent later. These rules keep the mail true at that moment.
// They take the rows of `listMailNotifications`.
import { OPEN_TICKET_STATUSES } from '@kwitek/common';
import { isAfter } from 'date-fns/isAfter';
import { isEqual } from 'date-fns/isEqual';
import { isFuture } from 'date-fns/isFuture';
import { orderBy, pick, uniqBy } from 'es-toolkit';

function isDeadlinePending({ createdAt, isProjectArchived }, { dueAt, dueSetAt }) {
  return !isProjectArchived && dueAt !== null && isFuture(dueAt) && !isAfter(dueSetAt, createdAt);
}

function hasNotifiedStatus({ ticket, params }) {
  return ticket.status === params.status;
}

function isAnswerAwaited({ ticket, isProjectArchived }) {
  return !isProjectArchived && ticket.awaitingParty === 'client';
}

function isProjectActive({ isProjectArchived }) {
  return !isProjectArchived;
}

function isMeetingUpcoming({ meeting, isProjectArchived }) {
  return !isProjectArchived && isFuture(meeting.endAt);
}

function hasFutureTime({ params }) {
  return isFuture(params.startTimes.at(-1));
}

/** When `isCurrent` fails, the notification is mailed as `fallbackTemplate` or, without one, not at all. */
const RULES_BY_TEMPLATE = {
  ticket_urgent: { isCurrent: ({ ticket }) => ticket.priority === 'urgent', fallbackTemplate: 'ticket_new' },
  question: { isCurrent: isAnswerAwaited, fallbackTemplate: 'comment' },
  answer_reminder: { isCurrent: isAnswerAwaited },
  approval_requested: { isCurrent: (row) => !row.isProjectArchived && row.approval.status === 'pending' },
  assigned: { isCurrent: ({ ticket, userId }) => ticket.assigneeId === userId },
  status: { isCurrent: hasNotifiedStatus },
  status_question: { isCurrent: (row) => hasNotifiedStatus(row) && isAnswerAwaited(row) },
  due_changed: { isCurrent: ({ ticket, params }) => isEqual(ticket.dueAt, params.dueAt) },
  due_removed: { isCurrent: ({ ticket }) => ticket.dueAt === null },
  ticket_due: {
    isCurrent: (row) =>
      OPEN_TICKET_STATUSES.includes(row.ticket.status) && isDeadlinePending(row, row.ticket),
  },
  goal_due: { isCurrent: (row) => !row.goal.done && isDeadlinePending(row, row.goal) },
  meeting_invited: { isCurrent: isMeetingUpcoming },
  meeting_booked: { isCurrent: isMeetingUpcoming },
  proposal_call: { isCurrent: hasFutureTime },
  proposal_move: { isCurrent: hasFutureTime },
  meeting_moved: { isCurrent: isProjectActive },
  meeting_updated: { isCurrent: isProjectActive },
  // `isProjectArchived` is null for a deleted project.
  project_meetings_cancelled: { isCurrent: ({ isProjectArchived }) => isProjectArchived !== false },
  project_meetings_restored: { isCurrent: isProjectActive },
  meeting_declined: { isCurrent: ({ meeting }) => meeting.actorRsvpStatus === 'declined' },
  meeting_removed: { isCurrent: ({ isParticipant }) => !isParticipant },
};

function getCurrentTemplate(row) {
  const rule = RULES_BY_TEMPLATE[row.template];
  return !rule || rule.isCurrent(row) ? row.template : rule.fallbackTemplate;
}

function getCurrentParams({ template, params, ticket, goal, meeting }) {
  if (meeting) return { ...params, ...pick(meeting, ['title', 'startAt']) };
  if (goal) return { ...params, ...pick(goal, ['title', 'dueAt']) };
  return template === 'ticket_due' ? { ...params, dueAt: ticket.dueAt } : params;
}

/** Notifications with the same key would say the same thing. */
function getStatementKey({ template, targetId, actorId, quotedId, params }) {
  return quotedId ?? [template, targetId, actorId, params.approvalId].join(' ');
}

/** Returns the rows that still hold, newest first, with current titles and times. */
export function listCurrentNotifications(rows) {
  const currentRows = rows
    .map((row) => ({ ...row, template: getCurrentTemplate(row), params: getCurrentParams(row) }))
    .filter(({ template }) => template);
  return uniqBy(orderBy(currentRows, ['createdAt'], ['desc']), getStatementKey);
}
