import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function ListRow({
  label,
  description,
  value,
  icon,
  isDisabled,
  color,
  iconColor = color,
  descriptionColor = 'textMuted',
  isSingleLine = false,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const lineCount = isSingleLine ? 1 : undefined;
  // A one-word label cannot wrap, so the value beside it shrinks instead.
  const isValueFlexible = value !== undefined && !description && !/\s/.test(label);

  return (
    <Container
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.row, isDisabled && styles.disabled, style]}
      {...containerProps}
    >
      {leading}
      {icon && <Icon name={icon} color={isDisabled ? 'textMuted' : iconColor} />}
      <View style={[styles.texts, isValueFlexible && styles.rigidTexts]}>
        <AppText color={isDisabled ? 'textMuted' : color} numberOfLines={lineCount}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="secondary" color={descriptionColor} numberOfLines={lineCount}>
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          color="textMuted"
          numberOfLines={2}
          style={[styles.value, isValueFlexible && styles.flexibleValue]}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} style={styles.chevron} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: theme.sizes.control + 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  // The description of a disabled row gives the reason, so it keeps its contrast.
  disabled: { opacity: 1 },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: theme.spacing.md },
  value: { flexShrink: 0, maxWidth: '42%', textAlign: 'right' },
  rigidTexts: { flexShrink: 0, maxWidth: '60%' },
  flexibleValue: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  chevron: { marginLeft: -theme.spacing.xs },
});
