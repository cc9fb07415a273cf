import { createSlice } from '@reduxjs/toolkit';
import { isEqual, unionBy } from 'es-toolkit';
import { isSessionEnd, sessionExpired, signedOut } from '../appEvents';

const MAX_DELIVERED_REMINDER_COUNT = 20;

const INITIAL_USER_STATE = {
  userId: null,
  calendarId: null,
  // True from the choice of a calendar until all events have moved to it.
  isMovePending: false,
  // The user's device events as of the last run: `{id, calendarId, meetingId, endAt, reminderIds}`.
  storedEvents: [],
  // The `{startAt, endAt}` of events that a failed or interrupted run may have created without storing an id.
  unconfirmedIntervals: [],
  failedMeetingIds: [],
  // The ids of the reminders that this phone delivers itself, as a calendar alarm or a local notification.
  heldReminderIds: [],
  // The latest reminders that the server delivered before their local notification.
  deliveredReminderIds: [],
  areRemindersMuted: false,
  // The upcoming meetings as of the last run, for a meeting screen without cached data.
  meetingPreviews: [],
  // The data of an ended session that must still be removed from the phone: `reminders`, `all` or null.
  pendingCleanup: null,
};

/** Keeps the references of equal values, so that a run without changes renders nothing again. */
function assignChanges(state, changes) {
  for (const [key, value] of Object.entries(changes)) {
    if (!isEqual(state[key], value)) state[key] = value;
  }
}

const meetingSyncSlice = createSlice({
  name: 'meetingSync',
  initialState: {
    ...INITIAL_USER_STATE,
    permission: 'undetermined',
    calendars: [],
    // `running`, or the outcome of the last run: `succeeded`, `offline` or `failed`.
    runStatus: 'succeeded',
  },
  reducers: {
    calendarAccessRead: (state, { payload: { permission, calendars } }) =>
      assignChanges(state, { permission, calendars }),

    calendarChosen(state, { payload: calendarId }) {
      state.calendarId = calendarId;
      state.isMovePending = true;
    },

    syncStarted(state, { payload: { userId } }) {
      if (state.userId !== userId) Object.assign(state, INITIAL_USER_STATE, { userId });
      state.pendingCleanup = null;
      state.runStatus = 'running';
    },

    previewsReceived: (state, { payload: meetingPreviews }) => assignChanges(state, { meetingPreviews }),

    eventCreationStarted: (state, { payload: intervals }) =>
      assignChanges(state, {
        unconfirmedIntervals: unionBy(
          state.unconfirmedIntervals,
          intervals,
          ({ startAt, endAt }) => startAt + endAt,
        ),
      }),

    calendarReconciled(state, { payload: { calendarId, storedEvents, failedMeetingIds } }) {
      assignChanges(state, { storedEvents, failedMeetingIds });
      if (failedMeetingIds.length > 0) return;

      assignChanges(state, { unconfirmedIntervals: [] });
      if (calendarId === state.calendarId) state.isMovePending = false;
    },

    remindersReconciled: (state, { payload: { localReminderIds, isMuted } }) =>
      assignChanges(state, { heldReminderIds: localReminderIds, areRemindersMuted: isMuted }),

    reminderDelivered(state, { payload: reminderId }) {
      state.deliveredReminderIds = [...state.deliveredReminderIds, reminderId].slice(
        -MAX_DELIVERED_REMINDER_COUNT,
      );
    },

    syncFinished(state, { payload: runStatus }) {
      state.runStatus = runStatus;
    },

    /** Removes the events that an expired session has left. */
    eventRemovalRequested(state) {
      state.pendingCleanup = 'all';
    },

    cleanupFinished(state) {
      state.pendingCleanup = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(signedOut, (state) => {
      state.pendingCleanup = 'all';
    });
    // The events stay, because a password change also revokes the token of a user who keeps these meetings.
    builder.addCase(sessionExpired, (state) => {
      state.pendingCleanup ??= 'reminders';
    });
    builder.addMatcher(isSessionEnd, (state) => {
      state.meetingPreviews = [];
    });
  },
});

export const {
  calendarAccessRead,
  calendarChosen,
  calendarReconciled,
  cleanupFinished,
  eventCreationStarted,
  eventRemovalRequested,
  previewsReceived,
  reminderDelivered,
  remindersReconciled,
  syncFinished,
  syncStarted,
} = meetingSyncSlice.actions;

export default meetingSyncSlice.reducer;
