import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectEventCalendar, selectMeetingSyncStatus } from '../../store/meetingSync.selectors';
import { formatCalendarLabel } from '../../utils/deviceCalendarLabels';
import SyncToggleRow from './SyncToggleRow';

/** The sync switch of a meeting that the user attends, with the state of its event on this phone. */
export default function MeetingSyncRow({ meeting, isDisabled = false, onChange }) {
  const { t } = useTranslation();
  const status = useSelector((state) => selectMeetingSyncStatus(state, meeting));
  const calendar = useSelector((state) => selectEventCalendar(state, meeting.id));
  const isDeclined = meeting.attendance.rsvpStatus === 'declined';

  return (
    <SyncToggleRow
      isChecked={meeting.attendance.syncToDevice && !isDeclined}
      isDisabled={isDisabled || isDeclined}
      hasCalendarRow={false}
      status={isDisabled ? 'off' : status}
      statusText={
        status === 'synced' ? t('sync.syncedTo', { calendar: formatCalendarLabel(calendar, t) }) : null
      }
      onChange={onChange}
    />
  );
}
