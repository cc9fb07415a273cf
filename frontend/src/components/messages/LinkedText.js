import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { theme } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { splitTextByLinks } from '../../utils/messages/links';
import { showErrorToast } from '../../utils/toast';
import AppText from '../ui/AppText';

/** A user's text with tappable links. A long press selects it, unless the parent's `onLongPress` is given. */
export default function LinkedText({ text, onLongPress, ...textProps }) {
  const { systemActions } = useServices();
  const segments = useMemo(() => splitTextByLinks(text), [text]);

  function renderSegment(segment, index) {
    if (!segment.url) return segment.text;
    return (
      <Text
        key={index}
        role="link"
        onPress={() => systemActions.openLink(segment.url).catch(showErrorToast)}
        onLongPress={onLongPress}
        style={styles.link}
      >
        {segment.text}
      </Text>
    );
  }

  return (
    <AppText selectable={!onLongPress} {...textProps}>
      {segments.map(renderSegment)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { color: theme.colors.info, textDecorationLine: 'underline' },
});
