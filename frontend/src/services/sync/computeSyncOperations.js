import { getUnixTime } from 'date-fns/getUnixTime';
import { compact, groupBy, isEqual, sortBy } from 'es-toolkit';
import { appendMarker } from './eventMarker';

/** Contains no translated text, so phones in different languages agree on the content of a shared event. */
export function buildEventFields(meeting, marker) {
  return {
    title: meeting.title,
    location: meeting.location ?? '',
    notes: appendMarker(compact([meeting.projectName, meeting.callUrl, meeting.notes]).join('\n\n'), marker),
    startDate: new Date(meeting.startAt),
    endDate: new Date(meeting.endAt),
    timeZone: meeting.timeZone,
    alarmMinutes: [meeting.attendance.reminderMinutes],
    isAllDay: false,
  };
}

/** Omits what calendar providers do not return as written: time zone, milliseconds and exact whitespace. */
function getComparableFields({ title, location, notes, startDate, endDate, alarmMinutes, isAllDay }) {
  return {
    texts: [title, location, notes].map((text) => text.replace(/\s+/g, ' ').trim()),
    instants: [startDate, endDate].map(getUnixTime),
    alarmMinutes,
    isAllDay,
  };
}

function isEventCurrent(event, meeting) {
  return isEqual(getComparableFields(event), getComparableFields(buildEventFields(meeting, event.marker)));
}

function buildDeleteOperation(event) {
  return { type: 'delete', meetingId: event.marker.meetingId, event };
}

function computeMeetingOperations(meeting, events) {
  const [keptEvent] = sortBy(
    events.filter((event) => !event.needsReplacement),
    [(event) => event.marker.nonce],
  );
  const deleteOperations = events.filter((event) => event !== keptEvent).map(buildDeleteOperation);

  if (!keptEvent) return [{ type: 'create', meetingId: meeting.id, meeting }, ...deleteOperations];
  if (isEventCurrent(keptEvent, meeting)) return deleteOperations;
  return [{ type: 'update', meetingId: meeting.id, meeting, event: keptEvent }, ...deleteOperations];
}

/**
 * Returns the ordered `create`, `update` and `delete` operations that leave exactly one current event per
 * synced meeting. `deviceEvents` are the user's own events, each with its parsed `marker`, and with
 * `needsReplacement` if an update cannot correct it.
 */
export function computeSyncOperations(meetings, deviceEvents) {
  const syncedMeetings = meetings.filter((meeting) => meeting.attendance.syncToDevice);
  const syncedMeetingIds = new Set(syncedMeetings.map((meeting) => meeting.id));
  const eventsByMeetingId = groupBy(deviceEvents, (event) => event.marker.meetingId);

  return [
    ...deviceEvents
      .filter((event) => !syncedMeetingIds.has(event.marker.meetingId))
      .map(buildDeleteOperation),
    ...syncedMeetings.flatMap((meeting) =>
      computeMeetingOperations(meeting, eventsByMeetingId[meeting.id] ?? []),
    ),
  ];
}
