import { canUseInternalNotes } from '@kwitek/common';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteCommentMutation } from '../../api/comment.api';
import { useSignOff } from '../../hooks/approvals/useSignOff';
import { useScrollToEnd } from '../../hooks/messages/useScrollToEnd';
import { useThread } from '../../hooks/messages/useThread';
import { useActiveTarget } from '../../hooks/notifications/useActiveTarget';
import { useMembership } from '../../hooks/useMembership';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import { triggerHaptic } from '../../utils/haptics';
import { getMessageKey } from '../../utils/messages/threadItems';
import { formatTicketName } from '../../utils/ticketName';
import DisputeBanner from '../approvals/DisputeBanner';
import SignOffPrompt from '../approvals/SignOffPrompt';
import Composer from '../messages/Composer';
import ScrollToNewestButton from '../messages/ScrollToNewestButton';
import ThreadLayout from '../messages/ThreadLayout';
import { useMessageActions } from '../messages/useMessageActions';
import ActivityList from './ActivityList';
import CommentEditor from './CommentEditor';
import TicketSummary from './TicketSummary';

/** `isTargetInternal` says that `targetCommentId` is a note, before that comment has loaded. */
export default function TicketThread({
  ticket,
  clients,
  targetCommentId,
  isTargetInternal,
  isReadOnly,
  onRefresh,
}) {
  const { t } = useTranslation();
  const membership = useMembership();
  const { hasClients } = usePanelAudience();
  const thread = useThread('comment', ticket.id, { targetMessageId: targetCommentId });
  const targetName = formatTicketName(ticket);
  const [deleteComment] = useDeleteCommentMutation();
  const [editedComment, setEditedComment] = useState(null);
  const signOff = useSignOff(ticket, thread.messages);
  const composerRef = useRef(null);
  const { listRef, listProps, isFarFromEnd, scrollToEnd } = useScrollToEnd();
  const { messageActions, overlays } = useMessageActions({
    thread,
    isReadOnly,
    onEdit: setEditedComment,
    onDelete: (commentId) => deleteComment({ commentId, ticketId: ticket.id }).unwrap(),
  });
  useActiveTarget(ticket.id);

  const hasModes =
    canUseInternalNotes(membership) && (hasClients || thread.messages.some(({ isInternal }) => isInternal));

  function getModeOptions() {
    const [latestComment] = thread.messages;
    const targetComment = thread.messages.find(({ id }) => id === targetCommentId);
    return {
      clients,
      targetNoteId: (targetComment?.isInternal ?? isTargetInternal) ? targetCommentId : null,
      latestNoteKey: latestComment?.isInternal ? getMessageKey(latestComment) : null,
    };
  }

  function sendComment(content) {
    thread.sendMessage({ ...content, targetName });
    scrollToEnd();
  }

  function acceptWork() {
    triggerHaptic();
    sendComment({ signOff: 'accepted' });
  }

  function startDispute() {
    signOff.startDispute();
    composerRef.current.focusInput();
  }

  function sendDispute(content) {
    sendComment({ ...content, signOff: 'disputed' });
  }

  const hasSignOffPrompt = signOff.isAwaited && !signOff.isDisputing && !editedComment && !isReadOnly;

  const composer = (
    <>
      {editedComment && (
        <CommentEditor
          key={editedComment.id}
          comment={editedComment}
          targetName={targetName}
          onClose={() => setEditedComment(null)}
        />
      )}
      {/* Hidden and not unmounted during an edit, so that it keeps its uploads and its mode. */}
      <View style={editedComment && styles.hidden}>
        {signOff.isDisputing && <DisputeBanner onCancel={signOff.cancelDispute} />}
        <Composer
          ref={composerRef}
          draftKey={`comment:${ticket.id}`}
          projectId={ticket.projectId}
          targetName={targetName}
          placeholder={t(
            signOff.isDisputing ? 'approvals.signOff.disputePlaceholder' : 'messages.comment.placeholder',
          )}
          modeOptions={hasModes ? getModeOptions() : undefined}
          onSend={signOff.isDisputing ? sendDispute : sendComment}
        />
      </View>
    </>
  );

  return (
    <ThreadLayout composer={!isReadOnly && composer}>
      <ActivityList
        ticketId={ticket.id}
        targetName={targetName}
        targetCommentId={targetCommentId}
        thread={thread}
        actions={messageActions}
        summary={<TicketSummary ticket={ticket} isReadOnly={isReadOnly} />}
        footer={hasSignOffPrompt && <SignOffPrompt onAccept={acceptWork} onDispute={startDispute} />}
        isReadOnly={isReadOnly}
        listRef={listRef}
        onRefresh={onRefresh}
        {...listProps}
      />
      {isFarFromEnd && thread.messages.length > 0 && (
        <ScrollToNewestButton query={thread.query} onPress={scrollToEnd} />
      )}
      {overlays}
    </ThreadLayout>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
