import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../hooks/tickets/useStaff';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOverlay } from '../../hooks/useOverlay';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import AssigneeSheet from './AssigneeSheet';
import { useDueDatePicker } from './useDueDatePicker';

export default function TicketTriageFields({ control }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { staff } = useStaff();
  const { hasTeam } = usePanelAudience();
  const assigneeSheet = useOverlay();
  const { field: assigneeField, fieldState: assigneeState } = useController({ control, name: 'assigneeId' });
  const { field: dueAtField, fieldState: dueAtState } = useController({ control, name: 'dueAt' });
  const { openDueDatePicker, dueDateSheets } = useDueDatePicker(dueAtField.value, dueAtField.onChange);
  // A draft can name the last colleague after their removal, and the user must be able to clear that.
  const hasAssigneeRow = hasTeam || Boolean(assigneeField.value);

  return (
    <ListGroup error={(assigneeState.error ?? dueAtState.error)?.message}>
      {hasAssigneeRow && (
        <ListRow
          icon="person-outline"
          label={t('tickets.fields.assignee')}
          value={staff.find(({ id }) => id === assigneeField.value)?.name ?? t('common.none')}
          onPress={assigneeSheet.showOverlay}
        />
      )}
      <ListRow
        icon="calendar-outline"
        label={t('tickets.fields.dueAt')}
        value={dueAtField.value ? formatDateTime(dueAtField.value) : t('common.none')}
        onPress={openDueDatePicker}
      />
      <AssigneeSheet
        value={assigneeField.value}
        onChange={({ assigneeId }) => assigneeField.onChange(assigneeId)}
        {...assigneeSheet.props}
      />
      {dueDateSheets}
    </ListGroup>
  );
}
