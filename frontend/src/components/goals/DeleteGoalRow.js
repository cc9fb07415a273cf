import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import ConfirmDialog from '../ui/ConfirmDialog';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function DeleteGoalRow({ goal, onDelete }) {
  const { t } = useTranslation();
  const dialog = useOverlay();

  return (
    <ListGroup>
      <ListRow
        icon="trash-outline"
        color="danger"
        label={t('goals.delete')}
        hasChevron={false}
        onPress={dialog.showOverlay}
      />
      <ConfirmDialog
        title={t('goals.deleteTitle')}
        message={t('goals.deleteMessage', { title: goal.title })}
        confirmLabel={t('goals.delete')}
        onConfirm={onDelete}
        {...dialog.props}
      />
    </ListGroup>
  );
}
