import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import AppText from '../ui/AppText';

const BORDER_WIDTH = 1;
const HORIZONTAL_PADDING = 14;
const VERTICAL_PADDING = 10;

export default function ComposerInput({ value, placeholder, isInternal, ...inputProps }) {
  const { fontScale } = useWindowDimensions();
  const isEmpty = value === '';
  const minHeight = theme.textStyles.body.lineHeight * Math.max(fontScale, 1) + 2 * VERTICAL_PADDING;
  // On iOS, a multiline input that is cleared by code keeps the height of its last text.
  const height = isEmpty ? minHeight : undefined;

  return (
    <View style={[styles.frame, isInternal && styles.internalFrame]}>
      {/* The native placeholder of a multiline input wraps, and `height` would clip its second line. */}
      {isEmpty && (
        <View aria-hidden style={styles.placeholder}>
          <AppText color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {placeholder}
          </AppText>
        </View>
      )}
      <TextInput
        multiline
        aria-label={placeholder}
        value={value}
        keyboardAppearance="dark"
        cursorColor={theme.colors.accent}
        selectionColor={getTint('accent', 0.6)}
        style={[styles.input, { minHeight, height }]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    borderWidth: BORDER_WIDTH,
    borderColor: theme.colors.border,
    borderRadius: theme.sizes.touchTarget / 2,
    backgroundColor: theme.colors.surface,
  },
  internalFrame: { borderColor: theme.colors.warning },
  placeholder: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  input: {
    maxHeight: 132,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: VERTICAL_PADDING,
    fontSize: theme.textStyles.body.fontSize,
    color: theme.colors.text,
  },
});
