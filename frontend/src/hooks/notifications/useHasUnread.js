import { createSelector } from '@reduxjs/toolkit';
import isMatch from 'es-toolkit/compat/isMatch';
import { useSelector } from 'react-redux';
import { notificationApi } from '../../api/notification.api';

const selectTargetsQuery = notificationApi.endpoints.listUnreadTargets.select();

const selectHasUnread = createSelector(
  [(state) => selectTargetsQuery(state).data, (state, conditions) => conditions],
  (targets = [], conditions) => targets.some((target) => isMatch(target, conditions)),
);

/**
 * Returns whether an unread target has all of `conditions`: any of `target`, `projectId`, `targetId` and
 * `isClosed`. It makes no request, because TabNavigator keeps the targets loaded.
 */
export function useHasUnread(conditions) {
  return useSelector((state) => selectHasUnread(state, conditions));
}
