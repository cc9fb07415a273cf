import { isEqual, omit, pick } from 'es-toolkit';
import { followScheduleChange } from './recurrence.js';

const TIME_FIELDS = ['startAt', 'endAt'];
const SCHEDULE_FIELDS = [...TIME_FIELDS, 'timeZone'];

function isAnyFieldChanged({ previous, updated }, names) {
  return !isEqual(pick(previous, names), pick(updated, names));
}

export function isTimeChanged(edit) {
  return isAnyFieldChanged(edit, TIME_FIELDS);
}

/** Returns `{previous, updated}` for each of `occurrences`, when `fields` are set on the first of them. */
export function computeMeetingEdits([meeting, ...laterOccurrences], fields, scope) {
  const firstEdit = { previous: meeting, updated: { ...meeting, ...fields } };
  if (isTimeChanged(firstEdit)) firstEdit.updated.isMovedIndividually = scope === 'this';
  const isRescheduled = isAnyFieldChanged(firstEdit, SCHEDULE_FIELDS);

  const laterEdits = laterOccurrences.map((previous) => {
    const followsSchedule = isRescheduled && !previous.isMovedIndividually;
    const schedule = followsSchedule ? followScheduleChange(previous, firstEdit) : {};
    return { previous, updated: { ...previous, ...omit(fields, SCHEDULE_FIELDS), ...schedule } };
  });
  return [firstEdit, ...laterEdits];
}
