import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** Returns the time since `awaitingSince` in its largest unit, rounded down, such as "3 h". */
export function formatWait(t, awaitingSince, now) {
  // The phone's clock can be behind the server's.
  const minuteCount = Math.max(differenceInMinutes(now, awaitingSince), 1);
  if (minuteCount < minutesInHour) return t('queue.wait.minutes', { minutes: minuteCount });
  if (minuteCount < minutesInDay)
    return t('queue.wait.hours', { hours: Math.floor(minuteCount / minutesInHour) });
  return t('queue.wait.days', { count: Math.floor(minuteCount / minutesInDay) });
}

function getShortName(t, person, userId) {
  if (person.id === userId) return t('queue.you');
  return person.isDeleted ? t('common.deletedUser') : person.name.split(' ')[0];
}

/** Returns a line such as "Anna: It is back", or null. The description is used until the first public comment. */
export function formatExcerpt(t, { lastComment, author, description }, userId) {
  if (lastComment) {
    const text = lastComment.text || lastComment.fileNames || t('queue.attachment');
    return `${getShortName(t, lastComment.author, userId)}: ${text}`;
  }
  return description ? `${getShortName(t, author, userId)}: ${description.split(/[\r\n]/, 1)[0]}` : null;
}
