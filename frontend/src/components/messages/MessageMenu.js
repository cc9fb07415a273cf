import { useTranslation } from 'react-i18next';
import { copyText } from '../../utils/clipboard';
import ActionSheet from '../ui/ActionSheet';

export default function MessageMenu({
  message,
  permissions,
  onCreateTicket,
  onEdit,
  onReport,
  onDelete,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { canCreateTicket, canCopy, canEdit, canReport, canDelete } = permissions;

  const actions = [
    canCreateTicket && {
      label: t('messages.ticket.create'),
      icon: 'ticket-outline',
      onPress: () => onCreateTicket(message),
    },
    canCopy && { label: t('common.copy'), icon: 'copy-outline', onPress: () => copyText(message.text) },
    canEdit && { label: t('common.edit'), icon: 'create-outline', onPress: () => onEdit(message) },
    canReport && {
      label: t('settings.support.report'),
      icon: 'flag-outline',
      onPress: () => onReport(message),
    },
    canDelete && {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onDelete(message),
    },
  ];

  return <ActionSheet actions={actions} {...sheetProps} />;
}
