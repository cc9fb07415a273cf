import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectEventCalendar, selectMeetingSyncStatus } from '../../store/sync/meetingSync.selectors';
import { formatCalendarLabel } from '../../utils/sync/deviceCalendars';
import SyncToggleRow from './SyncToggleRow';

/**
 * The sync switch of a meeting that the user attends, with the state of its event on this phone.
 * `isDisabled` marks a meeting that gets no event: a declined one, or one of an archived project.
 */
export default function MeetingSyncRow({ meeting, isDisabled = false, onChange }) {
  const { t } = useTranslation();
  const status = useSelector((state) => (isDisabled ? 'off' : selectMeetingSyncStatus(state, meeting)));
  const calendar = useSelector((state) => selectEventCalendar(state, meeting.id));

  return (
    <SyncToggleRow
      isChecked={meeting.attendance.syncToDevice && !isDisabled}
      isDisabled={isDisabled}
      hasCalendarRow={false}
      status={status}
      statusText={
        status === 'synced' ? t('sync.syncedTo', { calendar: formatCalendarLabel(calendar, t) }) : null
      }
      onChange={onChange}
    />
  );
}
