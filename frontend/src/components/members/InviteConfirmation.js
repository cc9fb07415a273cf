import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListInvitesQuery } from '../../api/invite.api';
import { useInviteStatus } from '../../hooks/members/useInviteStatus';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import FormScreen from '../ui/FormScreen';
import InviteCodeCard from './InviteCodeCard';

export default function InviteConfirmation({ invite: createdInvite, warning, onDone }) {
  const { t } = useTranslation();
  // The mail leaves after the response, and a socket event then refreshes this list.
  const { data: invites } = useListInvitesQuery();
  const invite = invites?.find(({ id }) => id === createdInvite.id) ?? createdInvite;
  const { isUnsent, mailTitle, mailMessage } = useInviteStatus(invite);

  return (
    <FormScreen footer={<Button label={t('common.done')} onPress={onDone} />} contentStyle={styles.content}>
      {warning}
      <View>
        <EmptyState
          icon={isUnsent ? 'alert-circle-outline' : 'paper-plane-outline'}
          color={isUnsent ? 'warning' : 'success'}
          title={mailTitle}
          message={mailMessage}
        />
        <InviteCodeCard invite={invite} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
