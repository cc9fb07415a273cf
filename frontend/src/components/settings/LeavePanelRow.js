import { isAdmin, isStaff } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useAccount } from '../../hooks/useAccount';
import { useOverlay } from '../../hooks/useOverlay';
import { showToast } from '../../utils/toast';
import InviteExpiryWarning from '../members/InviteExpiryWarning';
import ConfirmDialog from '../ui/ConfirmDialog';
import ListRow from '../ui/ListRow';

export default function LeavePanelRow() {
  const { t } = useTranslation();
  const { panel, membership } = useAccount();
  const { leavePanel } = useSessionActions();
  const dialog = useOverlay();

  async function handleConfirm() {
    await leavePanel();
    showToast(t('settings.panels.leave.succeeded', { panel: panel.name }));
  }

  return (
    <>
      <ListRow
        icon="exit-outline"
        color="danger"
        label={t('settings.panels.leave.label', { panel: panel.name })}
        hasChevron={false}
        onPress={dialog.showOverlay}
      />
      <ConfirmDialog
        icon="exit-outline"
        title={t('settings.panels.leave.title')}
        message={t(`settings.panels.leave.${isStaff(membership) ? 'staffMessage' : 'clientMessage'}`)}
        confirmLabel={t('settings.panels.leave.confirm')}
        onConfirm={handleConfirm}
        {...dialog.props}
      >
        {isAdmin(membership) && <InviteExpiryWarning text={t('settings.panels.leave.inviteWarning')} />}
      </ConfirmDialog>
    </>
  );
}
