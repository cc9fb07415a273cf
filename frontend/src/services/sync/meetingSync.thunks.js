import { memoize, noop } from 'es-toolkit';
import { sendRequest } from '../../api/httpClient';
import i18n from '../../locales';
import { selectUserId } from '../../store/auth/session.slice';
import { selectLanguage } from '../../store/settings/preferences.slice';
import {
  selectAlarmReminderIds,
  selectChosenCalendar,
  selectMeetingSync,
} from '../../store/sync/meetingSync.selectors';
import {
  calendarAccessRead,
  calendarReconciled,
  cleanupFinished,
  previewsReceived,
  remindersReconciled,
  syncFinished,
  syncStarted,
} from '../../store/sync/meetingSync.slice';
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
    const options = { ...syncState, calendarId, meetings, windowStart };
    dispatch(calendarReconciled({ calendarId, ...(await reconcileCalendar(deviceCalendar, options)) }));
  };
}

function updateLocalReminders(meetings, { isMuted }) {
  return async (dispatch, getState, { localNotifications }) => {
    const localReminderIds = await reconcileReminders(localNotifications, {
      meetings,
      isMuted,
      alarmReminderIds: selectAlarmReminderIds(getState()),
      localReminderIds: selectMeetingSync(getState()).heldReminderIds,
      t: i18n.getFixedT(selectLanguage(getState())),
    });
    dispatch(remindersReconciled(localReminderIds));
  };
}

function cleanUpEndedSession({ shouldKeepEvents }) {
  return async (dispatch, getState, { localNotifications }) => {
    await dispatch(updateLocalReminders([], { isMuted: true }));
    await localNotifications.dismissAll();
    if (!shouldKeepEvents) await dispatch(updateDeviceEvents([], new Date()));
    if (selectMeetingSync(getState()).failedMeetingIds.length === 0) dispatch(cleanupFinished());
  };
}

function syncUserMeetings(userId) {
  return async (dispatch, getState) => {
    const [{ items: meetings, windowStart }, notificationSettings] = await Promise.all([
      dispatch(sendRequest({ url: '/me/meetings' })),
      dispatch(sendRequest({ url: '/me/notification-settings' })),
    ]);
    if (selectUserId(getState()) !== userId) return;

    dispatch(previewsReceived(buildMeetingPreviews(meetings)));
    try {
      await dispatch(updateDeviceEvents(meetings, new Date(windowStart)));
    } finally {
      // A meeting whose event was not written still needs its reminder.
      await dispatch(updateLocalReminders(meetings, { isMuted: !notificationSettings.meetings }));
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

export async function syncMeetingsInBackground({ store, ready, flushStorage }) {
  await ready;
  await store.dispatch(syncMeetings());
  await flushStorage();
}
