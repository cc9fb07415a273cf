import { useTranslation } from 'react-i18next';
import EditTicketForm from '../../components/tickets/EditTicketForm';
import NewTicketForm from '../../components/tickets/NewTicketForm';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useTicket } from '../../hooks/useTicket';

export default function TicketEditorScreen({ route }) {
  const { t } = useTranslation();
  const { projectId, ticketId } = route.params;
  const query = useTicket(ticketId);
  const header = <ScreenHeader title={t('tickets.editor.editTitle')} hasCloseButton />;

  if (!ticketId) return <NewTicketForm projectId={projectId} />;
  if (query.data) return <EditTicketForm ticket={query.data} header={header} />;

  return (
    <Screen header={header}>
      <QueryState query={query} notFoundTitle={t('tickets.detail.deletedTitle')} />
    </Screen>
  );
}
