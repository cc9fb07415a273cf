import { isStaff } from '@kwitek/common';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResendInviteMutation } from '../../api/invite.api';
import { useInviteStatus } from '../../hooks/members/useInviteStatus';
import { runAction } from '../../utils/runAction';
import { showFailureToast, showToast } from '../../utils/toast';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Chip from '../ui/Chip';
import IconText from '../ui/IconText';
import SheetRow from '../ui/SheetRow';
import InviteCodeCard from './InviteCodeCard';

export default function InviteSheet({ invite, projectsText, isVisible, onRevoke, onClose }) {
  const { t } = useTranslation();
  const [resendInvite, { isLoading: isResending }] = useResendInviteMutation();
  // Only a response renews the key, so a retry after a lost one sends no second mail.
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  const { isExpired, isUnsent, mailMessage } = useInviteStatus(invite);
  const roleText = t(`members.roles.${invite.role}`);

  async function resendMail() {
    const { mailStatus } = await resendInvite({ inviteId: invite.id, idempotencyKey }).unwrap();
    setIdempotencyKey(randomUUID());
    if (['pending', 'sent'].includes(mailStatus)) showToast(t('members.invite.resent'));
    else showFailureToast(t(`members.invite.mail.${mailStatus}.title`));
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
      {isUnsent && !isExpired && (
        <IconText icon="alert-circle-outline" color="warning">
          {mailMessage}
        </IconText>
      )}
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
          onPress={() => runAction(resendMail)}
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
