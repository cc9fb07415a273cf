import { REMINDER_MINUTES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import OptionRow from './OptionRow';

/** With `meetingMinutes`, it also offers the value null, which follows the meeting's reminder. */
export default function ReminderRow({ value, meetingMinutes, ...rowProps }) {
  const { t } = useTranslation();
  const getLabel = (minutes) => t(`meetings.reminders.${minutes}`);
  const options = REMINDER_MINUTES.map((minutes) => ({ value: minutes, label: getLabel(minutes) }));
  if (meetingMinutes !== undefined) {
    options.unshift({
      value: null,
      label: t('meetings.sameReminder'),
      description: getLabel(meetingMinutes),
    });
  }

  return (
    <OptionRow
      icon="alarm-outline"
      options={options}
      value={value}
      valueText={getLabel(value ?? meetingMinutes)}
      {...rowProps}
    />
  );
}
