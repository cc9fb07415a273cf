// An edit is `{previous, updated}`: one occurrence before and after an action. `previous` is absent for an
// occurrence that enters the calendar, and `updated` for one that leaves it.
import { isFuture } from 'date-fns/isFuture';
import { difference, isEqual, omit, union, without } from 'es-toolkit';
import { getMovedSeriesStart, moveSchedule } from './recurrence.js';

const SCHEDULE_FIELDS = ['startAt', 'endAt', 'timeZone'];
const MERGED_FIELDS = ['startAt', 'endAt', 'participantIds', 'ticketIds'];
const SINGLE_OCCURRENCE_FIELDS = ['guestEmails', 'summary'];

export function isFieldChanged({ previous, updated }, name) {
  return !isEqual(previous?.[name], updated?.[name]);
}

export function isUpcoming(meeting) {
  return Boolean(meeting) && isFuture(meeting.endAt);
}

export function isOverlapping(interval, otherInterval) {
  return interval.startAt < otherInterval.endAt && interval.endAt > otherInterval.startAt;
}

function getDurationMs({ startAt, endAt }) {
  return endAt - startAt;
}

function isDurationChanged({ previous, updated }) {
  return getDurationMs(previous) !== getDurationMs(updated);
}

function isSeriesMoved(edit) {
  return isFieldChanged(edit, 'startAt') || isFieldChanged(edit, 'timeZone');
}

/** `seriesStartAt` is the start that the series gives the occurrence. */
function isException({ startAt, seriesStartAt }) {
  return !isEqual(startAt, seriesStartAt);
}

/** An exception keeps its time, unless it is the edited occurrence. Its `seriesStartAt` still follows. */
function mergeSchedule(occurrence, edit) {
  const seriesStartAt = isSeriesMoved(edit)
    ? getMovedSeriesStart(occurrence, edit)
    : occurrence.seriesStartAt;
  if (isException(occurrence)) return { seriesStartAt };

  const { startAt, endAt } = moveSchedule(isDurationChanged(edit) ? edit.updated : occurrence, seriesStartAt);
  return { seriesStartAt, startAt, endAt };
}

/** Applies the additions and removals of the edit. A list that equals the edited one also takes its order. */
function mergeList(occurrence, { previous, updated }, name) {
  const removedIds = without(difference(previous[name], updated[name]), occurrence.organizerId);
  const retainedIds = difference(occurrence[name], removedIds);
  if (isEqual(occurrence[name], previous[name])) return union(updated[name], retainedIds);
  return union(retainedIds, difference(updated[name], previous[name]));
}

/** A meeting that changes its project leaves that project's tickets behind. */
function applyFields(meeting, fields) {
  const { projectId = meeting.projectId } = fields;
  return { ...meeting, ticketIds: projectId === meeting.projectId ? meeting.ticketIds : [], ...fields };
}

function applySeriesEdit(occurrence, edit, fields) {
  const updated = applyFields(occurrence, omit(fields, [...MERGED_FIELDS, ...SINGLE_OCCURRENCE_FIELDS]));
  const isSameProject = updated.projectId === edit.updated.projectId;
  return {
    ...updated,
    ...mergeSchedule(occurrence, edit),
    participantIds: mergeList(updated, edit, 'participantIds'),
    ticketIds: isSameProject ? mergeList(updated, edit, 'ticketIds') : updated.ticketIds,
  };
}

/** Returns an edit for each of the occurrences in `scope`, when `fields` are set on the first of them. */
export function computeMeetingEdits([meeting, ...laterOccurrences], fields, scope) {
  const edit = { previous: meeting, updated: applyFields(meeting, fields) };
  if (scope !== 'following' || !meeting.seriesId) return [edit];

  return [
    { previous: meeting, updated: { ...edit.updated, ...mergeSchedule(meeting, edit) } },
    ...laterOccurrences.map((previous) => ({ previous, updated: applySeriesEdit(previous, edit, fields) })),
  ];
}

/** Counts the later occurrences that do not take the time in `fields`. A repeated request gets the same count. */
export function countUnmovedOccurrences([, ...laterEdits], fields) {
  if (!SCHEDULE_FIELDS.some((name) => name in fields)) return 0;
  return laterEdits.filter(({ updated }) => isException(updated)).length;
}
