import { canCreateTicketFromMessage, canDeleteMessage, canEditComment } from '@kwitek/common';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { useSupport } from '../../hooks/useSupport';
import { triggerHaptic } from '../../utils/haptics';
import { getMessageKey } from '../../utils/messages/threadItems';
import ConfirmDialog from '../ui/ConfirmDialog';
import MessageMenu from './MessageMenu';

/**
 * Returns the `messageActions` that the rows of a `thread` call, and the `overlays` that the caller renders.
 * `messageActions` keeps its identity as long as `onCreateTicket` and `onEdit` do, so that memoized rows do not
 * re-render.
 */
export function useMessageActions({ thread, isReadOnly, onCreateTicket, onEdit, onDelete }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const { reportMessage } = useSupport();
  const [menu, setMenu] = useState(null);
  const [messageToDelete, setMessageToDelete] = useState(null);
  const { threadType, messages, retryMessage, discardMessage } = thread;

  const messageActions = useMemo(() => {
    function openMenu(message) {
      const isUnsent = Boolean(message.deliveryStatus);
      const canBecomeTicket = Boolean(onCreateTicket) && !isUnsent && !isReadOnly && !message.ticketId;
      const permissions = {
        canCreateTicket: canBecomeTicket && canCreateTicketFromMessage(membership, message),
        canCopy: Boolean(message.text),
        canEdit: Boolean(onEdit) && !isUnsent && !isReadOnly && canEditComment(membership, message),
        canReport: !isUnsent && message.authorId !== membership.userId,
        canDelete: isUnsent || (!isReadOnly && canDeleteMessage(membership, message)),
      };
      if (!Object.values(permissions).includes(true)) return;

      triggerHaptic();
      setMenu({ message, permissions });
    }

    return { openMenu, retryMessage, confirmDeletion: setMessageToDelete };
  }, [isReadOnly, membership, onCreateTicket, onEdit, retryMessage]);

  function deleteMessage() {
    // A pending message may have been delivered, under a new id, while the dialog was open.
    const messageKey = getMessageKey(messageToDelete);
    const message = messages.find((candidate) => getMessageKey(candidate) === messageKey) ?? messageToDelete;
    return message.deliveryStatus ? discardMessage(message.id) : onDelete(message.id);
  }

  const overlays = (
    <>
      {menu && (
        <MessageMenu
          title={t(`messages.${threadType}.title`)}
          message={menu.message}
          permissions={menu.permissions}
          onCreateTicket={onCreateTicket}
          onEdit={onEdit}
          onReport={(message) => reportMessage(message, threadType)}
          onDelete={setMessageToDelete}
          onClose={() => setMenu(null)}
        />
      )}
      {messageToDelete && (
        <ConfirmDialog
          title={t(`messages.${threadType}.deleteTitle`)}
          message={t(`messages.deleteWarning.${messageToDelete.deliveryStatus ?? 'stored'}`)}
          confirmLabel={t('common.delete')}
          onConfirm={deleteMessage}
          onClose={() => setMessageToDelete(null)}
        />
      )}
    </>
  );

  return { messageActions, overlays };
}
