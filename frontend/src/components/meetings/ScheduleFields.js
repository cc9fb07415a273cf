import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListGroup from '../ui/ListGroup';
import RecurrenceRows from './RecurrenceRows';
import ReminderRow from './ReminderRow';

/** The occurrences of a series are created with it, so only a new meeting has the recurrence rows. */
export default function ScheduleFields({ control, isNew }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const { field } = useController({ control, name: 'reminderMinutes' });

  return (
    <ListGroup error={errors.occurrenceCount?.message}>
      <ReminderRow label={t('meetings.fields.reminder')} value={field.value} onChange={field.onChange} />
      {isNew && <RecurrenceRows control={control} />}
    </ListGroup>
  );
}
