import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import FormScreen from '../ui/FormScreen';
import InviteCodeCard from './InviteCodeCard';

export default function InviteConfirmation({ invite, onDone }) {
  const { t } = useTranslation();

  return (
    <FormScreen footer={<Button label={t('common.done')} onPress={onDone} />} contentStyle={styles.content}>
      <View>
        <EmptyState
          icon="paper-plane-outline"
          color="success"
          title={t('members.invite.sentTitle')}
          message={t('members.invite.sentMessage', { email: invite.email })}
        />
        <InviteCodeCard invite={invite} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
