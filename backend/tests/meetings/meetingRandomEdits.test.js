import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REMINDER_MINUTES, RSVP_STATUSES, SERIES_SCOPES } from '@kwitek/common';
import { pick, range, union, without, xor } from 'es-toolkit';
import fc from 'fast-check';
import {
  buildInterval,
  createTestSeries,
  getTestMeeting,
  shiftInstant,
  START_AT,
  updateTestAttendance,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { addTestMembership, createTestPanel } from '../helpers/members.js';
import { createTestTicket, listItems } from '../helpers/records.js';

const PROPERTY_OPTIONS = { seed: 20270119, numRuns: 15 };
const OCCURRENCE_COUNT = 4;
const TEXT_FIELDS = ['title', 'location', 'notes'];
const SYNCED_FIELDS = ['id', ...TEXT_FIELDS, 'startAt', 'endAt', 'reminderMinutes', 'attendance'];

// A model is the expected state of one occurrence of a weekly series. Its `start` and `seriesStart` are
// `{day, hour}` offsets from the start that it was created with.
function createModel(occurrence, weekIndex) {
  const start = { day: 0, hour: 0 };
  return { ...occurrence, weekIndex, start, seriesStart: start, durationMinutes: 60, ownAttendance: {} };
}

function isSameStart(start, otherStart) {
  return start.day === otherStart.day && start.hour === otherStart.hour;
}

function isException({ start, seriesStart }) {
  return !isSameStart(start, seriesStart);
}

function getInterval({ weekIndex, start, durationMinutes }) {
  const offsetHours = (weekIndex * 7 + start.day) * 24 + start.hour;
  return buildInterval(shiftInstant(START_AT, offsetHours * 60), durationMinutes);
}

function getComparedValues(meeting) {
  const { participantIds, ticketIds } = meeting;
  return {
    ...pick(meeting, SYNCED_FIELDS),
    participantIds: new Set(participantIds),
    ticketIds: new Set(ticketIds),
  };
}

function getExpectedValues(model) {
  const defaults = { rsvpStatus: null, reminderMinutes: model.reminderMinutes, syncToDevice: false };
  return getComparedValues({
    ...model,
    ...getInterval(model),
    attendance: { ...defaults, ...model.ownAttendance },
  });
}

function setStart(model, start) {
  if (!isSameStart(start, model.start)) model.ownAttendance.rsvpStatus = null;
  model.start = start;
}

// Each step updates `models`, which are the occurrences in its scope, and sends the same edit to the server.
function setFields({ panel, models, scope }, fields) {
  for (const model of models) Object.assign(model, fields);
  return updateTestMeeting(panel.admin, models[0], fields, scope);
}

function toggleListItem({ panel, models, scope }, { name, index }) {
  const id = panel.candidateIds[name][index];
  const ids = xor(models[0][name], [id]);
  for (const model of models)
    model[name] = ids.includes(id) ? union(model[name], [id]) : without(model[name], id);
  return updateTestMeeting(panel.admin, models[0], { [name]: ids }, scope);
}

function setDuration({ panel, models: [first, ...laterModels], scope }, durationMinutes) {
  const followers =
    durationMinutes === first.durationMinutes ? [] : laterModels.filter((model) => !isException(model));
  for (const model of [first, ...followers]) model.durationMinutes = durationMinutes;
  return updateTestMeeting(panel.admin, first, getInterval(first), scope);
}

function moveStart({ panel, models, scope }, start) {
  const [first] = models;
  const isNewDay = start.day !== first.start.day && start.day !== first.seriesStart.day;
  const movesSeries = scope === 'following' && !isSameStart(start, first.start);
  for (const model of movesSeries ? models : []) {
    const seriesStart = { day: isNewDay ? start.day : model.seriesStart.day, hour: start.hour };
    if (model !== first && !isException(model)) setStart(model, seriesStart);
    model.seriesStart = seriesStart;
  }
  setStart(first, start);
  return updateTestMeeting(panel.admin, first, getInterval(first), scope);
}

function setAttendance({ panel, models, scope }, fields) {
  for (const model of models) Object.assign(model.ownAttendance, fields);
  return updateTestAttendance(panel.client, models[0], fields, scope);
}

function buildStepArbitrary(applyStep, argument) {
  return fc.record({
    applyStep: fc.constant(applyStep),
    argument,
    occurrenceIndex: fc.nat(OCCURRENCE_COUNT - 1),
    scope: fc.constantFrom(...SERIES_SCOPES),
  });
}

const reminderArbitrary = fc.constantFrom(...REMINDER_MINUTES);
const attendanceArbitrary = fc.record(
  {
    rsvpStatus: fc.constantFrom(...RSVP_STATUSES),
    reminderMinutes: reminderArbitrary,
    syncToDevice: fc.boolean(),
  },
  { requiredKeys: ['rsvpStatus'] },
);
const stepArbitrary = fc.oneof(
  buildStepArbitrary(
    setFields,
    fc.dictionary(fc.constantFrom(...TEXT_FIELDS), fc.constantFrom('Demo', 'Отчёт')),
  ),
  buildStepArbitrary(setFields, fc.record({ reminderMinutes: reminderArbitrary })),
  buildStepArbitrary(toggleListItem, fc.record({ name: fc.constant('participantIds'), index: fc.nat(1) })),
  buildStepArbitrary(toggleListItem, fc.record({ name: fc.constant('ticketIds'), index: fc.nat(1) })),
  buildStepArbitrary(setDuration, fc.constantFrom(45, 60, 90)),
  buildStepArbitrary(setAttendance, attendanceArbitrary),
  { arbitrary: buildStepArbitrary(moveStart, fc.record({ day: fc.nat(1), hour: fc.nat(1) })), weight: 3 },
);

async function createPanelWithCandidates() {
  const panel = await createTestPanel();
  const colleague = await addTestMembership((await createTestPanel()).team, {
    panelId: panel.panelId,
    role: 'team',
  });
  const tickets = await Promise.all(range(2).map(() => createTestTicket(panel.admin, panel.project)));
  const candidateIds = {
    participantIds: [panel.team.id, colleague.id],
    ticketIds: tickets.map(({ id }) => id),
  };
  return { ...panel, candidateIds };
}

test('random single and series edits change only the values that they name', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
    async (steps) => {
      const panel = await createPanelWithCandidates();
      const allModels = (await createTestSeries(panel)).map(createModel);

      for (const { applyStep, argument, occurrenceIndex, scope } of steps) {
        const models = allModels.slice(occurrenceIndex, scope === 'this' ? occurrenceIndex + 1 : undefined);
        await applyStep({ panel, models, scope }, argument);

        const meetings = await Promise.all(allModels.map((model) => getTestMeeting(panel.client, model)));
        assert.deepEqual(meetings.map(getComparedValues), allModels.map(getExpectedValues));
      }

      const attendedMeetings = allModels
        .map(getExpectedValues)
        .filter(({ attendance }) => attendance.rsvpStatus !== 'declined');
      assert.deepEqual(
        (await listItems(panel.client, '/me/meetings')).map((meeting) => pick(meeting, SYNCED_FIELDS)),
        attendedMeetings.map((meeting) => pick(meeting, SYNCED_FIELDS)),
      );
    },
  );

  // Shrinking would replay hundreds of sequences against the database.
  await fc.assert(property, { ...PROPERTY_OPTIONS, endOnFailure: true });
});
