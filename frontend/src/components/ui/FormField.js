import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import ErrorText from './ErrorText';

/** Puts a label above a control, and its error or else its hint below. */
export default function FormField({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && <ErrorText text={error} />}
      {Boolean(hint) && !error && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: theme.spacing.sm },
});
