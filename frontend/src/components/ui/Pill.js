import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A filter or a field value. Without `onPress` it is static text. `isPlain` removes the background. */
export default function Pill({
  label,
  icon,
  leading,
  color = 'textMuted',
  isSelected = false,
  isRaised = false,
  isPlain = false,
  hasChevron = false,
  onPress,
  ...containerProps
}) {
  const contentColor = isSelected ? 'background' : color;
  const content = (
    <View
      style={[
        styles.pill,
        hasChevron && styles.withChevron,
        isRaised && styles.raised,
        isSelected && styles.selected,
        isPlain && styles.plain,
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={14} color={isSelected ? 'background' : 'textMuted'} />}
    </View>
  );

  if (!onPress) {
    return (
      <View accessible style={isPlain ? styles.label : styles.touchTarget} {...containerProps}>
        {content}
      </View>
    );
  }

  return (
    <Touchable onPress={onPress} style={styles.touchTarget} {...containerProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flexShrink: 1, minHeight: theme.sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surface,
  },
  withChevron: { paddingRight: 10 },
  raised: { backgroundColor: theme.colors.surfaceRaised },
  selected: { backgroundColor: theme.colors.text },
  plain: { minHeight: 32, paddingLeft: 0, paddingRight: theme.spacing.sm, backgroundColor: 'transparent' },
  label: { flexShrink: 1 },
});
