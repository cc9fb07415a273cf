import { addYears } from 'date-fns/addYears';
import { min } from 'date-fns/min';
import { startOfSecond } from 'date-fns/startOfSecond';
import { isNil, mapValues, omit, omitBy } from 'es-toolkit';

const DEVICE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}

const IOS_BEHAVIOUR = {
  permissionErrorCode: 'ERR_MISSING_PERMISSIONS',
  // A call that has no entry here resolves even if the event does not exist.
  missingEventErrorCodes: { get: 'ERR_EVENT_NOT_FOUND', update: 'ERR_EVENT_NOT_FOUND' },
  getPermissionAfterDenial: () => 'blocked',
  serializeDate: (date) => startOfSecond(date).toISOString(),
  buildEventChanges: (details) => ({
    title: '',
    location: '',
    notes: '',
    alarms: [],
    allDay: false,
    ...details,
  }),
  buildCalendarFields: ({ sourceId }, calendars) => ({
    source: calendars.find((calendar) => calendar.source.id === sourceId).source,
  }),

  queryEvents({ calendars, events }, calendarIds, startDate, endDate) {
    const isAnyCalendarKnown = calendars.some((calendar) => calendarIds.includes(calendar.id));
    const rangeEnd = min([endDate, addYears(startDate, 4)]);
    return events
      .filter((event) => !isAnyCalendarKnown || calendarIds.includes(event.calendarId))
      .filter((event) => new Date(event.startDate) < rangeEnd && new Date(event.endDate) > startDate);
  },
};

const ANDROID_BEHAVIOUR = {
  permissionErrorCode: 'E_MISSING_PERMISSIONS',
  missingEventErrorCodes: { get: 'E_EVENT_NOT_FOUND', delete: 'E_EVENT_NOT_DELETED' },
  getPermissionAfterDenial: (permission) => (permission === 'undetermined' ? 'denied' : 'blocked'),
  serializeDate: (date) => date.toISOString(),
  buildEventChanges: ({ alarms = [], ...details }) => ({
    timeZone: DEVICE_TIME_ZONE,
    alarms: alarms.map((alarm) => ({ method: 'default', ...alarm })),
    ...omitBy(omit(details, ['calendarId']), isNil),
  }),
  buildCalendarFields: ({ source, isVisible = false, isSynced = false }) => ({
    source: { ...source, type: source.isLocalAccount ? 'LOCAL' : source.type },
    isPrimary: false,
    isVisible,
    isSynced,
  }),

  queryEvents({ calendars, events }, calendarIds, startDate, endDate) {
    const visibleIds = calendars.filter((calendar) => calendar.isVisible).map((calendar) => calendar.id);
    return events
      .filter((event) => calendarIds.includes(event.calendarId) && visibleIds.includes(event.calendarId))
      .filter((event) => new Date(event.startDate) >= startDate && new Date(event.endDate) <= endDate);
  },
};

/** Implements the functions of `expo-calendar/legacy` that the app calls, on top of `database`. */
export function createFakeExpoCalendar(database, platform) {
  const { getState } = database;
  const behaviour = platform === 'ios' ? IOS_BEHAVIOUR : ANDROID_BEHAVIOUR;

  function getPermissionResponse() {
    const { permission } = getState();
    return {
      status: permission === 'blocked' ? 'denied' : permission,
      granted: permission === 'granted',
      canAskAgain: permission !== 'blocked',
    };
  }

  function requirePermission(nativeFunction) {
    return async (...parameters) => {
      if (getState().permission !== 'granted') {
        throw createCodedError(behaviour.permissionErrorCode, 'Calendar permission is not granted');
      }
      return nativeFunction(...parameters);
    };
  }

  function findEvent(eventId, callName) {
    const event = getState().events.find(({ id }) => id === eventId);
    const errorCode = behaviour.missingEventErrorCodes[callName];
    if (!event && errorCode) throw createCodedError(errorCode, `Event ${eventId} does not exist`);
    return event;
  }

  function assertWritable(calendarId) {
    const calendar = getState().calendars.find(({ id }) => id === calendarId);
    if (!calendar?.allowsModifications) throw new Error(`Calendar ${calendarId} is missing or read-only`);
  }

  function buildEventChanges(details) {
    return behaviour.buildEventChanges(
      mapValues(details, (value) => (value instanceof Date ? behaviour.serializeDate(value) : value)),
    );
  }

  const calendarFunctions = {
    getCalendarsAsync(entityType) {
      if (platform === 'ios' && entityType !== 'event') {
        throw createCodedError(behaviour.permissionErrorCode, 'Reminders permission is not granted');
      }
      return getState().calendars;
    },

    getDefaultCalendarAsync() {
      const calendar = getState().calendars.find(({ allowsModifications }) => allowsModifications);
      if (platform !== 'ios' || !calendar) throw new Error(`No default calendar exists on ${platform}`);
      return calendar;
    },

    createCalendarAsync({ title, color, ...details }) {
      const fields = behaviour.buildCalendarFields(details, getState().calendars);
      return database.addCalendar({ title, color, allowsModifications: true, ...fields });
    },

    getEventsAsync(calendarIds, startDate, endDate) {
      if (calendarIds.length === 0) throw new Error('calendarIds must not be empty');
      return behaviour.queryEvents(getState(), calendarIds, startDate, endDate);
    },

    getEventAsync: (eventId) => findEvent(eventId, 'get'),

    createEventAsync(calendarId, details) {
      assertWritable(calendarId);
      return database.addEvent({ ...buildEventChanges(details), calendarId });
    },

    updateEventAsync(eventId, details) {
      const event = findEvent(eventId, 'update');
      if (event) assertWritable(event.calendarId);
      database.editEvent(eventId, buildEventChanges(details));
      return eventId;
    },

    deleteEventAsync(eventId) {
      const event = findEvent(eventId, 'delete');
      if (event) assertWritable(event.calendarId);
      database.removeEvent(eventId);
    },
  };

  return {
    ...mapValues(calendarFunctions, requirePermission),

    getCalendarPermissionsAsync: async () => getPermissionResponse(),

    async requestCalendarPermissionsAsync() {
      const { permission, promptResponse } = getState();
      if (permission === 'undetermined' || permission === 'denied') {
        database.setPermission(
          promptResponse === 'allow' ? 'granted' : behaviour.getPermissionAfterDenial(permission),
        );
      }
      return getPermissionResponse();
    },
  };
}
