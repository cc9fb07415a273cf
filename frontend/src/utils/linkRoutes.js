import { getNotificationLink } from '@kwitek/common';
import { StackActions } from '@react-navigation/native';
import { isEqual, omit } from 'es-toolkit';
import { navigationRef } from './navigationRef';

// These parameters select a comment or fill in a code within a screen that may already be open.
const IN_SCREEN_PARAM_NAMES = ['commentId', 'isInternal', 'code'];

function getSignedInRoute({ target, ...link }) {
  const { targetId, projectId, commentId, isInternal } = link;
  switch (target) {
    case 'invite':
      return { name: 'JoinPanel', params: link };
    case 'confirm-email':
      return { name: 'ConfirmEmail', params: link };
    case 'profile':
      return { name: 'Profile', params: {} };
    case 'ticket':
      return {
        name: 'TicketDetail',
        params: { ticketId: targetId, ...(commentId && { commentId, isInternal }) },
      };
    case 'tickets':
    case 'chat':
    case 'goals':
    case 'releases':
      return { name: 'ProjectDetail', params: { projectId, tab: target } };
    case 'meeting':
      return { name: 'MeetingDetail', params: { meetingId: targetId } };
    case 'proposal':
      return { name: 'ProposalDetail', params: { proposalId: targetId } };
    case 'calendar':
      return { name: 'Tabs', params: { screen: 'Calendar' } };
    default:
      return { name: 'Tabs', params: { screen: 'Notifications' } };
  }
}

/** Returns `{name, params}`, or null if the link needs a sign-in first. */
export function getLinkRoute(link, { isSignedIn }) {
  const { target, ...params } = link;
  if (target === 'reset-password') return { name: 'PasswordResetConfirm', params };
  if (isSignedIn) return getSignedInRoute(link);
  return target === 'invite' ? { name: 'AcceptInvite', params } : null;
}

function isCurrentRoute(name, params) {
  const route = navigationRef.getCurrentRoute();
  return (
    route.name === name &&
    isEqual(omit(route.params, IN_SCREEN_PARAM_NAMES), omit(params, IN_SCREEN_PARAM_NAMES))
  );
}

export function openRoute({ name, params }) {
  if (name === 'Tabs') {
    navigationRef.dispatch(StackActions.popTo(name, params));
  } else if (isCurrentRoute(name, params)) {
    navigationRef.setParams(params);
  } else {
    // `navigate` would reuse an open screen of another record, with that record's composer text.
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

export function openNotificationTarget(notification) {
  openRoute(getSignedInRoute(getNotificationLink(notification)));
}
