import { canDeleteMessage, canEditComment } from '@kwitek/common';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../components/ui/ActionSheet';
import ConfirmDialog from '../components/ui/ConfirmDialog';
import { copyText } from '../utils/clipboard';
import { triggerHaptic } from '../utils/haptics';
import { getMessageKey } from '../utils/threadItems';
import { useMembership } from './useMembership';

/**
 * Returns the `messageActions` that the rows of a `thread` call, and the `overlays` that the caller renders.
 * `messageActions` keeps its identity as long as `onEdit` does, so that memoized rows do not re-render.
 */
export function useMessageActions({ thread, threadType, isReadOnly, onEdit, onDelete }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const [menuActions, setMenuActions] = useState(null);
  const [messageToDelete, setMessageToDelete] = useState(null);
  const { retryMessage, discardMessage } = thread;

  const messageActions = useMemo(() => {
    function openMenu(message) {
      const isUnsent = Boolean(message.deliveryStatus);
      const canEdit = onEdit && !isUnsent && !isReadOnly && canEditComment(membership, message);
      const canDelete = isUnsent || (!isReadOnly && canDeleteMessage(membership, message));
      const actions = [
        message.text && {
          label: t('common.copy'),
          icon: 'copy-outline',
          onPress: () => copyText(message.text),
        },
        canEdit && { label: t('common.edit'), icon: 'create-outline', onPress: () => onEdit(message) },
        canDelete && {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => setMessageToDelete(message),
        },
      ];
      if (!actions.some(Boolean)) return;

      triggerHaptic();
      setMenuActions(actions);
    }

    return { openMenu, retryMessage, confirmDeletion: setMessageToDelete };
  }, [isReadOnly, membership, onEdit, retryMessage, t]);

  function deleteMessage() {
    // A pending message may have been delivered, under a new id, while the dialog was open.
    const messageKey = getMessageKey(messageToDelete);
    const message =
      thread.messages.find((candidate) => getMessageKey(candidate) === messageKey) ?? messageToDelete;
    return message.deliveryStatus ? discardMessage(message.id) : onDelete(message.id);
  }

  const overlays = (
    <>
      {menuActions && (
        <ActionSheet
          title={t(`messages.${threadType}.title`)}
          actions={menuActions}
          onClose={() => setMenuActions(null)}
        />
      )}
      {messageToDelete && (
        <ConfirmDialog
          title={t(`messages.${threadType}.deleteTitle`)}
          message={
            messageToDelete.deliveryStatus ? t('messages.discardWarning') : t('messages.deleteWarning')
          }
          confirmLabel={t('common.delete')}
          onConfirm={deleteMessage}
          onClose={() => setMessageToDelete(null)}
        />
      )}
    </>
  );

  return { messageActions, overlays };
}
