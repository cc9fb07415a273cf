import { normalizeEmail } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { selectExpiredEmail } from '../../store/auth/session.slice';
import { selectUnsentCount } from '../../store/messages/unsent.selectors';
import { showToast } from '../../utils/toast';
import ActionSheet from '../ui/ActionSheet';
import AppText from '../ui/AppText';
import ConfirmDialog from '../ui/ConfirmDialog';

/** `email` is the address whose password the server has just accepted. */
export default function NoPanelSheet({ email, message, onSignUp, onDelete, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletionDialog = useOverlay();
  const hasUnsentItems = useSelector(
    (state) => normalizeEmail(email) === selectExpiredEmail(state) && selectUnsentCount(state) > 0,
  );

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
          hasUnsentItems && {
            icon: 'file-tray-outline',
            label: t('network.unsent.title'),
            onPress: () => navigation.navigate('Unsent'),
          },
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
