import { REMINDER_MINUTES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import OptionRow from './OptionRow';

export default function ReminderRow(rowProps) {
  const { t } = useTranslation();
  const options = REMINDER_MINUTES.map((value) => ({ value, label: t(`meetings.reminders.${value}`) }));

  return <OptionRow icon="alarm-outline" options={options} {...rowProps} />;
}
