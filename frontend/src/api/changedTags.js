import { TAG_TYPES } from './baseApi';

/**
 * Lists the tags that are stale after a record was created, edited or deleted. It takes the payload of
 * `resource.changed`, so the user's own mutations and other people's changes refetch the same queries.
 */
export function getChangedTags({ resource, id, projectId, ticketId }) {
  switch (resource) {
    case 'ticket':
      return [{ type: 'Ticket', id }, 'TicketList', 'Project', 'Calendar', 'Meeting'];
    case 'comment':
      return [{ type: 'Comment', id: ticketId }, { type: 'Ticket', id: ticketId }, 'TicketList'];
    case 'message':
      return [{ type: 'Message', id: projectId }];
    case 'goal':
      return ['Goal', 'Calendar'];
    case 'release':
      return ['Release', 'Panel'];
    case 'meeting':
      return ['Meeting', 'OwnMeetings', 'Calendar'];
    case 'workspace':
      return ['Workspace'];
    case 'invite':
      return ['Invite', 'Panel'];
    case 'panel':
      return ['Panel', 'Account'];
    case 'notification':
      return ['Notification', 'Account'];
    default:
      // Projects and people are embedded in most other records.
      return TAG_TYPES;
  }
}
