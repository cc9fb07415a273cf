import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { SCROLL_BUTTON_THRESHOLD } from '../../hooks/messages/useScrollToEnd';
import { useMembership } from '../../hooks/useMembership';
import { buildChatItems } from '../../utils/messages/threadItems';
import OlderMessagesButton from '../messages/OlderMessagesButton';
import ScrollToNewestButton from '../messages/ScrollToNewestButton';
import ChatMessageRow from './ChatMessageRow';

// An arriving message moves the list only if the reader is at its newest end.
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: SCROLL_BUTTON_THRESHOLD };

/** The list is inverted, so older pages are appended to it and leave the scroll offset unchanged. */
export default function ChatMessageList({ thread: { messages, query }, actions, listRef, onScrollToNewest }) {
  const { userId } = useMembership();
  const items = useMemo(() => buildChatItems(messages), [messages]);
  const [isFarFromNewest, setIsFarFromNewest] = useState(false);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  function renderItem({ item: { message, isFirstOfDay, isFirstOfGroup, isLastOfGroup } }) {
    return (
      <ChatMessageRow
        message={message}
        isOwn={message.authorId === userId}
        isFirstOfDay={isFirstOfDay}
        isFirstOfGroup={isFirstOfGroup}
        isLastOfGroup={isLastOfGroup}
        actions={actions}
      />
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={items}
        renderItem={renderItem}
        initialNumToRender={15}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onEndReached={handleEndReached}
        onScroll={({ nativeEvent }) =>
          setIsFarFromNewest(nativeEvent.contentOffset.y > SCROLL_BUTTON_THRESHOLD)
        }
        ListFooterComponent={<OlderMessagesButton query={query} />}
        contentContainerStyle={styles.content}
      />
      {isFarFromNewest && <ScrollToNewestButton query={query} onPress={onScrollToNewest} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
});
