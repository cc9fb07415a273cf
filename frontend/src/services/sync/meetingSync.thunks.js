import { memoize, noop } from 'es-toolkit';
import { sendRequest } from '../../api/httpClient';
import i18n from '../../locales';
import { selectUserId } from '../../store/auth/session.slice';
import { selectLanguage } from '../../store/settings/preferences.slice';
import {
  selectAlarmReminderIds,
  selectChosenCalendar,
  selectHasLocalReminder,
  selectMeetingSync,
} from '../../store/sync/meetingSync.selectors';
import {
  calendarAccessRead,
  calendarReconciled,
  cleanupFinished,
  eventCreationStarted,
  previewsReceived,
  reminderDelivered,
  remindersReconciled,
  syncFinished,
  syncStarted,
} from '../../store/sync/meetingSync.slice';
import { getMeetingReminderId } from '../../utils/sync/reminderId';
import { buildMeetingPreviews } from './buildMeetingPreviews';
import { createSerialRunner } from './createSerialRunner';
import { reconcileCalendar } from './reconcileCalendar';
import { reconcileReminders } from './reconcileReminders';

/** Reads the permission and the calendars, both of which the user can change outside the app. */
export function refreshCalendarAccess() {
  return async (dispatch, getState, { deviceCalendar }) => {
    const permission = await deviceCalendar.getPermission();
    const calendars = permission === 'granted' ? await deviceCalendar.listCalendars() : [];
    dispatch(calendarAccessRead({ permission, calendars }));
  };
}

function updateDeviceEvents(meetings, windowStart) {
  return async (dispatch, getState, { deviceCalendar }) => {
    await dispatch(refreshCalendarAccess());
    const syncState = selectMeetingSync(getState());
    if (syncState.permission !== 'granted') return;

    const calendarId = selectChosenCalendar(getState())?.id ?? null;
    const onCreate = (intervals) => dispatch(eventCreationStarted(intervals));
    const options = { ...syncState, calendarId, meetings, windowStart, onCreate };
    dispatch(calendarReconciled({ calendarId, ...(await reconcileCalendar(deviceCalendar, options)) }));
  };
}

function updateLocalReminders(meetings, { isMuted }) {
  return async (dispatch, getState, { localNotifications }) => {
    const { heldReminderIds, deliveredReminderIds } = selectMeetingSync(getState());
    const localReminderIds = await reconcileReminders(localNotifications, {
      // A delivered reminder is still in the future on a phone whose clock is behind the server's.
      meetings: meetings.filter((meeting) => !deliveredReminderIds.includes(getMeetingReminderId(meeting))),
      isMuted,
      alarmReminderIds: selectAlarmReminderIds(getState()),
      localReminderIds: heldReminderIds,
      t: i18n.getFixedT(selectLanguage(getState())),
    });
    dispatch(remindersReconciled({ localReminderIds, isMuted }));
  };
}

/**
 * Resolves to whether the server's reminder is the first to arrive, and so must be shown. It then replaces
 * a local notification that is still pending.
 */
export function claimServerReminder(reminderId) {
  return async (dispatch, getState, { localNotifications }) => {
    const scheduledIds = await localNotifications.listScheduledIds();
    if (!scheduledIds.includes(reminderId)) return !selectHasLocalReminder(getState(), reminderId);

    dispatch(reminderDelivered(reminderId));
    await localNotifications.cancel(reminderId);
    return true;
  };
}

function cleanUpEndedSession({ shouldKeepEvents }) {
  return async (dispatch, getState, { localNotifications }) => {
    await dispatch(updateLocalReminders([], { isMuted: false }));
    await localNotifications.dismissAll();
    if (!shouldKeepEvents) await dispatch(updateDeviceEvents([], new Date()));
    if (selectMeetingSync(getState()).failedMeetingIds.length === 0) dispatch(cleanupFinished());
  };
}

function syncUserMeetings(userId) {
  return async (dispatch, getState) => {
    const {
      items: meetings,
      windowStart,
      areRemindersMuted,
    } = await dispatch(sendRequest({ url: '/me/meetings' }));
    if (selectUserId(getState()) !== userId) return;

    dispatch(previewsReceived(buildMeetingPreviews(meetings)));
    try {
      await dispatch(updateDeviceEvents(meetings, new Date(windowStart)));
    } finally {
      // A meeting whose event was not written still needs its reminder.
      await dispatch(updateLocalReminders(meetings, { isMuted: areRemindersMuted }));
    }
  };
}

async function runSync(dispatch, getState) {
  const { userId: previousUserId, pendingCleanup } = selectMeetingSync(getState());
  const userId = selectUserId(getState());
  const hasUserChanged = Boolean(userId && previousUserId) && userId !== previousUserId;

  if (pendingCleanup || hasUserChanged) {
    const shouldKeepEvents = pendingCleanup === 'reminders' && !hasUserChanged;
    // A failed cleanup stays pending until the next sign-in, and must not block that user's sync.
    await dispatch(cleanUpEndedSession({ shouldKeepEvents })).catch(noop);
  }
  if (!userId || selectUserId(getState()) !== userId) return;

  dispatch(syncStarted({ userId }));
  try {
    await dispatch(syncUserMeetings(userId));
    dispatch(syncFinished('succeeded'));
  } catch (error) {
    dispatch(syncFinished(error.code === 'offline' ? 'offline' : 'failed'));
  }
}

// `dispatch` identifies the store, so each store has one runner.
const getSyncRunner = memoize((dispatch) => createSerialRunner(() => dispatch(runSync)));

/** Reconciles device events and local reminders with the server. Never rejects; the outcome is in the state. */
export function syncMeetings() {
  return (dispatch) => getSyncRunner(dispatch)();
}
