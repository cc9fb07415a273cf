import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { theme } from '../../constants/theme';

function openAndroidDialog(options) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Resolves to the chosen date, or `null` on dismissal. Android has no combined date and time dialog. */
async function openDialog({ value, mode = 'datetime', minimumDate }) {
  if (mode !== 'datetime') return openAndroidDialog({ value, mode, minimumDate });

  const date = await openAndroidDialog({ value, mode: 'date', minimumDate });
  return date && openAndroidDialog({ value: date, mode: 'time' });
}

function InlinePicker({ value, mode = 'datetime', minimumDate, language, uses24HourClock, onChange }) {
  return (
    <DateTimePicker
      value={value}
      mode={mode}
      minimumDate={minimumDate}
      // `is24Hour` is for Android only. iOS reads the hour cycle from a keyword of the locale identifier.
      locale={`${language}@hours=${uses24HourClock ? 'h23' : 'h12'}`}
      display={mode === 'time' ? 'spinner' : 'inline'}
      themeVariant="dark"
      accentColor={theme.colors.accent}
      onValueChange={(event, date) => onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

export const dateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', InlinePicker };

const styles = StyleSheet.create({
  // The native view sets its own width, so it would otherwise be aligned to the left.
  inlinePicker: { alignSelf: 'center' },
});
