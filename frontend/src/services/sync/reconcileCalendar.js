import { compact, difference, pick, uniqBy } from 'es-toolkit';
import { buildReminderId } from '../../utils/sync/reminderId';
import { buildEventFields, computeSyncOperations } from './computeSyncOperations';
import { parseMarker } from './eventMarker';
import { getSearchRanges } from './getSearchRanges';

/**
 * Searches every writable calendar, because another phone of the user can write to a different one.
 * Stored ids add the events that a listing misses: those in a hidden calendar or outside the searched ranges.
 */
async function listOwnEvents(deviceCalendar, options) {
  const { userId, windowStart, calendars, storedEvents } = options;
  const calendarIds = calendars.filter((calendar) => !calendar.isReadOnly).map((calendar) => calendar.id);
  const listedEvents = [];
  for (const { startDate, endDate } of getSearchRanges(options)) {
    listedEvents.push(...(await deviceCalendar.listEventsWithin(calendarIds, startDate, endDate)));
  }

  const unlistedIds = difference(
    storedEvents.map((event) => event.id),
    listedEvents.map((event) => event.id),
  );
  const unlistedEvents = await Promise.all(unlistedIds.map((eventId) => deviceCalendar.getEvent(eventId)));

  return uniqBy([...listedEvents, ...compact(unlistedEvents)], (event) => event.id)
    .filter((event) => calendarIds.includes(event.calendarId) && event.endDate > windowStart)
    .map((event) => ({ ...event, marker: parseMarker(event.notes) }))
    .filter((event) => event.marker?.userId === userId);
}

/** An update can neither remove a recurrence rule nor, on Android, change the calendar. */
function needsReplacement(event, { calendars, calendarId, isMovePending }) {
  if (!calendarId) return false;
  const { isHidden } = calendars.find((calendar) => calendar.id === event.calendarId);
  return event.isRecurring || isHidden || (isMovePending && event.calendarId !== calendarId);
}

/** Resolves to the event as it exists after the operation, or to `null` after a deletion. */
async function applyOperation(deviceCalendar, { type, meetingId, meeting, event }, { userId, calendarId }) {
  if (type === 'create') {
    const marker = { userId, meetingId };
    const fields = buildEventFields(meeting, marker);
    return { ...fields, id: await deviceCalendar.createEvent(calendarId, fields), calendarId, marker };
  }

  // The event can have been deleted, and its id reused, since it was listed.
  const currentEvent = await deviceCalendar.getEvent(event.id);
  const currentMarker = currentEvent && parseMarker(currentEvent.notes);
  const isSameEvent = currentMarker?.userId === userId && currentMarker.meetingId === meetingId;

  if (type === 'delete') {
    if (isSameEvent) await deviceCalendar.deleteEvent(event.id);
    return null;
  }

  if (!isSameEvent) throw new Error(`Event ${event.id} no longer belongs to meeting ${meetingId}`);
  const fields = buildEventFields(meeting, event.marker);
  await deviceCalendar.updateEvent(event.id, fields);
  return { ...event, ...fields };
}

function buildStoredEvent({ id, calendarId, marker: { meetingId }, startDate, endDate, alarmMinutes }) {
  const reminderIds = alarmMinutes.map((minutes) => buildReminderId(meetingId, startDate, minutes));
  return { id, calendarId, meetingId, endAt: endDate.toISOString(), reminderIds };
}

/**
 * Makes the events of `userId` that end after `windowStart` match `meetings`. New events go to `calendarId`;
 * if it is null, existing events are still updated and deleted. `onCreate` receives the `{startAt, endAt}` of the
 * new events before the first is written. Calls must not overlap.
 */
export async function reconcileCalendar(deviceCalendar, options) {
  const ownEvents = await listOwnEvents(deviceCalendar, options);
  const operations = computeSyncOperations(
    options.meetings,
    ownEvents.map((event) => ({ ...event, needsReplacement: needsReplacement(event, options) })),
  ).filter((operation) => operation.type !== 'create' || options.calendarId);

  const creations = operations.filter(({ type }) => type === 'create');
  options.onCreate(creations.map(({ meeting }) => pick(meeting, ['startAt', 'endAt'])));

  const events = new Map(ownEvents.map((event) => [event.id, event]));
  const failedMeetingIds = [];

  for (const operation of operations) {
    // Keeps the old event of a meeting whose replacement was not written.
    if (failedMeetingIds.includes(operation.meetingId)) continue;
    try {
      const writtenEvent = await applyOperation(deviceCalendar, operation, options);
      if (writtenEvent) events.set(writtenEvent.id, writtenEvent);
      else events.delete(operation.event.id);
    } catch {
      failedMeetingIds.push(operation.meetingId);
    }
  }

  return { storedEvents: [...events.values()].map(buildStoredEvent), failedMeetingIds };
}
