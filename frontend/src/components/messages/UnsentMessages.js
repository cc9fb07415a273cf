import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useThread } from '../../hooks/useThread';
import AppText from '../ui/AppText';
import SectionTitle from '../ui/SectionTitle';
import DeliveryFailure from './DeliveryFailure';

/** Lists the rejected messages of a thread that no longer exists, so that their text can still be copied. */
export default function UnsentMessages({ threadType, threadId }) {
  const { t } = useTranslation();
  const thread = useThread(threadType, threadId);
  const { messageActions, overlays } = useMessageActions({ thread, threadType, isReadOnly: true });
  const failedMessages = thread.messages
    .filter(({ deliveryStatus }) => deliveryStatus === 'failed')
    .reverse();

  if (failedMessages.length === 0) return null;

  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      <SectionTitle>{t('messages.notSent')}</SectionTitle>
      {failedMessages.map((message) => (
        <View key={message.id} style={styles.card}>
          <AppText>{message.text || t('photos.title')}</AppText>
          <DeliveryFailure message={message} actions={messageActions} />
        </View>
      ))}
      {overlays}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: theme.spacing.sm, padding: theme.spacing.lg },
  card: {
    gap: theme.spacing.xs,
    padding: theme.spacing.md,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
});
