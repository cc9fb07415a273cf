import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDeleteMessageMutation } from '../../api/message.api';
import { useThread } from '../../hooks/messages/useThread';
import { useActiveTarget } from '../../hooks/notifications/useActiveTarget';
import Composer from '../messages/Composer';
import ThreadLayout from '../messages/ThreadLayout';
import { useMessageActions } from '../messages/useMessageActions';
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
      <EmptyState
        icon="chatbubbles-outline"
        title={t('messages.chat.emptyTitle')}
        message={!project.archived && t('messages.chat.emptyMessage')}
      />
    );
  }

  const composer = (
    <Composer
      draftKey={`chat:${project.id}`}
      placeholder={t('messages.chat.title')}
      maxPhotoCount={1}
      onSend={sendMessage}
    />
  );

  return (
    <ThreadLayout composer={!project.archived && composer}>
      {thread.messages.length > 0 ? (
        <ChatMessageList
          thread={thread}
          actions={messageActions}
          listRef={listRef}
          onScrollToNewest={scrollToNewest}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <QueryState query={thread.query}>{renderEmptyState}</QueryState>
        </ScrollView>
      )}
      {overlays}
    </ThreadLayout>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
