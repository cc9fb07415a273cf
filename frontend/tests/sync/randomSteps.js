// The random steps of convergence.test.js. A step acts on a model `{phone, meetings, foreignEvents}`, in which
// `meetings` is the server's list and `foreignEvents` are the device events that the sync must not change.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { REMINDER_MINUTES } from '@kwitek/common';
import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { calendarChosen } from '../../src/store/sync/meetingSync.slice';
import { mockApi } from '../helpers/mockApi';
import { buildDeviceEvent, buildMeeting, createSyncedPhone, mockMeetings } from './syncFixtures';

export const OWN_MARKER_PREFIX = '[kwitek:user-1:';
const CALENDAR_METHOD_NAMES = [
  'listCalendars',
  'listEventsWithin',
  'getEvent',
  'createEvent',
  'updateEvent',
  'deleteEvent',
];

const meetingIdArbitrary = fc.constantFrom('meeting-1', 'meeting-2', 'meeting-3', 'meeting-4');
const calendarIdArbitrary = fc.constantFrom('work', 'personal');

export const meetingArbitrary = fc
  .record({
    id: meetingIdArbitrary,
    title: fc.constantFrom('Review', 'Demo', 'Отчёт'),
    location: fc.constantFrom(null, 'Room 2'),
    startOffsetHours: fc.oneof(fc.integer({ min: -500, max: 500 }), fc.integer({ min: 0, max: 80_000 })),
    durationHours: fc.integer({ min: 1, max: 168 }),
    attendance: fc.record({
      reminderMinutes: fc.constantFrom(...REMINDER_MINUTES),
      syncToDevice: fc.constantFrom(true, true, true, false),
    }),
  })
  .map(({ startOffsetHours, durationHours, ...fields }) => {
    const startAt = addHours(buildMeeting().startAt, startOffsetHours).toISOString();
    return buildMeeting({ ...fields, startAt, endAt: addHours(startAt, durationHours).toISOString() });
  });

export function isOwnEvent(event) {
  return Boolean(event.notes?.includes(OWN_MARKER_PREFIX));
}

function cancelMeeting(model, meetingId) {
  model.meetings = model.meetings.filter(({ id }) => id !== meetingId);
  mockMeetings(model.meetings);
}

function saveMeeting(model, meeting) {
  model.meetings = [...model.meetings.filter(({ id }) => id !== meeting.id), meeting];
  mockMeetings(model.meetings);
}

function addForeignEvent({ phone, foreignEvents }, fields) {
  phone.deviceCalendar.addEvent(buildDeviceEvent(fields));
  foreignEvents.push(phone.listEvents().at(-1));
}

function addOtherUserEvent(model, meetingId) {
  addForeignEvent(model, { notes: `[kwitek:user-2:${meetingId}:0]` });
}

function deleteEvent({ phone }, { id }) {
  phone.deviceCalendar.removeEvent(id);
}

function editEvent({ phone }, { id }) {
  phone.deviceCalendar.editEvent(id, { title: 'Lunch', alarms: [] });
}

function duplicateEvent({ phone }, { id, ...fields }) {
  phone.deviceCalendar.addEvent(fields);
}

function reuseEventId(model, { id }) {
  deleteEvent(model, { id });
  addForeignEvent(model, { id });
}

function chooseCalendar({ phone }, calendarId) {
  phone.store.dispatch(calendarChosen(calendarId));
}

async function failRequest({ phone, meetings }, status) {
  mockApi.onGet('/me/meetings').reply(status, { code: 'internal_error' });
  await phone.runSync();
  mockMeetings(meetings);
}

/** With `isApplied`, the call takes effect before it rejects. */
async function failCalendarCall({ phone }, { methodName, isApplied }) {
  const callMethod = phone.deviceCalendar[methodName];
  const spy = jest.spyOn(phone.deviceCalendar, methodName).mockImplementationOnce(async (...parameters) => {
    if (isApplied) await callMethod(...parameters);
    throw new Error(`${methodName} failed`);
  });
  await phone.runSync();
  spy.mockRestore();
}

async function reinstallApp(model, calendarId) {
  await AsyncStorage.clear();
  model.phone = await createSyncedPhone({
    services: model.phone.services,
    meetings: model.meetings,
    calendarId,
  });
}

/** Builds a step that applies `changeEvent` to one of the user's events, if any exists. */
function buildEventStep(changeEvent) {
  return {
    arbitrary: fc.nat(),
    applyStep(model, index) {
      const ownEvents = model.phone.listEvents().filter(isOwnEvent);
      if (ownEvents.length > 0) changeEvent(model, ownEvents[index % ownEvents.length]);
    },
  };
}

/** `arbitrary` generates the second argument of `applyStep`. */
export const STEPS = {
  saveMeeting: { arbitrary: meetingArbitrary, applyStep: saveMeeting },
  cancelMeeting: { arbitrary: meetingIdArbitrary, applyStep: cancelMeeting },
  deleteEvent: buildEventStep(deleteEvent),
  editEvent: buildEventStep(editEvent),
  duplicateEvent: buildEventStep(duplicateEvent),
  reuseEventId: buildEventStep(reuseEventId),
  addOtherUserEvent: { arbitrary: meetingIdArbitrary, applyStep: addOtherUserEvent },
  chooseCalendar: { arbitrary: calendarIdArbitrary, applyStep: chooseCalendar },
  failRequest: { arbitrary: fc.constantFrom(500, 503), applyStep: failRequest },
  failCalendarCall: {
    arbitrary: fc.record({ methodName: fc.constantFrom(...CALENDAR_METHOD_NAMES), isApplied: fc.boolean() }),
    applyStep: failCalendarCall,
  },
  reinstallApp: { arbitrary: calendarIdArbitrary, applyStep: reinstallApp },
  runSync: { arbitrary: fc.constant(null), applyStep: ({ phone }) => phone.runSync() },
};

export const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, { arbitrary }]) =>
    fc.record({ name: fc.constant(name), argument: arbitrary }),
  ),
);
