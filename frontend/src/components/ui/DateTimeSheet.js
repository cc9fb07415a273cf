import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../hooks/useServices';
import BottomSheet from './BottomSheet';
import Button from './Button';

export default function DateTimeSheet({ title, initialValue, mode, minimumDate, onChange, onClose }) {
  const { t, i18n } = useTranslation();
  const { dateTimePicker } = useServices();
  const { uses24HourClock } = useDateFormat();
  const [value, setValue] = useState(initialValue);

  function confirmValue() {
    onClose();
    onChange(value);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmValue} />}
    >
      <dateTimePicker.InlinePicker
        value={value}
        mode={mode}
        minimumDate={minimumDate}
        language={i18n.language}
        uses24HourClock={uses24HourClock}
        onChange={setValue}
      />
    </BottomSheet>
  );
}
