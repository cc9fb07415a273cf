import { isStaff } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useRevokeInviteMutation } from '../../api/invite.api';
import { useInviteStatus } from '../../hooks/members/useInviteStatus';
import { useOverlay } from '../../hooks/useOverlay';
import AppText from '../ui/AppText';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import InviteSheet from './InviteSheet';

/** `caption` defaults to a staff invite's role, or a client invite's projects. */
export default function InviteRow({ invite, projectsText, caption }) {
  const { t } = useTranslation();
  const [revokeInvite] = useRevokeInviteMutation();
  const { isExpired, isUnsent, mailTitle, formattedCode, expiryText } = useInviteStatus(invite);
  const sheet = useOverlay();
  const revokeDialog = useOverlay();

  function getStatus() {
    if (isExpired) return { icon: 'time-outline', color: 'warning', text: t('members.invite.expired') };
    if (isUnsent) return { icon: 'alert-circle-outline', color: 'warning', text: mailTitle };
    return { icon: 'mail-outline', color: 'textMuted', text: `${formattedCode} · ${expiryText}` };
  }

  const { icon, color, text } = getStatus();
  const description = (
    <>
      {caption ?? (isStaff(invite) ? t(`members.roles.${invite.role}`) : projectsText)}
      {'\n'}
      <AppText variant="secondary" color={color}>
        {text}
      </AppText>
    </>
  );

  return (
    <>
      <ListRow
        leading={<IconCircle icon={icon} color={color} size={40} />}
        label={invite.email}
        description={description}
        labelLineCount={1}
        onPress={sheet.showOverlay}
      />
      <InviteSheet
        invite={invite}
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
