import { MAX_PROPOSED_TIME_COUNT, validateProposedTimes } from '@kwitek/common';
import { union, without } from 'es-toolkit';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createFieldRules } from '../../utils/forms';
import { getAlternativeTime } from '../../utils/meetings/proposedTimes';
import FormField from '../ui/FormField';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import Touchable from '../ui/Touchable';
import { useDateTimePicker } from '../ui/useDateTimePicker';
import ProposedTime from './ProposedTime';

/** Keeps `startTimes` sorted and distinct. `meeting` is the meeting to move, if any. */
export default function ProposedTimesField({ control, meeting, hint }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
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
      <View key={startAt} style={styles.row}>
        <Touchable onPress={() => pickTime(new Date(startAt), otherTimes)} style={styles.time}>
          <ProposedTime startAt={startAt} proposal={{ durationMinutes, meetingId: meeting?.id }} />
          <Icon name="chevron-down" size={14} />
        </Touchable>
        {otherTimes.length > 0 && (
          <IconButton
            icon="close"
            iconSize={18}
            color="textMuted"
            label={`${t('common.remove')}: ${formatDateTime(startAt)}`}
            onPress={() => onChange(otherTimes)}
          />
        )}
      </View>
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: theme.spacing.xs,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  time: {
    flex: 1,
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: theme.spacing.sm,
  },
});
