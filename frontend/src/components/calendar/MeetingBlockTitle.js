import { StyleSheet, View } from 'react-native';
import { splitTitleLines } from '../../utils/calendar/titleLines';
import AppText from '../ui/AppText';

const LINE_HEIGHT = 12;
const INSET = 3;

/** Fits `title` into a block of `height`. With `isVertical` it runs down the block, as one rotated line. */
export default function MeetingBlockTitle({ title, height, isVertical, isDeclined }) {
  const availableLength = height - 2 * INSET;
  const textStyle = [styles.title, isDeclined && styles.strikethrough];
  const textProps = {
    variant: 'captionStrong',
    color: isDeclined ? 'textMuted' : 'text',
    numberOfLines: 1,
    // A day column cannot widen, so a larger font leaves two letters of a word. The day's sheet does scale.
    allowFontScaling: false,
  };

  if (isVertical) {
    return (
      <View style={styles.rotationFrame}>
        <AppText
          style={[textStyle, styles.vertical, { width: availableLength, maxWidth: availableLength }]}
          {...textProps}
        >
          {title}
        </AppText>
      </View>
    );
  }

  const lines = splitTitleLines(title, Math.floor(availableLength / LINE_HEIGHT));

  // A multiline Text breaks a long word at any letter; a Text per line ends it with an ellipsis.
  return (
    <View style={styles.lines}>
      {lines.map((line, lineIndex) => (
        <AppText key={lineIndex} style={textStyle} {...textProps}>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 10, lineHeight: LINE_HEIGHT },
  lines: { paddingVertical: INSET, paddingLeft: 2 },
  rotationFrame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  vertical: { transform: [{ rotate: '90deg' }] },
  strikethrough: { textDecorationLine: 'line-through' },
});
