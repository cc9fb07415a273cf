import { isAdmin, isStaff } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import Avatar from '../ui/Avatar';
import Chip from '../ui/Chip';
import ListRow from '../ui/ListRow';

export default function MemberRow({ member, projectsText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { user } = member;
  const isOwner = user.id === account.panel.ownerId;
  const isCurrentUser = user.id === account.user.id;
  const isEditable = !isOwner && !isCurrentUser;

  function renderChip() {
    if (isOwner) return <Chip color="accent" label={t('members.owner')} />;
    if (isCurrentUser) return <Chip label={t('members.you')} />;
    return isAdmin(member) && <Chip color="info" label={t('members.roles.admin')} />;
  }

  return (
    <ListRow
      leading={<Avatar person={user} size={40} />}
      label={user.name}
      value={
        user.isEmailVerified === false && (
          <Chip isPlain icon="mail-unread-outline" color="warning" label={t('settings.email.unconfirmed')} />
        )
      }
      description={isStaff(member) ? user.email : projectsText}
      trailing={renderChip()}
      labelLineCount={2}
      descriptionLineCount={1}
      onPress={isEditable ? () => navigation.navigate('MemberEditor', { userId: user.id }) : undefined}
    />
  );
}
