import { isAdmin, isStaff } from '@kwitek/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMembersQuery } from '../../api/member.api';
import { useOverlay } from '../../hooks/useOverlay';
import AppText from '../ui/AppText';
import ConfirmDialog from '../ui/ConfirmDialog';
import ListRow from '../ui/ListRow';
import InviteExpiryWarning from './InviteExpiryWarning';
import PersonSheet from './PersonSheet';

/** Asks for a staff member's successor, and then for a confirmation. Calls `onRemove(successorId?)`. */
export default function RemoveMemberRow({ member, onRemove }) {
  const { t } = useTranslation();
  const { data: members = [] } = useListMembersQuery();
  // `successorId` is undefined before the choice, and null for no successor.
  const [successorId, setSuccessorId] = useState();
  const { showOverlay, props: overlayProps } = useOverlay();
  const candidates = members
    .filter(isStaff)
    .map(({ user }) => user)
    .filter(({ id }) => id !== member.user.id);
  const successor = candidates.find(({ id }) => id === successorId);
  // The chosen successor can leave the staff while the dialog is open, which shows the sheet again.
  const hasValidChoice = successorId === null || successor !== undefined;

  function openRemoval(userId) {
    setSuccessorId(userId);
    showOverlay();
  }

  return (
    <>
      <ListRow
        icon="person-remove-outline"
        color="danger"
        label={t('members.removal.label')}
        hasChevron={false}
        onPress={() => openRemoval(isStaff(member) ? undefined : null)}
      />
      <PersonSheet
        title={t('members.removal.successorTitle')}
        header={<AppText color="textMuted">{t('members.removal.successorHint')}</AppText>}
        extraOptions={[{ value: null, label: t('members.removal.noSuccessor'), icon: 'person-outline' }]}
        people={candidates}
        onChange={openRemoval}
        isVisible={overlayProps.isVisible && !hasValidChoice}
        onClose={overlayProps.onClose}
      />
      <ConfirmDialog
        icon="person-remove-outline"
        title={t('members.removal.title')}
        message={t(successor ? 'members.removal.handoverMessage' : 'members.removal.message', {
          name: member.user.name,
          successor: successor?.name,
        })}
        confirmLabel={t('members.removal.confirm')}
        onConfirm={() => onRemove(successor?.id)}
        isVisible={overlayProps.isVisible && hasValidChoice}
        onClose={overlayProps.onClose}
      >
        {isAdmin(member) && <InviteExpiryWarning />}
      </ConfirmDialog>
    </>
  );
}
