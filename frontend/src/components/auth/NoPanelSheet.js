import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import { showToast } from '../../utils/toast';
import ActionSheet from '../ui/ActionSheet';
import AppText from '../ui/AppText';
import ConfirmDialog from '../ui/ConfirmDialog';

export default function NoPanelSheet({ message, onSignUp, onDelete, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletionDialog = useOverlay();

  async function deleteAccount() {
    await onDelete();
    showToast(t('auth.noPanel.deleted'));
  }

  return (
    <>
      <ActionSheet
        title={t('auth.noPanel.title')}
        header={<AppText color="textMuted">{message}</AppText>}
        actions={[
          {
            icon: 'key-outline',
            label: t('auth.noPanel.enterCode'),
            onPress: () => navigation.navigate('AcceptInvite', { hasAccount: true }),
          },
          { icon: 'add-circle-outline', label: t('auth.noPanel.createPanel'), onPress: onSignUp },
          {
            icon: 'trash-outline',
            label: t('settings.deletion.title'),
            isDestructive: true,
            onPress: deletionDialog.showOverlay,
          },
        ]}
        {...sheetProps}
      />
      <ConfirmDialog
        title={t('settings.deletion.heading')}
        message={`${t('settings.deletion.profile')} ${t('settings.deletion.content')}`}
        confirmLabel={t('settings.deletion.submit')}
        onConfirm={deleteAccount}
        {...deletionDialog.props}
      />
    </>
  );
}
