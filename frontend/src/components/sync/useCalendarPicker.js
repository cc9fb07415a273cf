import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useServices';
import { refreshCalendarAccess } from '../../services/sync/meetingSync.thunks';
import { calendarChosen } from '../../store/sync/meetingSync.slice';
import { runAction } from '../../utils/runAction';
import { showErrorToast } from '../../utils/toast';
import CalendarSheet from './CalendarSheet';

/** `openPicker` asks for calendar permission, then for a calendar. The caller renders `pickerSheet`. */
export function useCalendarPicker() {
  const dispatch = useDispatch();
  const { deviceCalendar } = useServices();
  const sheet = useOverlay();
  const [{ canCreateCalendar, onChosen }, setPickerOptions] = useState({});

  async function openPicker(options) {
    try {
      const permission = await deviceCalendar.requestPermission();
      await dispatch(refreshCalendarAccess());
      if (permission !== 'granted') return;

      setPickerOptions({ ...options, canCreateCalendar: await deviceCalendar.canCreateLocalCalendar() });
      sheet.showOverlay();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function chooseCalendar(calendarId) {
    dispatch(calendarChosen(calendarId));
    onChosen?.();
  }

  async function createCalendar(fields) {
    const calendarId = await deviceCalendar.createLocalCalendar(fields);
    await dispatch(refreshCalendarAccess());
    chooseCalendar(calendarId);
  }

  const pickerSheet = (
    <CalendarSheet
      {...sheet.props}
      canCreateCalendar={canCreateCalendar}
      onChoose={(calendarId) => runAction(() => chooseCalendar(calendarId))}
      onCreate={(fields) => runAction(() => createCalendar(fields))}
    />
  );

  return { openPicker, pickerSheet };
}
