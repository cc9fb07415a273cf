import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { isTicketOverdue } from '../../utils/tickets/ticketDueDate';
import TicketFieldPill from './TicketFieldPill';
import { useDueDatePicker } from './useDueDatePicker';

export default function DueDatePill({ ticket, isEditable, onChange }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { formatDate, formatDateTime, formatTime } = useDateFormat();
  const { openDueDatePicker, dueDateSheets } = useDueDatePicker(ticket.dueAt, (dueAt) => onChange({ dueAt }));

  if (!ticket.dueAt && !isEditable) return null;

  function getAppearance() {
    const { dueAt } = ticket;
    if (!dueAt) return { label: t('tickets.dueDate.none'), icon: 'calendar-outline', color: 'textMuted' };
    if (!isTicketOverdue(ticket, now)) return { label: formatDateTime(dueAt, now), icon: 'calendar-outline' };

    // Only the day or the time is shown, because both with the overdue label exceed a small phone's width.
    const dateText = isSameDay(dueAt, now) ? formatTime(dueAt) : formatDate(dueAt);
    return { label: `${t('tickets.overdue')} · ${dateText}`, icon: 'alert-circle', color: 'danger' };
  }

  return (
    <>
      <TicketFieldPill
        field="dueAt"
        isEditable={isEditable}
        onEdit={openDueDatePicker}
        {...getAppearance()}
      />
      {dueDateSheets}
    </>
  );
}
