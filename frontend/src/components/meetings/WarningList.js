import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import IconText from '../ui/IconText';

/** Advisory lines under a card of the meeting form. They do not block the save. */
export default function WarningList({ title, icon = 'warning-outline', warnings }) {
  if (warnings.length === 0) return null;

  return (
    <View aria-live="polite" style={styles.warnings}>
      {Boolean(title) && (
        <AppText variant="secondary" color="textMuted">
          {title}
        </AppText>
      )}
      {warnings.map((warning, index) => (
        <IconText key={index} icon={icon} color="warning">
          {warning}
        </IconText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: theme.spacing.sm, marginTop: -theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
});
