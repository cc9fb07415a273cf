import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { hasRejectedMention } from '../../store/messages/offlineQueue.slice';
import { getErrorText } from '../../utils/toast';
import ErrorText from '../ui/ErrorText';
import Pill from '../ui/Pill';
import UnsentActions from './UnsentActions';

/** Says why the server rejected a queued `message`, and offers Retry, Copy and Delete. */
export default function DeliveryFailure({ message, actions, isRightAligned = false }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.failure, isRightAligned && styles.rightAligned]}>
      <ErrorText text={getErrorText(message.error)} style={isRightAligned && styles.rightAlignedText} />
      <UnsentActions text={message.text} onDelete={() => actions.confirmDeletion(message)}>
        <Pill
          label={t(hasRejectedMention(message) ? 'messages.mention.sendWithout' : 'common.retry')}
          icon="refresh"
          color="accent"
          isRaised
          onPress={() => actions.retryMessage(message.id)}
        />
      </UnsentActions>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: 2, marginTop: theme.spacing.xs },
  rightAligned: { alignItems: 'flex-end' },
  rightAlignedText: { textAlign: 'right' },
});
