import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useDispatch } from 'react-redux';
import { theme } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { openTicketByNumber } from '../../services/messages/ticketLink.thunks';
import { splitUserText } from '../../utils/messages/textSegments';
import { showErrorToast } from '../../utils/toast';
import AppText from '../ui/AppText';

/**
 * A user's text with tappable links and ticket numbers, and highlighted names of `mentionedUsers`.
 * A long press selects it, unless the parent's `onLongPress` is given.
 */
export default function LinkedText({ text, mentionedUsers, onLongPress, ...textProps }) {
  const dispatch = useDispatch();
  const { systemActions } = useServices();
  const segments = useMemo(() => splitUserText(text, mentionedUsers), [text, mentionedUsers]);

  function openTarget({ url, ticketNumber }) {
    if (url) systemActions.openLink(url).catch(showErrorToast);
    else dispatch(openTicketByNumber(ticketNumber));
  }

  function renderSegment(segment, index) {
    if (segment.isMention) {
      return (
        <Text key={index} style={styles.mention}>
          {segment.text}
        </Text>
      );
    }
    if (!segment.url && !segment.ticketNumber) return segment.text;
    return (
      <Text
        key={index}
        role="link"
        onPress={() => openTarget(segment)}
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
  mention: { color: theme.colors.accent, fontWeight: '500' },
});
