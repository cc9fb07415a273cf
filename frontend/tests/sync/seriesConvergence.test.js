import AsyncStorage from '@react-native-async-storage/async-storage';
import { SERIES_SCOPES } from '@kwitek/common';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addWeeks } from 'date-fns/addWeeks';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { computeMeetingEdits } from '../../../backend/src/domain/meetingEdits';
import { buildSeries, createSyncedPhone, PLATFORMS, trackWrites } from './syncFixtures';

const PROPERTY_OPTIONS = { seed: 20270119, numRuns: 40 };
const OCCURRENCE_COUNT = 6;

const INITIAL_OCCURRENCES = buildSeries(OCCURRENCE_COUNT, addWeeks).map((meeting, index) => ({
  ...meeting,
  startAt: new Date(meeting.startAt),
  endAt: new Date(meeting.endAt),
  seriesId: 'series-1',
  seriesStartAt: new Date(meeting.startAt),
  recurrence: { frequency: 'weekly', occurrenceNumber: index + 1 },
  participantIds: [],
  ticketIds: [],
}));

// A step whose `changes` are null cancels the occurrences in its scope.
const stepArbitrary = fc.record({
  occurrenceIndex: fc.nat(OCCURRENCE_COUNT - 1),
  scope: fc.constantFrom(...SERIES_SCOPES),
  changes: fc.option(
    fc.record(
      {
        shiftHours: fc.constantFrom(-24, -1, 1, 24, 7 * 24),
        durationMinutes: fc.constantFrom(30, 90),
        title: fc.constantFrom('Demo', 'Отчёт'),
        location: fc.constantFrom(null, 'Room 2'),
      },
      { requiredKeys: [] },
    ),
    { freq: 12 },
  ),
  isSynced: fc.boolean(),
});

/** Applies `step` by the server's own rules. */
function applyStep(occurrences, { occurrenceIndex, scope, changes }) {
  const targets = occurrences.slice(occurrenceIndex, scope === 'this' ? occurrenceIndex + 1 : undefined);
  if (!changes || targets.length === 0) return occurrences.toSpliced(occurrenceIndex, targets.length);

  const { shiftHours = 0, durationMinutes = 60, ...texts } = changes;
  const startAt = addHours(targets[0].startAt, shiftHours);
  const fields = { ...texts, startAt, endAt: addMinutes(startAt, durationMinutes) };
  const updatedTargets = computeMeetingEdits(targets, fields, scope).map((edit) => edit.updated);
  return occurrences.toSpliced(occurrenceIndex, targets.length, ...updatedTargets);
}

function toResponseItems(occurrences) {
  return JSON.parse(JSON.stringify(occurrences));
}

function buildExpectedEvent({ id, title, location, startAt, endAt }) {
  return {
    title,
    location: location ?? '',
    notes: expect.stringContaining(id),
    startDate: startAt,
    endDate: endAt,
  };
}

test.each(PLATFORMS)('events on %s converge after random single and series edits', async (platform) => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }),
    async (steps) => {
      await AsyncStorage.clear();
      let occurrences = INITIAL_OCCURRENCES;
      const phone = await createSyncedPhone({ platform, meetings: toResponseItems(occurrences) });
      for (const step of steps) {
        occurrences = applyStep(occurrences, step);
        if (step.isSynced) await phone.runSync(toResponseItems(occurrences));
      }

      await phone.runSync(toResponseItems(occurrences));
      const getLaterWriteCount = trackWrites(phone.deviceCalendar);
      await phone.runSync();

      expect(sortBy(phone.listEvents(), ['notes'])).toMatchObject(
        toResponseItems(occurrences).map(buildExpectedEvent),
      );
      expect(getLaterWriteCount()).toBe(0);
    },
  );

  await fc.assert(property.afterEach(jest.clearAllTimers), PROPERTY_OPTIONS);
});
