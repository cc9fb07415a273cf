// The server enforces these predicates and the app hides the controls that they deny.
// They assume that the record is visible to `membership`; visibility is enforced in SQL.
import { ROLES, STAFF_ROLES } from './enums.js';

export function isAdmin(membership) {
  return membership.role === 'admin';
}

export function isStaff(membership) {
  return STAFF_ROLES.includes(membership.role);
}

function isAuthor(membership, record) {
  return record.authorId === membership.userId;
}

function isAssignee(membership, ticket) {
  return isStaff(membership) && ticket.assigneeId === membership.userId;
}

/** Covers projects, workspaces, releases and their downloaders, members, invites and plan usage. */
export function canManagePanel(membership) {
  return isAdmin(membership);
}

/** Covers title, description, photos and files. */
export function canEditTicketContent(membership, ticket) {
  return isAdmin(membership) || isAuthor(membership, ticket);
}

/** Covers the due date, the assignee of a new ticket, and priority and category after creation. */
export function canTriageTickets(membership) {
  return isAdmin(membership);
}

export function canChangeStatus(membership, ticket) {
  return isAdmin(membership) || isAssignee(membership, ticket);
}

/** Covers assigning the ticket to anyone on the staff, and unassigning it. */
export function canChangeAssignee(membership, ticket) {
  return isAdmin(membership) || isAssignee(membership, ticket);
}

/** Covers assigning the ticket to oneself. */
export function canTakeTicket(membership, ticket) {
  return isStaff(membership) && !ticket.assigneeId;
}

export function canSetRequester(membership) {
  return isStaff(membership);
}

/** Covers clearing a ticket's `awaitingParty`. */
export function canDismissWait(membership) {
  return isStaff(membership);
}

export function canMoveTickets(membership) {
  return isAdmin(membership);
}

export function canRequestApproval(membership, ticket) {
  return isAdmin(membership) || isAssignee(membership, ticket);
}

export function canWithdrawApprovals(membership) {
  return isStaff(membership);
}

/** Covers approving and declining. */
export function canAnswerApprovals(membership) {
  return !isStaff(membership);
}

export function canSignOffTickets(membership) {
  return !isStaff(membership);
}

export function canDeleteTickets(membership) {
  return isAdmin(membership);
}

/** The queries, files, notifications and events of comments all derive their audience from this rule. */
export function getCommentReaderRoles({ isInternal }) {
  return isInternal ? STAFF_ROLES : ROLES;
}

export function canUseInternalNotes(membership) {
  return getCommentReaderRoles({ isInternal: true }).includes(membership.role);
}

export function canEditComment(membership, comment) {
  return isAuthor(membership, comment);
}

/** `message` is a comment or a chat message. */
export function canDeleteMessage(membership, message) {
  return isAdmin(membership) || isAuthor(membership, message);
}

export function canCreateTicketFromMessage(membership, message) {
  return isStaff(membership) || isAuthor(membership, message);
}

export function canManageGoals(membership) {
  return isAdmin(membership);
}

export function canCompleteGoals(membership) {
  return isStaff(membership);
}

export function canCreateMeetings(membership) {
  return isStaff(membership);
}

export function canEditMeeting(membership, meeting) {
  return isAdmin(membership) || (isStaff(membership) && meeting.organizerId === membership.userId);
}

/** Covers the summary and follow-up tickets. */
export function canFollowUpMeeting(membership, meeting) {
  const isStaffParticipant = isStaff(membership) && meeting.participantIds.includes(membership.userId);
  return isStaffParticipant || canEditMeeting(membership, meeting);
}

export function canAskForCalls(membership) {
  return !isStaff(membership);
}

/** `meeting.attendance` is that of `membership`. */
export function canSuggestTime(membership, { organizerId, attendance }) {
  return organizerId !== membership.userId && ['tentative', 'declined'].includes(attendance?.rsvpStatus);
}

export function canWithdrawProposal(membership, proposal) {
  return proposal.proposerId === membership.userId;
}

/** Covers accepting and declining. A proposal to move a meeting carries that meeting's `organizerId`. */
export function canAnswerProposal(membership, proposal) {
  if (canWithdrawProposal(membership, proposal)) return false;
  return proposal.meetingId ? canEditMeeting(membership, proposal) : canCreateMeetings(membership);
}
