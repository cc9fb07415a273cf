import truncate from 'es-toolkit/compat/truncate';
import { StyleSheet, Text } from 'react-native';
import AppText from '../ui/AppText';

// Names and titles are truncated one by one, because a line limit would hide the words that say what happened.
const TRUNCATE_OPTIONS = { length: 40, separator: ' ', omission: '…' };

export default function NotificationText({ notification: { textParts, read }, style }) {
  function renderTextPart({ text, isHighlighted }, index) {
    if (!isHighlighted) return text;
    return (
      <Text key={index} style={!read && styles.highlight}>
        {truncate(text, TRUNCATE_OPTIONS)}
      </Text>
    );
  }

  return (
    <AppText color={read ? 'textMuted' : 'text'} style={[styles.text, style]}>
      {textParts.map(renderTextPart)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 15, lineHeight: 20 },
  highlight: { fontWeight: '700' },
});
