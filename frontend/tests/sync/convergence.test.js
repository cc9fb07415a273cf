import AsyncStorage from '@react-native-async-storage/async-storage';
import { REMINDER_MINUTES } from '@kwitek/common';
import { addHours } from 'date-fns';
import { partition, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { calendarChosen } from '../../src/store/meetingSync.slice';
import { mockApi } from '../helpers/mockApi';
import {
  buildDeviceEvent,
  buildMeeting,
  createSyncedPhone,
  mockMeetings,
  PLATFORMS,
  trackWrites,
} from './syncFixtures';

const RANDOM_SEED = 20270112;
const OWN_MARKER_PREFIX = '[kwitek:user-1:';

const meetingId = fc.constantFrom('meeting-1', 'meeting-2', 'meeting-3', 'meeting-4');
const meeting = fc
  .record({
    id: meetingId,
    title: fc.constantFrom('Review', 'Demo', 'Отчёт'),
    location: fc.constantFrom(null, 'Room 2'),
    startOffsetHours: fc.oneof(fc.integer({ min: -500, max: 500 }), fc.integer({ min: 0, max: 80_000 })),
    durationHours: fc.integer({ min: 1, max: 168 }),
    attendance: fc.record({
      reminderMinutes: fc.constantFrom(...REMINDER_MINUTES),
      syncToDevice: fc.constantFrom(true, true, true, false),
    }),
  })
  .map(({ startOffsetHours, durationHours, ...fields }) =>
    buildMeeting({
      ...fields,
      startAt: addHours(buildMeeting().startAt, startOffsetHours).toISOString(),
      endAt: addHours(buildMeeting().startAt, startOffsetHours + durationHours).toISOString(),
    }),
  );
const calendarMethodName = fc.constantFrom(
  'listCalendars',
  'listEvents',
  'getEvent',
  'createEvent',
  'updateEvent',
  'deleteEvent',
);

function partitionEvents(phone) {
  return partition(phone.listEvents(), (event) => Boolean(event.notes?.includes(OWN_MARKER_PREFIX)));
}

/** Builds a step that applies `changeEvent` to one of the user's events, if any exists. */
function buildEventStep(changeEvent) {
  function applyStep(model, index) {
    const [ownEvents] = partitionEvents(model.phone);
    if (ownEvents.length > 0) changeEvent(model, ownEvents[index % ownEvents.length]);
  }
  return [fc.nat(), applyStep];
}

function addForeignEvent({ phone, foreignEvents }, fields) {
  phone.deviceCalendar.addEvent(buildDeviceEvent(fields));
  foreignEvents.push(phone.listEvents().at(-1));
}

function setMeetings(model, removedId, addedMeetings = []) {
  model.meetings = [...model.meetings.filter(({ id }) => id !== removedId), ...addedMeetings];
  mockMeetings(model.meetings);
}

/** Each step is the arbitrary of its argument, and a function of the model and that argument. */
const STEPS = {
  saveMeeting: [meeting, (model, savedMeeting) => setMeetings(model, savedMeeting.id, [savedMeeting])],
  cancelMeeting: [meetingId, setMeetings],
  deleteEvent: buildEventStep(({ phone }, { id }) => phone.deviceCalendar.removeEvent(id)),
  editEvent: buildEventStep(({ phone }, { id }) =>
    phone.deviceCalendar.editEvent(id, { title: 'Lunch', alarms: [] }),
  ),
  duplicateEvent: buildEventStep(({ phone }, { id, ...fields }) => phone.deviceCalendar.addEvent(fields)),
  reuseEventId: buildEventStep((model, { id }) => {
    model.phone.deviceCalendar.removeEvent(id);
    addForeignEvent(model, { id });
  }),
  addForeignEvent: [meetingId, (model, id) => addForeignEvent(model, { notes: `[kwitek:user-2:${id}:0]` })],
  chooseCalendar: [
    fc.constantFrom('work', 'personal'),
    ({ phone }, calendarId) => phone.store.dispatch(calendarChosen(calendarId)),
  ],
  failRequest: [
    fc.constantFrom(500, 503),
    async ({ phone, meetings }, status) => {
      mockApi.onGet('/me/meetings').reply(status, { code: 'internal_error' });
      await phone.runSync();
      mockMeetings(meetings);
    },
  ],
  failCalendarCall: [
    fc.tuple(calendarMethodName, fc.boolean()),
    async ({ phone }, [methodName, isApplied]) => {
      const callMethod = phone.deviceCalendar[methodName];
      const spy = jest
        .spyOn(phone.deviceCalendar, methodName)
        .mockImplementationOnce(async (...parameters) => {
          if (isApplied) await callMethod(...parameters);
          throw new Error(`${methodName} failed`);
        });
      await phone.runSync();
      spy.mockRestore();
    },
  ],
  reinstallApp: [
    fc.constantFrom('work', 'personal'),
    async (model, calendarId) => {
      await AsyncStorage.clear();
      model.phone = await createSyncedPhone({
        services: model.phone.services,
        meetings: model.meetings,
        calendarId,
      });
    },
  ],
  runSync: [fc.constant(null), ({ phone }) => phone.runSync()],
};

const steps = fc.array(
  fc.oneof(...Object.entries(STEPS).map(([name, [argument]]) => fc.tuple(fc.constant(name), argument))),
  { minLength: 10, maxLength: 40 },
);

function buildExpectedEvent({ id, title, location, startAt, endAt, attendance }) {
  return {
    title,
    location: location ?? '',
    notes: expect.stringContaining(`${OWN_MARKER_PREFIX}${id}:`),
    startDate: startAt,
    endDate: endAt,
    alarms: [{ relativeOffset: 0 - attendance.reminderMinutes }],
  };
}

test.each(PLATFORMS)(
  'random edits and failures on %s end in one correct event per synced meeting',
  async (platform) => {
    const initialMeetings = fc.uniqueArray(meeting, { selector: ({ id }) => id, maxLength: 4 });

    const property = fc.asyncProperty(initialMeetings, steps, async (meetings, generatedSteps) => {
      await AsyncStorage.clear();
      const model = { phone: await createSyncedPhone({ platform, meetings }), meetings, foreignEvents: [] };

      for (const [name, argument] of generatedSteps) {
        const [, applyStep] = STEPS[name];
        await applyStep(model, argument);
        await jest.advanceTimersByTimeAsync(100);
      }
      await model.phone.runSync();

      const [ownEvents, foreignEvents] = partitionEvents(model.phone);
      const syncedMeetings = model.meetings.filter(({ attendance }) => attendance.syncToDevice);
      expect(sortBy(ownEvents, ['notes'])).toMatchObject(
        sortBy(syncedMeetings, ['id']).map(buildExpectedEvent),
      );
      expect(foreignEvents).toEqual(model.foreignEvents);

      const getWriteCount = trackWrites(model.phone.deviceCalendar);
      await model.phone.runSync();
      expect(getWriteCount()).toBe(0);
      jest.clearAllTimers();
    });

    await fc.assert(property, { seed: RANDOM_SEED, numRuns: 100 });
  },
);
