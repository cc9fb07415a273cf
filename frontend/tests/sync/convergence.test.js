import AsyncStorage from '@react-native-async-storage/async-storage';
import { partition, sortBy } from 'es-toolkit';
import { addYears } from 'date-fns/addYears';
import fc from 'fast-check';
import { isOwnEvent, meetingArbitrary, OWN_MARKER_PREFIX, stepArbitrary, STEPS } from './randomSteps';
import { createSyncedPhone, PLATFORMS, trackWrites } from './syncFixtures';

const RANDOM_SEED = 20270112;

const meetingsArbitrary = fc.uniqueArray(meetingArbitrary, { selector: ({ id }) => id, maxLength: 4 });
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40 });

/** Resolves to the model after all `steps`. */
async function runSteps(platform, meetings, steps) {
  await AsyncStorage.clear();
  const model = { phone: await createSyncedPhone({ platform, meetings }), meetings, foreignEvents: [] };

  for (const { name, argument } of steps) {
    await STEPS[name].applyStep(model, argument);
    await jest.advanceTimersByTimeAsync(100);
  }
  return model;
}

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

/**
 * After a reinstall, the event of a moved or cancelled meeting is not searched for beyond a year.
 * searchRanges.test.js checks that a later run deletes it.
 */
function isDeletionDeferred({ startDate }, meetings, steps) {
  return (
    steps.some(({ name }) => name === 'reinstallApp') &&
    meetings.every(({ startAt }) => startAt !== startDate) &&
    new Date(startDate) > addYears(new Date(), 1)
  );
}

test.each(PLATFORMS)('one run on %s converges after random edits and failures', async (platform) => {
  const property = fc.asyncProperty(meetingsArbitrary, stepsArbitrary, async (initialMeetings, steps) => {
    const { phone, meetings, foreignEvents } = await runSteps(platform, initialMeetings, steps);

    await phone.runSync();
    const getLaterWriteCount = trackWrites(phone.deviceCalendar);
    await phone.runSync();

    const [ownEvents, otherEvents] = partition(phone.listEvents(), isOwnEvent);
    const syncedMeetings = meetings.filter(({ attendance }) => attendance.syncToDevice);
    const expectedEvents = sortBy(syncedMeetings, ['id']).map(buildExpectedEvent);
    const reconciledEvents = ownEvents.filter((event) => !isDeletionDeferred(event, meetings, steps));
    expect(sortBy(reconciledEvents, ['notes'])).toMatchObject(expectedEvents);
    expect(otherEvents).toEqual(foreignEvents);
    expect(getLaterWriteCount()).toBe(0);
  });

  await fc.assert(property.afterEach(jest.clearAllTimers), { seed: RANDOM_SEED, numRuns: 100 });
});
