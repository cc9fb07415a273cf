import { sortBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { parseMarker } from '../../services/sync/eventMarker';
import { selectUserId } from '../../store/auth/session.slice';
import { selectSelectableCalendars } from '../../store/sync/meetingSync.selectors';
import { useServices } from '../useServices';

function filterOverlappingEvents(events, intervals) {
  const ranges = intervals.map(({ startAt, endAt }) => [Date.parse(startAt), Date.parse(endAt)]);
  return events.filter(({ startDate, endDate }) =>
    ranges.some(([startMs, endMs]) => startDate.getTime() < endMs && endDate.getTime() > startMs),
  );
}

/**
 * Returns the device events that make the user busy during the chronological `intervals`, earliest first and
 * without the copies of `excludedMeetingIds`. It never asks for calendar permission.
 */
export function useOverlappingDeviceEvents(intervals, excludedMeetingIds) {
  const { deviceCalendar } = useServices();
  const userId = useSelector(selectUserId);
  // Read-only calendars are excluded, because they contain holidays and other people's events.
  const calendars = useSelector(selectSelectableCalendars);
  const [events, setEvents] = useState([]);
  const { startAt } = intervals.at(0);
  const { endAt } = intervals.at(-1);

  useEffect(() => {
    let isCurrent = true;
    const calendarIds = calendars.map((calendar) => calendar.id);
    deviceCalendar
      .listEvents(calendarIds, new Date(startAt), new Date(endAt))
      // The warning is advisory, so a failed read shows none.
      .catch(() => [])
      .then((listedEvents) => {
        if (isCurrent) setEvents(sortBy(listedEvents, ['startDate']));
      });

    return () => {
      isCurrent = false;
    };
  }, [deviceCalendar, calendars, startAt, endAt]);

  function isExcluded(event) {
    const marker = parseMarker(event.notes);
    return marker !== null && (marker.userId !== userId || excludedMeetingIds.includes(marker.meetingId));
  }

  return filterOverlappingEvents(events, intervals).filter(
    (event) => event.isBusy && !event.isAllDay && !isExcluded(event),
  );
}
