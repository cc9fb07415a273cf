import { TAG_TYPES } from './baseApi';

/** Notifications are deleted with their target, and with the comment or message that they quote. */
export function getNotificationTag(targetId) {
  return { type: 'Notification', id: `target:${targetId}` };
}

/**
 * Lists the tags that are stale after a record was created, edited or deleted. It takes the payload of
 * `resource.changed`, so the user's own mutations and other people's changes refetch the same queries.
 */
export function getChangedTags({ resource, id, projectId, ticketId }) {
  switch (resource) {
    case 'ticket':
      return [{ type: 'Ticket', id }, 'TicketList', 'Project', 'Calendar', 'Meeting', getNotificationTag(id)];
    case 'comment':
      return [
        { type: 'Comment', id: ticketId },
        { type: 'Ticket', id: ticketId },
        'TicketList',
        getNotificationTag(ticketId),
      ];
    case 'message':
      return [{ type: 'Message', id: projectId }, getNotificationTag(projectId)];
    case 'goal':
      return ['Goal', 'Calendar', getNotificationTag(id)];
    case 'release':
      return ['Release', 'Panel', getNotificationTag(id)];
    case 'meeting':
      return ['Meeting', 'OwnMeetings', 'Calendar', getNotificationTag(id)];
    case 'proposal':
      return ['Meeting', 'Notification', 'Account'];
    case 'workspace':
      return ['Workspace'];
    case 'invite':
      return ['Invite', 'Panel', 'Account'];
    case 'panel':
      return ['Panel', 'Account'];
    case 'notification':
      return ['Notification', 'Account'];
    default:
      // Projects and people are embedded in most other records.
      return TAG_TYPES;
  }
}
