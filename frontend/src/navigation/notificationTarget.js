import { StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { navigationRef } from './navigationRef';

function getNotificationRoute({ type, template, projectId, targetId }) {
  switch (template) {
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

/** Opens the screen that a notification, or a push's `data`, leads to. */
export function openNotificationTarget(notification) {
  const { name, params } = getNotificationRoute(notification);
  const currentRoute = navigationRef.getCurrentRoute();

  if (name === 'Tabs') {
    navigationRef.dispatch(StackActions.popTo(name, params));
  } else if (currentRoute.name !== name || !isEqual(currentRoute.params, params)) {
    // `navigate` would reuse an open screen of another record, with that record's composer text.
    navigationRef.dispatch(StackActions.push(name, params));
  }
}
