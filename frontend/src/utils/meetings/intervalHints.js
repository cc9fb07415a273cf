import { isSameDay } from 'date-fns/isSameDay';
import { isWeekend } from 'date-fns/isWeekend';
import { startOfMinute } from 'date-fns/startOfMinute';
import { compact } from 'es-toolkit';
import { hasFollowingOccurrences, hasMeetingEnded } from './meetings';

function getPastHint(interval, now) {
  if (hasMeetingEnded(interval, now)) return 'ended';
  return new Date(interval.startAt) < startOfMinute(now) ? 'started' : null;
}

function getWeekendHint({ startAt, frequency }, meeting) {
  if (!isWeekend(startAt)) return null;
  if (!meeting) return frequency === 'weekdays' ? 'weekendStart' : null;
  const isWeekdaySeries = hasFollowingOccurrences(meeting) && meeting.recurrence.frequency === 'weekdays';
  return isWeekdaySeries && !isSameDay(startAt, meeting.startAt) ? 'weekendMove' : null;
}

/** Lists the keys of `meetings.intervalHints` that apply to the form's `values`. A new one has no `meeting`. */
export function listIntervalHints(values, { meeting, userId, now }) {
  if (values.startAt === meeting?.startAt) return [];
  const hasOtherParticipants = meeting?.participantIds.some((id) => id !== userId);
  return compact([
    getPastHint(values, now),
    getWeekendHint(values, meeting),
    hasOtherParticipants && 'answersReset',
  ]);
}
