import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import Pill from './Pill';
import { useDateTimePicker } from './useDateTimePicker';

/** Edits the day and the time of the Date `value` separately. `label` names the field for screen readers. */
export default function DateTimePills({ label, value, minimumDate, onChange }) {
  const { t } = useTranslation();
  const { formatShortDay, formatTime } = useDateFormat();
  const { openPicker, pickerSheet } = useDateTimePicker();

  return (
    <View style={styles.pills}>
      <Pill
        label={formatShortDay(value)}
        aria-label={`${t('common.dateOf', { label })}: ${formatShortDay(value)}`}
        color="text"
        isRaised
        onPress={() => openPicker({ title: label, mode: 'date', value, minimumDate, onChange })}
      />
      <Pill
        label={formatTime(value)}
        aria-label={`${t('common.timeOf', { label })}: ${formatTime(value)}`}
        color="text"
        isRaised
        onPress={() => openPicker({ title: label, mode: 'time', value, onChange })}
      />
      {pickerSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.sm },
});
