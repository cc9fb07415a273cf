import { useTranslation } from 'react-i18next';
import { getItemTitle } from '../../utils/calendar/calendarItems';
import { useDateFormat } from '../useDateFormat';

/** Returns the texts of a calendar entry. `timeLines` describes only the entry's own day. */
export function useEntryTexts({ item, isFirstDay, isLastDay }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();

  function getTimeLines() {
    if (!item.endAt) return [formatTime(item.startAt), t('calendar.due')];
    if (isFirstDay)
      return [formatTime(item.startAt), isLastDay ? formatTime(item.endAt) : t('calendar.starts')];
    return isLastDay ? [formatTime(item.endAt), t('calendar.ends')] : [t('calendar.allDay')];
  }

  return { title: getItemTitle(item), typeName: t(`calendar.types.${item.type}`), timeLines: getTimeLines() };
}
