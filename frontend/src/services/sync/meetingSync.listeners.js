import { isAnyOf } from '@reduxjs/toolkit';
import {
  appForegrounded,
  appStarted,
  eventsMissed,
  isSessionEnd,
  meetingsChanged,
  signedIn,
} from '../../store/appEvents';
import { languageChosen } from '../../store/settings/preferences.slice';
import { calendarChosen, eventRemovalRequested } from '../../store/sync/meetingSync.slice';
import { refreshCalendarAccess, syncMeetings } from './meetingSync.thunks';

export function registerMeetingSyncListeners(startListening) {
  // Independent of the sync, so that a change in system settings also shows while the server is unreachable.
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: (action, { dispatch }) => dispatch(refreshCalendarAccess()),
  });

  startListening({
    matcher: isAnyOf(
      appStarted,
      eventsMissed,
      meetingsChanged,
      calendarChosen,
      languageChosen,
      signedIn,
      isSessionEnd,
      eventRemovalRequested,
    ),
    effect: (action, { dispatch }) => dispatch(syncMeetings()),
  });
}
