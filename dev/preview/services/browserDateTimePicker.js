import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const INPUTS_BY_MODE = {
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
};

function InlinePicker({ value, mode = 'datetime', minimumDate, onChange }) {
  const { type, pattern } = INPUTS_BY_MODE[mode];

  function handleChange(event) {
    const date = parse(event.target.value, pattern, value);
    // The native date picker keeps the time of day.
    if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      className="date-time-input"
      aria-label="Date and time"
      type={type}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      onChange={handleChange}
    />
  );
}

export const browserDateTimePicker = { presentation: 'inline', InlinePicker };
