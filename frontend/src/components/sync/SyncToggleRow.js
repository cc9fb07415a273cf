import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCalendarAccess, selectChosenCalendar } from '../../store/sync/meetingSync.selectors';
import { formatCalendarLabel } from '../../utils/sync/deviceCalendars';
import ListRow from '../ui/ListRow';
import SwitchRow from '../ui/SwitchRow';
import SyncStatusLine from './SyncStatusLine';
import { useCalendarPicker } from './useCalendarPicker';

function getAccessStatus(access, isChecked) {
  return access === 'denied' || (isChecked && access !== 'ready') ? access : 'off';
}

/**
 * Rows for a ListGroup. `onChange(true)` is called only after the phone has permission and a calendar.
 * Without `status`, the status line reports only problems with calendar access.
 */
export default function SyncToggleRow({
  label,
  isChecked,
  isDisabled = false,
  hasCalendarRow = isChecked,
  status,
  statusText,
  onChange,
}) {
  const { t } = useTranslation();
  const access = useSelector(selectCalendarAccess);
  const calendar = useSelector(selectChosenCalendar);
  const { openPicker, pickerSheet } = useCalendarPicker();
  const isDenied = access === 'denied';
  const lineStatus = status ?? getAccessStatus(access, isChecked);

  function handleChange(shouldSync) {
    if (shouldSync && access !== 'ready') openPicker({ onChosen: () => onChange(true) });
    else onChange(shouldSync);
  }

  return (
    <>
      <SwitchRow
        icon="phone-portrait-outline"
        label={label ?? t('sync.toggle')}
        isChecked={isChecked && !isDenied}
        isDisabled={isDisabled || isDenied}
        onChange={handleChange}
      />
      {hasCalendarRow && !isDenied && (
        <ListRow
          icon="calendar-outline"
          label={t('sync.calendar')}
          value={calendar ? formatCalendarLabel(calendar, t) : t(`sync.access.${access}`)}
          onPress={() => openPicker()}
        />
      )}
      {lineStatus !== 'off' && (
        <SyncStatusLine status={lineStatus} text={statusText} onChooseCalendar={() => openPicker()} />
      )}
      {pickerSheet}
    </>
  );
}
