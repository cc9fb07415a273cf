import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import { getDefaultDueDate } from '../../utils/tickets/ticketDueDate';
import ActionSheet from '../ui/ActionSheet';
import { useDateTimePicker } from '../ui/useDateTimePicker';

/** Sets, changes or removes `dueAt`, an ISO string or null. The caller renders `dueDateSheets`. */
export function useDueDatePicker(dueAt, onChange) {
  const { t } = useTranslation();
  const { openPicker, pickerSheet } = useDateTimePicker();
  const menu = useOverlay();
  const title = t('tickets.fields.dueAt');

  function pickDate() {
    const value = dueAt ? new Date(dueAt) : getDefaultDueDate();
    openPicker({ title, value, onChange: (date) => onChange(date.toISOString()) });
  }

  const actions = [
    { label: t('tickets.dueDate.change'), icon: 'calendar-outline', onPress: pickDate },
    { label: t('tickets.dueDate.remove'), icon: 'close-circle-outline', onPress: () => onChange(null) },
  ];

  return {
    openDueDatePicker: dueAt ? menu.showOverlay : pickDate,
    dueDateSheets: (
      <>
        <ActionSheet title={title} actions={actions} {...menu.props} />
        {pickerSheet}
      </>
    ),
  };
}
