import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';

export default function EmptyState({
  icon,
  color = 'accent',
  title,
  message,
  actionLabel,
  actionVariant = 'primary',
  onAction,
}) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} color={color} size={88} style={styles.iconCircle} />
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      )}
      {onAction && (
        <Button
          label={actionLabel}
          variant={actionVariant}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    padding: theme.spacing.xl,
  },
  iconCircle: { marginBottom: theme.spacing.sm },
  text: { width: '100%', maxWidth: 300, textAlign: 'center' },
  action: { minWidth: 148, marginTop: theme.spacing.lg },
});
