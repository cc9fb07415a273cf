import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useOverlay } from '../../hooks/useOverlay';
import { selectUnsentCount } from '../../store/messages/unsent.selectors';
import ConfirmDialog from '../ui/ConfirmDialog';
import ListRow from '../ui/ListRow';

export default function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const unsentCount = useSelector(selectUnsentCount);
  const dialog = useOverlay();

  return (
    <>
      <ListRow
        icon="log-out-outline"
        color="danger"
        label={t('settings.signOut.label')}
        hasChevron={false}
        onPress={unsentCount > 0 ? dialog.showOverlay : signOut}
      />
      <ConfirmDialog
        icon="log-out-outline"
        title={t('settings.signOut.title')}
        message={unsentCount > 0 && t('settings.signOut.message', { unsentCount })}
        confirmLabel={t('settings.signOut.label')}
        onConfirm={signOut}
        {...dialog.props}
      />
    </>
  );
}
