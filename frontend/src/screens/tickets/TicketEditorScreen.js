import { useTranslation } from 'react-i18next';
import EditTicketForm from '../../components/tickets/EditTicketForm';
import NewTicketForm from '../../components/tickets/NewTicketForm';
import QueryScreen from '../../components/ui/QueryScreen';
import { useTicket } from '../../hooks/useTicket';

export default function TicketEditorScreen({ route }) {
  const { t } = useTranslation();
  const { projectId, ticketId } = route.params;
  const query = useTicket(ticketId);

  if (!ticketId) return <NewTicketForm projectId={projectId} />;

  return (
    <QueryScreen query={query} notFoundTitle={t('tickets.detail.deletedTitle')} hasCloseButton>
      {(ticket) => <EditTicketForm ticket={ticket} />}
    </QueryScreen>
  );
}
