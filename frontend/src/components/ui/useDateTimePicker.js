import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import DateTimeSheet from './DateTimeSheet';

/** Opens Android's date and time dialogs, or on iOS a sheet. The caller renders `pickerSheet`. */
export function useDateTimePicker() {
  const { dateTimePicker } = useServices();
  const [sheetProps, setSheetProps] = useState(null);

  async function openPicker({ title, value, mode = 'datetime', minimumDate, onChange }) {
    if (dateTimePicker.presentation === 'inline') {
      setSheetProps({ title, initialValue: value, mode, minimumDate, onChange });
      return;
    }
    const pickedDate = await dateTimePicker.openDialog({ value, mode, minimumDate });
    if (pickedDate) onChange(pickedDate);
  }

  const pickerSheet = sheetProps && <DateTimeSheet {...sheetProps} onClose={() => setSheetProps(null)} />;
  return { openPicker, pickerSheet };
}
