import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import IconButton from '../ui/IconButton';

export default function ComposerInput({ isInternal, hasInternalSwitch, onToggleInternal, ...inputProps }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.frame, isInternal && styles.internalFrame]}>
      <TextInput
        multiline
        aria-label={inputProps.placeholder}
        keyboardAppearance="dark"
        placeholderTextColor={theme.colors.textMuted}
        cursorColor={theme.colors.accent}
        selectionColor={getTint('accent', 0.6)}
        style={[styles.input, inputProps.value === '' && styles.emptyInput]}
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

const BORDER_WIDTH = 1;
const SINGLE_LINE_HEIGHT = theme.sizes.touchTarget - 2 * BORDER_WIDTH;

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
    minHeight: SINGLE_LINE_HEIGHT,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontSize: theme.textStyles.body.fontSize,
    color: theme.colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Without a height, an input that is cleared after a send can keep the height of its last text.
  emptyInput: { height: SINGLE_LINE_HEIGHT },
  internalSwitch: { margin: -BORDER_WIDTH, marginLeft: -theme.spacing.md },
});
