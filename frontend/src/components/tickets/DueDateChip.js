import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { isTicketOverdue } from '../../utils/tickets/ticketDueDate';
import Chip from '../ui/Chip';

export default function DueDateChip({ ticket }) {
  const now = useCurrentTime();
  const { formatDate, getRelativeDayName } = useDateFormat();
  const label = getRelativeDayName(ticket.dueAt, now) ?? formatDate(ticket.dueAt);

  if (isTicketOverdue(ticket, now)) return <Chip label={label} icon="alert-circle" color="danger" isPlain />;
  return <Chip label={label} icon="calendar-outline" isPlain />;
}
