import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUnsentItems } from '../../store/messages/unsent.selectors';
import { copyText } from '../../utils/clipboard';
import ConfirmDialog from '../ui/ConfirmDialog';

/** Offers the unsaved edit of a deleted comment for copying. Without one, it calls `onClose` at once. */
export default function DeletedCommentDialog({ commentId, onCopied, onClose }) {
  const { t } = useTranslation();
  const text = useSelector(selectUnsentItems).find(({ targetId }) => targetId === commentId)?.text;

  useEffect(() => {
    if (!text) onClose();
  }, [onClose, text]);

  return (
    <ConfirmDialog
      isVisible={Boolean(text)}
      icon="copy-outline"
      isDestructive={false}
      title={t('forms.deletedComment')}
      message={text}
      confirmLabel={t('common.copy')}
      cancelLabel={t('common.discard.keepDraft')}
      onConfirm={() => copyText(text).then(onCopied)}
      onClose={onClose}
    />
  );
}
