import { useTranslation } from 'react-i18next';
import Chip from '../ui/Chip';

export default function UnreadChip({ unreadCount }) {
  const { t } = useTranslation();
  if (unreadCount === 0) return null;

  return <Chip color="accent" label={t('settings.panels.unread', { count: unreadCount })} />;
}
