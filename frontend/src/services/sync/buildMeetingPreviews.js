import { isFuture } from 'date-fns/isFuture';
import { pick } from 'es-toolkit';

// Keeps the stored slice below the 2 MB that Android can read from one AsyncStorage entry.
const MAX_PREVIEW_COUNT = 200;
const PREVIEW_FIELDS = [
  'id',
  'title',
  'startAt',
  'endAt',
  'projectName',
  'location',
  'callUrl',
  'attendance',
];

/** Returns what a participant needs offline of the nearest `meetings`, which are ordered by start. */
export function buildMeetingPreviews(meetings) {
  return meetings
    .filter((meeting) => isFuture(meeting.endAt))
    .slice(0, MAX_PREVIEW_COUNT)
    .map((meeting) => pick(meeting, PREVIEW_FIELDS));
}
