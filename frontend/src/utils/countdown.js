import { millisecondsToHours, millisecondsToMinutes } from 'date-fns';

/** Formats `remainingMs` in two units, rounded down. A negative value is overdue. */
export function formatCountdown(remainingMs, t) {
  const hourCount = millisecondsToHours(Math.abs(remainingMs));
  const minuteCount = millisecondsToMinutes(Math.abs(remainingMs));
  const duration =
    hourCount >= 24
      ? t('goals.daysAndHours', { days: Math.floor(hourCount / 24), hours: hourCount % 24 })
      : t('goals.hoursAndMinutes', { hours: hourCount, minutes: minuteCount % 60 });
  return remainingMs < 0 ? t('goals.overdueBy', { duration }) : duration;
}
