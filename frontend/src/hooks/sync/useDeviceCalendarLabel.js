import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCalendarAccess, selectChosenCalendar } from '../../store/sync/meetingSync.selectors';

/** Returns the title of the chosen device calendar, or the reason why there is none. */
export function useDeviceCalendarLabel() {
  const { t } = useTranslation();
  const access = useSelector(selectCalendarAccess);
  const calendar = useSelector(selectChosenCalendar);
  return calendar?.title ?? t(`sync.access.${access}`);
}
