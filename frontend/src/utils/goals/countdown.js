import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

/**
 * `currentTime` is updated at the start of each minute, and the result is displayed until the next update.
 * Subtracting 1 ms makes a whole number of minutes round down to the value that holds during that minute.
 */
export function getRemainingMs(deadline, currentTime) {
  return new Date(deadline) - currentTime - 1;
}

/** Formats `remainingMs` in two units, rounded down. A negative value is overdue. */
export function formatCountdown(remainingMs, t) {
  const hourCount = millisecondsToHours(Math.abs(remainingMs));
  const minuteCount = millisecondsToMinutes(Math.abs(remainingMs));
  if (minuteCount === 0) return t(remainingMs < 0 ? 'goals.justOverdue' : 'goals.underMinute');

  const duration =
    hourCount >= 24
      ? t('goals.daysAndHours', { count: Math.floor(hourCount / 24), hours: hourCount % 24 })
      : t('goals.hoursAndMinutes', { hours: hourCount, minutes: minuteCount % 60 });
  return remainingMs < 0 ? t('goals.overdueBy', { duration }) : duration;
}
