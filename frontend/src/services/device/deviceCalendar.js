import { MAX_MEETING_DAYS } from '@kwitek/common';
import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { uniqBy } from 'es-toolkit';
// The `*Async` functions of the main entry throw, and its object API is a stub in Expo Go.
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const EVENT_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];
// Android opens a cursor for each listed occurrence and leaves it to the garbage collector.
export const MAX_QUERY_DAYS = 31;
// Android returns only events that lie wholly inside the queried range.
const QUERY_PADDING_DAYS = MAX_MEETING_DAYS + 1;

function isLocalSource(source) {
  return source.type?.toLowerCase() === 'local';
}

function normalizeCalendar(calendar, defaultCalendarId) {
  const isGoogleAccount = calendar.source.type === 'com.google';
  return {
    id: calendar.id,
    title: calendar.title,
    color: calendar.color,
    providerName: isGoogleAccount ? 'Google' : calendar.source.name,
    accountName: isGoogleAccount ? calendar.source.name : null,
    isLocal: isLocalSource(calendar.source),
    isDefault: calendar.isPrimary ?? calendar.id === defaultCalendarId,
    isReadOnly: !calendar.allowsModifications,
    isHidden: calendar.isVisible === false || calendar.isSynced === false,
  };
}

function normalizeEvent(event) {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    location: event.location ?? '',
    notes: event.notes ?? '',
    startDate: new Date(event.startDate),
    endDate: new Date(event.endDate),
    // Subtraction, because negating an offset of 0 gives -0.
    alarmMinutes: (event.alarms ?? []).map((alarm) => 0 - alarm.relativeOffset),
    isAllDay: event.allDay,
    isRecurring: Boolean(event.recurrenceRule),
    isBusy: event.availability !== 'free' && event.status !== 'canceled',
  };
}

/** Includes every field, because an update resets or keeps omitted ones depending on the platform. */
function serializeEvent({ title, location, notes, startDate, endDate, timeZone, alarmMinutes, isAllDay }) {
  return {
    title,
    location,
    notes,
    startDate,
    endDate,
    timeZone,
    endTimeZone: timeZone,
    allDay: isAllDay,
    availability: 'busy',
    alarms: alarmMinutes.map((minutes) => ({ relativeOffset: 0 - minutes, method: 'alert' })),
  };
}

/** Gives `calendarModule`, which has the API of expo-calendar, the same behaviour on both platforms. */
export function createDeviceCalendar(calendarModule, platform) {
  // Without the entity type, iOS also requires the Reminders permission.
  const listNativeCalendars = () => calendarModule.getCalendarsAsync('event');

  async function getDefaultCalendarId() {
    if (platform !== 'ios') return null;
    // Rejects on a phone without a writable calendar.
    const defaultCalendar = await calendarModule.getDefaultCalendarAsync().catch(() => null);
    return defaultCalendar?.id;
  }

  async function findLocalSource() {
    const calendars = await listNativeCalendars();
    return calendars.map((calendar) => calendar.source).find(isLocalSource);
  }

  /** Lists the events that lie wholly inside the range; iOS adds those that only overlap it. */
  async function listEventsWithin(calendarIds, startDate, endDate) {
    if (calendarIds.length === 0) return [];

    const events = await calendarModule.getEventsAsync(calendarIds, startDate, endDate);
    // iOS searches every calendar when none of `calendarIds` exists.
    return events.filter((event) => calendarIds.includes(event.calendarId)).map(normalizeEvent);
  }

  return {
    /** Resolves to `granted`, `denied` or `undetermined`. */
    getPermission: async () => (await calendarModule.getCalendarPermissionsAsync()).status,

    requestPermission: async () => (await calendarModule.requestCalendarPermissionsAsync()).status,

    async listCalendars() {
      const [calendars, defaultCalendarId] = await Promise.all([
        listNativeCalendars(),
        getDefaultCalendarId(),
      ]);
      return calendars.map((calendar) => normalizeCalendar(calendar, defaultCalendarId));
    },

    /** iOS hides on-device calendars, new ones included, while an account such as iCloud is enabled. */
    canCreateLocalCalendar: async () => platform === 'android' || Boolean(await findLocalSource()),

    async createLocalCalendar({ title, color }) {
      if (platform === 'ios') {
        const source = await findLocalSource();
        return calendarModule.createCalendarAsync({ title, color, entityType: 'event', sourceId: source.id });
      }
      return calendarModule.createCalendarAsync({
        title,
        color,
        name: title,
        ownerAccount: title,
        source: { name: title, isLocalAccount: true },
        accessLevel: 'owner',
        isVisible: true,
        isSynced: true,
      });
    },

    listEventsWithin,

    /** Lists the events that overlap a range of any length. The occurrences of a recurring event share one id. */
    async listEvents(calendarIds, startDate, endDate) {
      const events = [];
      let pageStart = subDays(startDate, QUERY_PADDING_DAYS);
      while (pageStart < endDate) {
        const pageEnd = min([addDays(pageStart, MAX_QUERY_DAYS - QUERY_PADDING_DAYS), endDate]);
        events.push(
          ...(await listEventsWithin(calendarIds, pageStart, addDays(pageEnd, QUERY_PADDING_DAYS))),
        );
        pageStart = pageEnd;
      }

      return uniqBy(events, (event) => `${event.id} ${event.startDate.getTime()}`).filter(
        (event) => event.startDate < endDate && event.endDate > startDate,
      );
    },

    /** Resolves to `null` if the event does not exist. */
    async getEvent(eventId) {
      try {
        return normalizeEvent(await calendarModule.getEventAsync(eventId));
      } catch (error) {
        if (EVENT_NOT_FOUND_CODES.includes(error.code)) return null;
        throw error;
      }
    },

    createEvent: (calendarId, fields) => calendarModule.createEventAsync(calendarId, serializeEvent(fields)),

    updateEvent: (eventId, fields) => calendarModule.updateEventAsync(eventId, serializeEvent(fields)),

    // Without `futureEvents`, iOS deletes only the first occurrence of an event that the user made recurring.
    deleteEvent: (eventId) => calendarModule.deleteEventAsync(eventId, { futureEvents: true }),
  };
}

export const deviceCalendar = createDeviceCalendar(ExpoCalendar, Platform.OS);
