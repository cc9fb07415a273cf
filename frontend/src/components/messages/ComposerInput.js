import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import IconButton from '../ui/IconButton';

const BORDER_WIDTH = 1;
const VERTICAL_PADDING = 10;

export default function ComposerInput({ isInternal, hasInternalSwitch, onToggleInternal, ...inputProps }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const minHeight = theme.textStyles.body.lineHeight * Math.max(fontScale, 1) + 2 * VERTICAL_PADDING;
  // On iOS, a multiline input that is cleared by code keeps the height of its last text.
  const height = inputProps.value === '' ? minHeight : undefined;

  return (
    <View style={[styles.frame, isInternal && styles.internalFrame]}>
      <TextInput
        multiline
        aria-label={inputProps.placeholder}
        keyboardAppearance="dark"
        placeholderTextColor={theme.colors.textMuted}
        cursorColor={theme.colors.accent}
        selectionColor={getTint('accent', 0.6)}
        style={[styles.input, { minHeight, height }]}
        {...inputProps}
      />
      {hasInternalSwitch && (
        <IconButton
          role="switch"
          aria-checked={isInternal}
          label={t('messages.internalNote.title')}
          icon={isInternal ? 'lock-closed' : 'lock-open-outline'}
          iconSize={20}
          color={isInternal ? 'warning' : 'textMuted'}
          onPress={onToggleInternal}
          style={styles.internalSwitch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: BORDER_WIDTH,
    borderColor: theme.colors.border,
    borderRadius: theme.sizes.touchTarget / 2,
    backgroundColor: theme.colors.surface,
  },
  internalFrame: { borderColor: theme.colors.warning },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingVertical: VERTICAL_PADDING,
    fontSize: theme.textStyles.body.fontSize,
    color: theme.colors.text,
  },
  internalSwitch: { margin: -BORDER_WIDTH, marginLeft: -theme.spacing.md },
});
