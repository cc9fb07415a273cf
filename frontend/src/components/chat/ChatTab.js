import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDeleteMessageMutation } from '../../api/message.api';
import { useActiveTarget } from '../../hooks/useActiveTarget';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useThread } from '../../hooks/useThread';
import Composer from '../messages/Composer';
import EmptyState from '../ui/EmptyState';
import QueryState from '../ui/QueryState';
import ChatMessageList from './ChatMessageList';

export default function ChatTab({ project }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const thread = useThread('chat', project.id);
  const [deleteMessage] = useDeleteMessageMutation();
  const { messageActions, overlays } = useMessageActions({
    thread,
    threadType: 'chat',
    isReadOnly: project.archived,
    onDelete: (messageId) => deleteMessage({ messageId, projectId: project.id }).unwrap(),
  });
  useActiveTarget(project.id);

  function scrollToNewest() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function sendMessage({ text, photoUrls: [photoUrl = null] }) {
    thread.sendMessage({ text: text || null, photoUrl });
    scrollToNewest();
  }

  function renderEmptyState() {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon="chatbubbles-outline"
          title={t('messages.chat.emptyTitle')}
          message={!project.archived && t('messages.chat.emptyMessage')}
        />
      </ScrollView>
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <View style={styles.container}>
        {thread.messages.length > 0 ? (
          <ChatMessageList
            thread={thread}
            actions={messageActions}
            listRef={listRef}
            onScrollToNewest={scrollToNewest}
          />
        ) : (
          <QueryState query={thread.query}>{renderEmptyState}</QueryState>
        )}
      </View>
      {!project.archived && (
        <Composer
          key={project.id}
          draftKey={`chat:${project.id}`}
          placeholder={t('messages.chat.title')}
          maxPhotoCount={1}
          onSend={sendMessage}
        />
      )}
      {overlays}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  emptyContent: { flexGrow: 1 },
});
