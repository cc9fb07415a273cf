import { useTranslation } from 'react-i18next';
import { useTicket } from '../../hooks/tickets/useTicket';
import { formatTicketName } from '../../utils/ticketName';
import { getErrorText } from '../../utils/toast';
import RemovableRow from './RemovableRow';

function getUnavailabilityKey({ ticket, error, projectId }) {
  if (error?.status === 404) return 'meetings.agenda.ticketDeleted';
  return ticket && ticket.projectId !== projectId ? 'meetings.agenda.ticketMoved' : null;
}

export default function AgendaTicketRow({ ticketId, projectId, onRemove }) {
  const { t } = useTranslation();
  const { data: ticket, error } = useTicket(ticketId);
  const placeholder = error ? getErrorText(error) : t('common.loading');
  const label = ticket ? formatTicketName(ticket) : placeholder;
  const unavailabilityKey = getUnavailabilityKey({ ticket, error, projectId });

  return (
    <RemovableRow
      label={label}
      labelLineCount={2}
      description={unavailabilityKey && t(unavailabilityKey)}
      descriptionColor="danger"
      onRemove={onRemove}
    />
  );
}
