import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function renderValue(value) {
  if (isValidElement(value)) return value;
  return (
    <AppText color="textMuted" numberOfLines={2} style={styles.text}>
      {value}
    </AppText>
  );
}

/**
 * `value`, a text or an element, moves below the label when it does not fit beside it. `count` and
 * `trailing` stay at the end of the row.
 */
export default function ListRow({
  label,
  description,
  value,
  count,
  icon,
  isDisabled,
  color,
  iconColor = color,
  descriptionColor = 'textMuted',
  labelLineCount,
  descriptionLineCount,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.row, isDisabled && styles.disabled, style]}
      {...containerProps}
    >
      {leading}
      {icon && <Icon name={icon} color={isDisabled ? 'textMuted' : iconColor} />}
      <View style={styles.texts}>
        <View style={styles.labelAndValue}>
          <AppText
            color={isDisabled ? 'textMuted' : color}
            numberOfLines={labelLineCount}
            style={styles.text}
          >
            {label}
          </AppText>
          {Boolean(value) && renderValue(value)}
        </View>
        {Boolean(description) && (
          <AppText variant="secondary" color={descriptionColor} numberOfLines={descriptionLineCount}>
            {description}
          </AppText>
        )}
      </View>
      {count !== undefined && <AppText color="textMuted">{count}</AppText>}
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
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
  },
  text: { flexShrink: 1 },
  chevron: { marginLeft: -theme.spacing.xs },
});
