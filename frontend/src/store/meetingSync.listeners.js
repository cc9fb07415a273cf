import { isAnyOf } from '@reduxjs/toolkit';
import {
  appForegrounded,
  appStarted,
  connectionRestored,
  meetingsChanged,
  sessionExpired,
  signedIn,
  signedOut,
} from './appEvents';
import { calendarChosen } from './meetingSync.slice';
import { refreshCalendarAccess, syncMeetings } from './meetingSync.thunks';
import { languageChosen } from './preferences.slice';

export function registerMeetingSyncListeners(startListening) {
  // Independent of the sync, so that a change in system settings also shows while the server is unreachable.
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: (action, { dispatch }) => dispatch(refreshCalendarAccess()),
  });

  startListening({
    matcher: isAnyOf(
      appStarted,
      appForegrounded,
      connectionRestored,
      meetingsChanged,
      calendarChosen,
      languageChosen,
      signedIn,
      signedOut,
      sessionExpired,
    ),
    effect: (action, { dispatch }) => dispatch(syncMeetings()),
  });
}
