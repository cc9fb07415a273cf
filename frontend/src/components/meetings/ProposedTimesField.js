import { MAX_PROPOSED_TIME_COUNT, validateProposedTimes } from '@kwitek/common';
import { union, without } from 'es-toolkit';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '../../utils/forms';
import { getAlternativeTime } from '../../utils/meetings/proposedTimes';
import FormField from '../ui/FormField';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import { useDateTimePicker } from '../ui/useDateTimePicker';
import ProposedTimeRow from './ProposedTimeRow';

/** Keeps `startTimes` sorted and distinct. `meeting` is the meeting to move, if any. */
export default function ProposedTimesField({ control, meeting, hint }) {
  const { t } = useTranslation();
  const { openPicker, pickerSheet } = useDateTimePicker();
  const durationMinutes = useWatch({ control, name: 'durationMinutes' });
  const rules = createFieldRules((times) => validateProposedTimes(times, meeting?.startAt));
  const {
    field: { value: startTimes, onChange },
    fieldState: { error },
  } = useController({ control, name: 'startTimes', rules });
  const label = t('proposals.fields.startTimes');

  function pickTime(value, retainedTimes) {
    openPicker({
      title: label,
      value,
      minimumDate: new Date(),
      onChange: (date) => onChange(union(retainedTimes, [date.toISOString()]).sort()),
    });
  }

  function renderRow(startAt) {
    const otherTimes = without(startTimes, startAt);
    return (
      <ProposedTimeRow
        key={startAt}
        startAt={startAt}
        proposal={{ durationMinutes, meetingId: meeting?.id }}
        onPress={() => pickTime(new Date(startAt), otherTimes)}
        onRemove={otherTimes.length > 0 && (() => onChange(otherTimes))}
      />
    );
  }

  return (
    <FormField label={label} error={error?.message} hint={hint}>
      <ListGroup>
        {startTimes.map(renderRow)}
        {startTimes.length < MAX_PROPOSED_TIME_COUNT && (
          <ListRow
            icon="add"
            color="accent"
            label={t('proposals.addTime')}
            hasChevron={false}
            onPress={() => pickTime(getAlternativeTime(startTimes.at(-1), new Date()), startTimes)}
          />
        )}
      </ListGroup>
      {pickerSheet}
    </FormField>
  );
}
