import { StyleSheet, Text } from 'react-native';
import { theme } from '../../constants/theme';
import IconText from '../ui/IconText';

function getSourceIcon({ commentId, isInternal }) {
  if (isInternal) return 'lock-closed-outline';
  return commentId ? 'chatbubble-outline' : 'document-text-outline';
}

export default function SearchMatchLine({ match }) {
  const { text, start, end, isInternal } = match;

  return (
    <IconText icon={getSourceIcon(match)} color={isInternal ? 'warning' : 'textMuted'} numberOfLines={2}>
      {text.slice(0, start)}
      <Text style={styles.word}>{text.slice(start, end)}</Text>
      {text.slice(end)}
    </IconText>
  );
}

const styles = StyleSheet.create({
  word: { color: theme.colors.text, backgroundColor: theme.colors.accentSurface },
});
