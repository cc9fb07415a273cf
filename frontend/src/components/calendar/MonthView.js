import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { getMonth } from 'date-fns/getMonth';
import { getYear } from 'date-fns/getYear';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useMonthRetry } from '../../hooks/calendar/useMonthRetry';
import { usePeriodPager } from '../../hooks/calendar/usePeriodPager';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getDayKey } from '../../utils/calendar/calendarDays';
import MonthPage from './MonthPage';
import PageStrip from './PageStrip';
import PeriodPager from './PeriodPager';

export default function MonthView({ now, selectedDayKey, projectId, onSelectDay, onOpenItem, onPlan }) {
  const { formatMonth } = useDateFormat();
  const periodIndex = getYear(selectedDayKey) * monthsInYear + getMonth(selectedDayKey);
  const pager = usePeriodPager({ periodIndex, getPageDayKey, onSelectDay });
  const pageProps = { now, projectId, onSelectDay, onOpenItem, onPlan };
  useMonthRetry(selectedDayKey);

  /** Another month opens on the current day if it contains it, and otherwise on its first day. */
  function getPageDayKey(offset) {
    if (offset === 0) return selectedDayKey;
    const monthStart = addMonths(startOfMonth(selectedDayKey), offset);
    return getDayKey(isSameMonth(monthStart, now) ? now : monthStart);
  }

  return (
    <PeriodPager pager={pager} period="month" title={formatMonth(selectedDayKey)}>
      <PageStrip
        pager={pager}
        renderPage={(dayKey) => <MonthPage selectedDayKey={dayKey} {...pageProps} />}
        isFullHeight
      />
    </PeriodPager>
  );
}
