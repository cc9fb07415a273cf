import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getDayKey } from '../../utils/calendar/calendarDays';
import MonthPage from './MonthPage';
import PeriodPager from './PeriodPager';

export default function MonthView({ now, selectedDayKey, onSelectDay, ...pageProps }) {
  const { formatMonth } = useDateFormat();
  const firstDayKey = getDayKey(startOfMonth(selectedDayKey));

  /** Another month opens on the current day if it contains it, and otherwise on its first day. */
  function getAdjacentDayKey(direction) {
    const monthStart = addMonths(firstDayKey, direction);
    return getDayKey(isSameMonth(monthStart, now) ? now : monthStart);
  }

  return (
    <PeriodPager
      period="month"
      title={formatMonth(selectedDayKey)}
      firstDayKey={firstDayKey}
      getAdjacentDayKey={getAdjacentDayKey}
      onSelectDay={onSelectDay}
    >
      <MonthPage now={now} selectedDayKey={selectedDayKey} onSelectDay={onSelectDay} {...pageProps} />
    </PeriodPager>
  );
}
