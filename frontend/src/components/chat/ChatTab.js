import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDeleteMessageMutation } from '../../api/message.api';
import { useThread } from '../../hooks/messages/useThread';
import { useActiveTarget } from '../../hooks/notifications/useActiveTarget';
import Composer from '../messages/Composer';
import ThreadLayout from '../messages/ThreadLayout';
import { useMessageActions } from '../messages/useMessageActions';
import EmptyState from '../ui/EmptyState';
import QueryState from '../ui/QueryState';
import ChatMessageList from './ChatMessageList';

/** Stays mounted but hidden unless it `isSelected`, so that the composer's upload continues. */
export default function ChatTab({ project, isSelected = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef(null);
  const thread = useThread('chat', project.id);
  const [deleteMessage] = useDeleteMessageMutation();
  const openTicketEditor = useCallback(
    (sourceMessage) => navigation.navigate('TicketEditor', { projectId: project.id, sourceMessage }),
    [navigation, project.id],
  );
  const { messageActions, overlays } = useMessageActions({
    thread,
    isReadOnly: project.archived,
    onCreateTicket: openTicketEditor,
    onDelete: (messageId) => deleteMessage({ messageId, projectId: project.id }).unwrap(),
  });
  useActiveTarget(project.id, isSelected);

  function scrollToNewest() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function sendMessage({ text, photoUrls: [photoUrl = null], ...content }) {
    thread.sendMessage({ ...content, text: text || null, photoUrl, targetName: project.name });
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

  function renderMessages() {
    if (thread.messages.length === 0) {
      return (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <QueryState query={thread.query}>{renderEmptyState}</QueryState>
        </ScrollView>
      );
    }
    return (
      <ChatMessageList
        thread={thread}
        actions={messageActions}
        listRef={listRef}
        onScrollToNewest={scrollToNewest}
      />
    );
  }

  const composer = (
    <Composer
      draftKey={`chat:${project.id}`}
      projectId={project.id}
      targetName={project.name}
      placeholder={t('messages.chat.title')}
      maxPhotoCount={1}
      onSend={sendMessage}
    />
  );

  return (
    <View style={isSelected ? styles.tab : styles.hidden}>
      <ThreadLayout composer={!project.archived && composer}>
        {isSelected && renderMessages()}
        {overlays}
      </ThreadLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  hidden: { display: 'none' },
  emptyContent: { flexGrow: 1 },
});
