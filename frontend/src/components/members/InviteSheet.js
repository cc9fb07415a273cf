import { isStaff } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResendInviteMutation } from '../../api/invite.api';
import { runAction } from '../../utils/runAction';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Chip from '../ui/Chip';
import SheetRow from '../ui/SheetRow';
import InviteCodeCard from './InviteCodeCard';

export default function InviteSheet({ invite, isExpired, projectsText, isVisible, onRevoke, onClose }) {
  const { t } = useTranslation();
  const [resendInvite, { isLoading: isResending }] = useResendInviteMutation();
  const roleText = t(`members.roles.${invite.role}`);

  function handleResend() {
    runAction(() => resendInvite(invite.id).unwrap(), { successText: t('members.invite.sentTitle') });
  }

  function handleRevoke() {
    onClose();
    onRevoke();
  }

  return (
    <BottomSheet title={invite.email} isVisible={isVisible} onClose={onClose}>
      <AppText variant="secondary" color="textMuted">
        {isStaff(invite) ? roleText : `${roleText} · ${projectsText}`}
      </AppText>
      {isExpired ? (
        <Chip icon="time-outline" color="warning" label={t('members.invite.expired')} style={styles.chip} />
      ) : (
        <InviteCodeCard invite={invite} />
      )}
      <View>
        <SheetRow
          icon="paper-plane-outline"
          label={isExpired ? t('members.invite.renew') : t('members.invite.resend')}
          isDisabled={isResending}
          onPress={handleResend}
        />
        <SheetRow
          icon="close-circle-outline"
          color="danger"
          label={t('members.invite.revoke')}
          onPress={handleRevoke}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
});
