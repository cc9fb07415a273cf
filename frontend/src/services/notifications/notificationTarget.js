import { NOTIFICATION_TEMPLATES } from '@kwitek/common';
import { StackActions } from '@react-navigation/native';
import { isEqual, omit } from 'es-toolkit';
import { navigationRef } from '../../utils/navigationRef';

// These parameters select a comment within the ticket's screen.
const COMMENT_PARAM_NAMES = ['commentId', 'isInternal'];

function getCommentParams(template, { commentId, isInternal = template === 'internal_note' }) {
  return commentId && { commentId, isInternal };
}

function getNotificationRoute({ template, projectId, targetId, params }) {
  // A newer server can send a template that this version of the app does not know.
  const target = NOTIFICATION_TEMPLATES[template]?.target;
  switch (target) {
    case 'ticket':
      return {
        name: 'TicketDetail',
        params: { ticketId: targetId, ...getCommentParams(template, params ?? {}) },
      };
    case 'chat':
    case 'goals':
    case 'releases':
      return { name: 'ProjectDetail', params: { projectId, tab: target } };
    case 'meeting':
      return { name: 'MeetingDetail', params: { meetingId: targetId } };
    case 'calendar':
      return { name: 'Tabs', params: { screen: 'Calendar' } };
    default:
      return { name: 'Tabs', params: { screen: 'Notifications' } };
  }
}

function isCurrentRoute(name, params) {
  const route = navigationRef.getCurrentRoute();
  return (
    route.name === name && isEqual(omit(route.params, COMMENT_PARAM_NAMES), omit(params, COMMENT_PARAM_NAMES))
  );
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
