import { canAnswerApprovals } from '@kwitek/common';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useScrollToRow } from '../../hooks/messages/useScrollToRow';
import { useTicketActivity } from '../../hooks/tickets/useTicketActivity';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMembership } from '../../hooks/useMembership';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import ApprovalCard from '../approvals/ApprovalCard';
import OlderMessagesButton from '../messages/OlderMessagesButton';
import SectionTitle from '../ui/SectionTitle';
import ChangeRow from './ChangeRow';
import CommentRow from './CommentRow';
import CommentsPlaceholder from './CommentsPlaceholder';
import EndedMeetingRow from './EndedMeetingRow';

// The summary takes about half of the viewport.
const INITIAL_ROW_COUNT = 5;
// The first render includes this many rows from the target on, to fill the viewport below it. With fewer,
// scrolling to the target would reach the end of the content, which turns on scrolling to each new row.
const ROW_COUNT_FROM_TARGET = 20;

/**
 * Scrolls `summary` together with the ticket's comments, approvals and changes, oldest first, and `footer`.
 * The comment with `targetCommentId` is highlighted and scrolled into view. Without one, the list scrolls to an
 * approval that the user can answer.
 */
export default function ActivityList({
  ticketId,
  targetName,
  targetCommentId,
  thread,
  actions,
  summary,
  footer,
  isReadOnly,
  listRef,
  onRefresh,
  ...listProps
}) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const membership = useMembership();
  const { formatTime, formatDateTime } = useDateFormat();
  const { items, pendingApproval, refetchActivity } = useTicketActivity(ticketId, thread, now);
  const refreshControl = useRefreshControl(() => Promise.all([onRefresh(), refetchActivity()]));

  const targetId = targetCommentId ?? (canAnswerApprovals(membership) ? pendingApproval?.id : undefined);
  const isTarget = ({ comment, approval, meeting, change }) =>
    (comment ?? approval ?? meeting ?? change).id === targetId;
  const targetIndex = items.findIndex(isTarget);
  const retryScroll = useScrollToRow(listRef, { rowId: targetId, rowIndex: targetIndex });

  function renderItem({ item: { at, comment, approval, meeting, change }, index }) {
    if (approval) return <ApprovalCard approval={approval} targetName={targetName} isReadOnly={isReadOnly} />;
    if (meeting) return <EndedMeetingRow meeting={meeting} />;
    const time = isSameDay(at, now) ? formatTime(at) : formatDateTime(at, now);
    if (change) return <ChangeRow change={change} time={time} />;
    return (
      <CommentRow comment={comment} time={time} isHighlighted={index === targetIndex} actions={actions} />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      refreshControl={refreshControl}
      initialNumToRender={targetIndex === -1 ? INITIAL_ROW_COUNT : targetIndex + ROW_COUNT_FROM_TARGET}
      onScrollToIndexFailed={retryScroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      ListHeaderComponent={
        <View style={styles.header}>
          {summary}
          <SectionTitle>{t('tickets.detail.activity')}</SectionTitle>
          <OlderMessagesButton query={thread.query} />
        </View>
      }
      ListFooterComponent={
        <>
          <CommentsPlaceholder
            query={thread.query}
            isEmpty={!footer && items.every(({ change }) => change)}
          />
          {footer}
        </>
      }
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.spacing.lg },
  header: { gap: theme.spacing.lg, paddingTop: theme.spacing.sm, paddingBottom: theme.spacing.xs },
  footer: { paddingVertical: theme.spacing.sm },
});
