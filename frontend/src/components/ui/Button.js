import { ActivityIndicator, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'onAccent', link: 'accent' };

/** While loading, a spinner covers the hidden content, so that the button keeps its size. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const labelColor = LABEL_COLORS[variant];
  const contentStyle = isLoading && styles.hidden;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={labelColor} style={contentStyle} />}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={labelColor}
        style={[styles.label, contentStyle]}
      >
        {label}
      </AppText>
      {isLoading && <ActivityIndicator color={theme.colors[labelColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.xl,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.pill,
  },
  compact: { minHeight: theme.sizes.touchTarget, paddingHorizontal: theme.spacing.lg },
  primary: { backgroundColor: theme.colors.accent },
  secondary: { backgroundColor: theme.colors.surfaceRaised },
  danger: { backgroundColor: theme.colors.danger },
  link: { minHeight: theme.sizes.touchTarget, minWidth: theme.sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  hidden: { opacity: 0 },
});
