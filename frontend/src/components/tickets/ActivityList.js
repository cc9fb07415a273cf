import { canAnswerApprovals } from '@kwitek/common';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useListApprovalsQuery } from '../../api/approval.api';
import { useListTicketMeetingsQuery } from '../../api/meeting.api';
import { useListFieldChangesQuery, useListStatusChangesQuery } from '../../api/ticket.api';
import { theme } from '../../constants/theme';
import { useScrollToRow } from '../../hooks/messages/useScrollToRow';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMembership } from '../../hooks/useMembership';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { hasMeetingEnded } from '../../utils/meetings/meetings';
import { buildActivityItems } from '../../utils/messages/threadItems';
import ApprovalCard from '../approvals/ApprovalCard';
import OlderMessagesButton from '../messages/OlderMessagesButton';
import SectionTitle from '../ui/SectionTitle';
import ChangeRow from './ChangeRow';
import CommentRow from './CommentRow';
import CommentsPlaceholder from './CommentsPlaceholder';
import EndedMeetingRow from './EndedMeetingRow';

// The summary takes about half of the viewport.
const INITIAL_ROW_COUNT = 5;

/**
 * Scrolls `summary` together with the ticket's comments, approvals and changes, oldest first, and `footer`.
 * The comment with `targetCommentId` is highlighted and scrolled into view. Without one, the list scrolls to an
 * approval that the user can answer.
 */
export default function ActivityList({
  ticketId,
  targetCommentId,
  thread: { messages, query },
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
  const { currentData: statusChanges, refetch: refetchStatusChanges } = useListStatusChangesQuery(ticketId);
  const { currentData: fieldChanges, refetch: refetchFieldChanges } = useListFieldChangesQuery(ticketId);
  const { currentData: approvals, refetch: refetchApprovals } = useListApprovalsQuery(ticketId);
  const { currentData: meetings, refetch: refetchMeetings } = useListTicketMeetingsQuery(ticketId);
  const refreshControl = useRefreshControl(() =>
    Promise.all([
      onRefresh(),
      query.refetch(),
      refetchStatusChanges(),
      refetchFieldChanges(),
      refetchApprovals(),
      refetchMeetings(),
    ]),
  );

  const items = useMemo(
    () =>
      buildActivityItems({
        comments: messages,
        changes: [...(fieldChanges ?? []), ...(statusChanges ?? [])],
        approvals,
        meetings: meetings?.filter((meeting) => hasMeetingEnded(meeting, now)),
        hasOlderComments: query.hasNextPage,
      }),
    [messages, query.hasNextPage, fieldChanges, statusChanges, approvals, meetings, now],
  );

  const pendingApproval = approvals?.find(({ status }) => status === 'pending');
  const targetId = targetCommentId ?? (canAnswerApprovals(membership) ? pendingApproval?.id : undefined);
  const isTarget = ({ comment, approval, meeting, change }) =>
    (comment ?? approval ?? meeting ?? change).id === targetId;
  const targetIndex = items.findIndex(isTarget);
  const retryScroll = useScrollToRow(listRef, { rowId: targetId, rowIndex: targetIndex });

  function renderItem({ item: { at, comment, approval, meeting, change }, index }) {
    if (approval) return <ApprovalCard approval={approval} isReadOnly={isReadOnly} />;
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
      initialNumToRender={Math.max(targetIndex, 0) + INITIAL_ROW_COUNT}
      onScrollToIndexFailed={retryScroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      ListHeaderComponent={
        <View style={styles.header}>
          {summary}
          <SectionTitle>{t('tickets.detail.activity')}</SectionTitle>
          <OlderMessagesButton query={query} />
        </View>
      }
      ListFooterComponent={
        <>
          <CommentsPlaceholder query={query} isEmpty={!footer && items.every(({ change }) => change)} />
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
