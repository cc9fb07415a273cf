import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';

const LINE_HEIGHT = 12;
const INSET = 3;

/** Fits `title` into a block of `height`. With `isVertical` it runs down the block, as one rotated line. */
export default function MeetingBlockTitle({ title, height, isVertical, isDeclined }) {
  const availableLength = height - 2 * INSET;
  const textStyle = [styles.title, isDeclined && styles.struck];
  const textProps = {
    variant: 'captionStrong',
    color: isDeclined ? 'textMuted' : 'text',
    maxFontSizeMultiplier: theme.compactFontScale,
  };

  if (isVertical) {
    return (
      <View style={styles.rotationFrame}>
        <AppText
          numberOfLines={1}
          style={[textStyle, styles.vertical, { width: availableLength, maxWidth: availableLength }]}
          {...textProps}
        >
          {title}
        </AppText>
      </View>
    );
  }

  return (
    <AppText style={[textStyle, styles.horizontal]} {...textProps}>
      {title.split(/\s+/, Math.floor(availableLength / LINE_HEIGHT)).join('\n')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 10, lineHeight: LINE_HEIGHT },
  // With one word per line and more width than the block, a long word is clipped instead of split.
  horizontal: { width: 200, paddingVertical: INSET, paddingLeft: 2 },
  rotationFrame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  vertical: { transform: [{ rotate: '90deg' }] },
  struck: { textDecorationLine: 'line-through' },
});
