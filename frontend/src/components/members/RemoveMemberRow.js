import { isAdmin, isStaff } from '@kwitek/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMembersQuery } from '../../api/member.api';
import { useOverlay } from '../../hooks/useOverlay';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import OptionSheet from '../ui/OptionSheet';
import InviteExpiryWarning from './InviteExpiryWarning';

/** Asks for a staff member's successor, and then for a confirmation. Calls `onRemove(successorId?)`. */
export default function RemoveMemberRow({ member, onRemove }) {
  const { t } = useTranslation();
  const { data: members = [] } = useListMembersQuery();
  const [successorId, setSuccessorId] = useState(null);
  const successorSheet = useOverlay();
  const dialog = useOverlay();
  const candidates = members
    .filter(isStaff)
    .map(({ user }) => user)
    .filter(({ id }) => id !== member.user.id);
  const successor = candidates.find(({ id }) => id === successorId);

  const options = [
    ...candidates.map((user) => ({
      value: user.id,
      label: user.name,
      leading: <Avatar person={user} size={32} />,
    })),
    {
      value: null,
      label: t('members.removal.noSuccessor'),
      leading: <IconCircle icon="person-outline" color="textMuted" size={32} />,
    },
  ];

  // The chosen successor can leave the staff while the dialog is open.
  if (dialog.props.isVisible && successorId && !successor) {
    dialog.props.onClose();
    successorSheet.showOverlay();
  }

  function selectSuccessor(userId) {
    setSuccessorId(userId);
    dialog.showOverlay();
  }

  return (
    <>
      <ListRow
        icon="person-remove-outline"
        color="danger"
        label={t('members.removal.label')}
        hasChevron={false}
        onPress={isStaff(member) ? successorSheet.showOverlay : () => selectSuccessor(null)}
      />
      <OptionSheet
        title={t('members.removal.successorTitle')}
        header={<AppText color="textMuted">{t('members.removal.successorHint')}</AppText>}
        options={options}
        onChange={selectSuccessor}
        {...successorSheet.props}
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
        {...dialog.props}
      >
        {isAdmin(member) && <InviteExpiryWarning />}
      </ConfirmDialog>
    </>
  );
}
