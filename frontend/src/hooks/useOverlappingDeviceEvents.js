import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { parseMarker } from '../services/meetingSync/eventMarker';
import { selectSelectableCalendars } from '../store/meetingSync.selectors';
import { selectUserId } from '../store/session.slice';
import { useServices } from './useServices';

/**
 * Returns the device events that make the user busy between `startAt` and `endAt`, without the copies of
 * `excludedMeetingIds`. It never asks for calendar permission, and returns no events without it.
 */
export function useOverlappingDeviceEvents({ startAt, endAt, excludedMeetingIds = [] }) {
  const { deviceCalendar } = useServices();
  const userId = useSelector(selectUserId);
  // Read-only calendars hold holidays and other people's events.
  const calendars = useSelector(selectSelectableCalendars);
  const [events, setEvents] = useState([]);
  const startMs = new Date(startAt).getTime();
  const endMs = new Date(endAt).getTime();

  useEffect(() => {
    let isCurrent = true;
    const calendarIds = calendars.map((calendar) => calendar.id);
    deviceCalendar
      .listEvents(calendarIds, new Date(startMs), new Date(endMs))
      // The warning is advisory, so a failed read shows none.
      .catch(() => [])
      .then((listedEvents) => isCurrent && setEvents(listedEvents));

    return () => {
      isCurrent = false;
    };
  }, [deviceCalendar, calendars, startMs, endMs]);

  return events.filter((event) => {
    const marker = parseMarker(event.notes);
    const isExcluded = marker && (marker.userId !== userId || excludedMeetingIds.includes(marker.meetingId));
    return event.isBusy && !event.isAllDay && !isExcluded;
  });
}
