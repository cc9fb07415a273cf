import { useTranslation } from 'react-i18next';
import { useRevokeInviteMutation } from '../../api/invite.api';
import { useInviteStatus } from '../../hooks/members/useInviteStatus';
import { useOverlay } from '../../hooks/useOverlay';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import InviteSheet from './InviteSheet';

export default function InviteRow({ invite, projectsText }) {
  const { t } = useTranslation();
  const [revokeInvite] = useRevokeInviteMutation();
  const { isExpired, formattedCode, expiryText } = useInviteStatus(invite);
  const sheet = useOverlay();
  const revokeDialog = useOverlay();

  return (
    <>
      <ListRow
        leading={
          <IconCircle
            icon={isExpired ? 'time-outline' : 'mail-outline'}
            color={isExpired ? 'warning' : 'textMuted'}
            size={40}
          />
        }
        label={invite.email}
        description={isExpired ? t('members.invite.expired') : `${formattedCode} · ${expiryText}`}
        descriptionColor={isExpired ? 'warning' : 'textMuted'}
        labelLineCount={1}
        onPress={sheet.showOverlay}
      />
      <InviteSheet
        invite={invite}
        isExpired={isExpired}
        projectsText={projectsText}
        onRevoke={revokeDialog.showOverlay}
        {...sheet.props}
      />
      <ConfirmDialog
        icon="close-circle-outline"
        title={t('members.invite.revokeTitle')}
        message={t('members.invite.revokeMessage', { email: invite.email })}
        confirmLabel={t('members.invite.revoke')}
        onConfirm={() => revokeInvite(invite.id).unwrap()}
        {...revokeDialog.props}
      />
    </>
  );
}
