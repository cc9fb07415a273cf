import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateCommentMutation } from '../../api/comment.api';
import { useIsCommentDeleted } from '../../hooks/tickets/useIsCommentDeleted';
import { useDraft } from '../../hooks/useDraft';
import { useRecordSaver } from '../forms/useRecordSaver';
import Composer from '../messages/Composer';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import DeletedCommentDialog from './DeletedCommentDialog';

export default function CommentEditor({ comment, targetName, onClose }) {
  const { t } = useTranslation();
  const [updateComment] = useUpdateCommentMutation();
  const [initialContent] = useState(() => ({
    files: [],
    ...pick(comment, ['text', 'photoUrls', 'files', 'isInternal']),
  }));
  const draftKey = `commentEdit:${comment.id}`;
  const { clearDraft } = useDraft(draftKey);
  const isDeleted = useIsCommentDeleted(comment);
  const { saveFields, conflictSheet } = useRecordSaver({
    updateRecord: (body) =>
      updateComment({ commentId: comment.id, ticketId: comment.ticketId, ...body }).unwrap(),
  });

  async function saveComment(content) {
    await saveFields(pick(content, Object.keys(initialContent)), initialContent);
    onClose();
  }

  function cancelEditing() {
    clearDraft();
    onClose();
  }

  if (isDeleted)
    return <DeletedCommentDialog commentId={comment.id} onCopied={clearDraft} onClose={onClose} />;

  return (
    <>
      <Banner icon="create-outline" color="textMuted" text={t('messages.comment.editing')}>
        <Button label={t('common.cancel')} variant="link" isCompact onPress={cancelEditing} />
      </Banner>
      <Composer
        draftKey={draftKey}
        targetName={targetName}
        initialContent={initialContent}
        placeholder={t('messages.comment.placeholder')}
        onSend={saveComment}
      />
      {conflictSheet}
    </>
  );
}
