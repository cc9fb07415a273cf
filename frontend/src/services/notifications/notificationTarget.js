import { StackActions } from '@react-navigation/native';
import { isEqual, omit } from 'es-toolkit';
import { navigationRef } from '../../utils/navigationRef';

function getNotificationRoute({ type, template, projectId, targetId, params }) {
  switch (template) {
    case 'comment':
    case 'internal_note':
      return { name: 'TicketDetail', params: { ticketId: targetId, commentId: params.commentId } };
    case 'chat':
      return { name: 'ProjectDetail', params: { projectId, tab: 'chat' } };
    case 'release':
      return { name: 'ProjectDetail', params: { projectId, tab: 'releases' } };
    case 'goal_due':
      return { name: 'ProjectDetail', params: { projectId, tab: 'goals' } };
    // The reader can no longer open these meetings.
    case 'meeting_cancelled':
    case 'meeting_removed':
      return { name: 'Tabs', params: { screen: 'Calendar' } };
    default:
      return type === 'meeting'
        ? { name: 'MeetingDetail', params: { meetingId: targetId } }
        : { name: 'TicketDetail', params: { ticketId: targetId } };
  }
}

/** Ignores `commentId`, which only selects a scroll position within the screen. */
function isCurrentRoute(name, params) {
  const route = navigationRef.getCurrentRoute();
  return route.name === name && isEqual(omit(route.params, ['commentId']), omit(params, ['commentId']));
}

/** Opens the screen that a notification, or a push's `data`, leads to. */
export function openNotificationTarget(notification) {
  const { name, params } = getNotificationRoute(notification);

  if (name === 'Tabs') {
    navigationRef.dispatch(StackActions.popTo(name, params));
  } else if (isCurrentRoute(name, params)) {
    navigationRef.setParams(params);
  } else {
    // `navigate` would reuse an open screen of another record, with that record's composer text.
    navigationRef.dispatch(StackActions.push(name, params));
  }
}
