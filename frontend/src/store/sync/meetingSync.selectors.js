import { createSelector } from '@reduxjs/toolkit';
import { isFuture } from 'date-fns/isFuture';
import { isSubset } from 'es-toolkit';
import { getMeetingReminderId } from '../../utils/sync/reminderId';

export const selectMeetingSync = (state) => state.meetingSync;

export const selectSelectableCalendars = createSelector(
  [(state) => state.meetingSync.calendars],
  (calendars) => calendars.filter(({ isReadOnly, isHidden }) => !isReadOnly && !isHidden),
);

function selectCalendar(state, calendarId) {
  return selectSelectableCalendars(state).find((calendar) => calendar.id === calendarId) ?? null;
}

function selectStoredEvent(state, meetingId) {
  return state.meetingSync.storedEvents.findLast((event) => event.meetingId === meetingId);
}

/** Returns null until a calendar is chosen, and while that calendar cannot be written to. */
export function selectChosenCalendar(state) {
  return selectCalendar(state, state.meetingSync.calendarId);
}

export function selectEventCalendar(state, meetingId) {
  return selectCalendar(state, selectStoredEvent(state, meetingId)?.calendarId);
}

export function selectHasDeviceEvent(state, meetingId) {
  return selectEventCalendar(state, meetingId) !== null;
}

export function selectHasRemovableEvents(state) {
  const { permission, storedEvents } = state.meetingSync;
  return permission === 'granted' && storedEvents.some((event) => isFuture(event.endAt));
}

/** Returns `denied`, `setupRequired`, `calendarMissing` or `ready`. */
export function selectCalendarAccess(state) {
  const { permission, calendarId } = state.meetingSync;
  if (permission === 'denied') return 'denied';
  if (permission === 'undetermined' || !calendarId) return 'setupRequired';
  return selectChosenCalendar(state) ? 'ready' : 'calendarMissing';
}

/** Returns `synced`, `waiting`, `failed`, or the calendar access if it is not `ready`. */
export function selectSyncStatus(state) {
  const access = selectCalendarAccess(state);
  const { runStatus, failedMeetingIds } = state.meetingSync;
  if (access !== 'ready') return access;
  if (runStatus === 'running' || runStatus === 'offline') return 'waiting';
  return runStatus === 'failed' || failedMeetingIds.length > 0 ? 'failed' : 'synced';
}

/** Returns `off` or a value of `selectSyncStatus`, for an upcoming meeting that the user attends. */
export function selectMeetingSyncStatus(state, meeting) {
  const access = selectCalendarAccess(state);
  const { runStatus, failedMeetingIds } = state.meetingSync;
  const isSyncRequested = meeting.attendance.syncToDevice;
  const hasEvent = selectHasDeviceEvent(state, meeting.id);

  if (access === 'denied') return access;
  if (!hasEvent && !isSyncRequested) return 'off';
  if (!hasEvent && access !== 'ready') return access;
  if (failedMeetingIds.includes(meeting.id)) return runStatus === 'running' ? 'waiting' : 'failed';
  if (runStatus === 'failed') return 'failed';

  const isEventCurrent =
    isSyncRequested &&
    hasEvent &&
    selectStoredEvent(state, meeting.id).reminderIds.includes(getMeetingReminderId(meeting));
  return isEventCurrent ? 'synced' : 'waiting';
}

/** Includes events that are unreadable after a revoked permission, because their alarms still fire. */
function selectAlarmEvents(state) {
  const { calendars, storedEvents } = state.meetingSync;
  // Android does not fire the alarms of a hidden calendar.
  const hiddenCalendarIds = calendars.filter((calendar) => calendar.isHidden).map((calendar) => calendar.id);
  return storedEvents.filter((event) => !hiddenCalendarIds.includes(event.calendarId));
}

export function selectAlarmReminderIds(state) {
  return selectAlarmEvents(state).flatMap((event) => event.reminderIds);
}

/** An event that could not be updated has the alarm of an earlier version of the meeting. */
export function selectHasCalendarAlarm(state, meetingId) {
  return (
    !state.meetingSync.failedMeetingIds.includes(meetingId) &&
    selectAlarmEvents(state).some((event) => event.meetingId === meetingId)
  );
}

export const selectHasLocalNotifications = createSelector(
  [selectMeetingSync],
  (meetingSync) => !isSubset(selectAlarmReminderIds({ meetingSync }), meetingSync.heldReminderIds),
);

/** Returns whether this phone delivers the reminder itself, as an alarm or a local notification. */
export function selectHasLocalReminder(state, reminderId) {
  return state.meetingSync.heldReminderIds.includes(reminderId);
}

export const selectAreRemindersMuted = (state) => state.meetingSync.areRemindersMuted;

export function selectMeetingPreview(state, meetingId) {
  return state.meetingSync.meetingPreviews.find(({ id }) => id === meetingId);
}
