import { validateMeetingInterval } from '@kwitek/common';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { createFieldRules } from '../../utils/forms';
import { getShiftedEnd } from '../../utils/meetings/meetingForm';
import DateTimePills from '../ui/DateTimePills';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

const END_RULES = createFieldRules((endAt, { startAt }) => validateMeetingInterval(startAt, endAt));

export default function IntervalFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const { errors } = useFormState({ control });
  const { field: startField } = useController({ control, name: 'startAt' });
  const { field: endField } = useController({ control, name: 'endAt', rules: END_RULES });

  function changeEnd(date) {
    endField.onChange(date.toISOString());
    form.trigger('endAt');
  }

  function changeStart(date) {
    const shiftedEnd = getShiftedEnd(form.getValues(), date);
    startField.onChange(date.toISOString());
    changeEnd(shiftedEnd);
  }

  function renderRow({ name, value }, onChange) {
    const label = t(`meetings.fields.${name}`);
    return (
      <ListRow
        label={label}
        trailing={<DateTimePills label={label} value={new Date(value)} onChange={onChange} />}
        style={styles.row}
      />
    );
  }

  return (
    <ListGroup error={(errors.startAt ?? errors.endAt ?? errors.timeZone)?.message}>
      {renderRow(startField, changeStart)}
      {renderRow(endField, changeEnd)}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  // Pills that do not fit beside the label move below it together.
  row: { flexWrap: 'wrap', rowGap: 0, paddingVertical: theme.spacing.xs },
});
