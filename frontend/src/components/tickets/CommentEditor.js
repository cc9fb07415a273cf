import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateCommentMutation } from '../../api/comment.api';
import { useDraft } from '../../hooks/useDraft';
import { getChangedFields } from '../../utils/forms';
import Composer from '../messages/Composer';
import Banner from '../ui/Banner';
import Button from '../ui/Button';

export default function CommentEditor({ comment, onClose }) {
  const { t } = useTranslation();
  const [updateComment] = useUpdateCommentMutation();
  const [initialContent] = useState(() => pick(comment, ['text', 'photoUrls', 'isInternal']));
  const draftKey = `commentEdit:${comment.id}`;
  const { clearDraft } = useDraft(draftKey);

  async function saveComment(content) {
    const changes = getChangedFields(content, initialContent);
    if (Object.keys(changes).length > 0) {
      await updateComment({ commentId: comment.id, ticketId: comment.ticketId, ...changes }).unwrap();
    }
    onClose();
  }

  function cancelEditing() {
    clearDraft();
    onClose();
  }

  return (
    <>
      <Banner icon="create-outline" color="textMuted" text={t('messages.comment.editing')}>
        <Button label={t('common.cancel')} variant="link" isCompact onPress={cancelEditing} />
      </Banner>
      <Composer
        draftKey={draftKey}
        initialContent={initialContent}
        placeholder={t('messages.comment.placeholder')}
        onSend={saveComment}
      />
    </>
  );
}
