import { useTranslation } from 'react-i18next';
import ArchivedBanner from '../../components/projects/ArchivedBanner';
import TicketMenu from '../../components/tickets/TicketMenu';
import TicketThread from '../../components/tickets/TicketThread';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useProject } from '../../hooks/useProject';
import { useTicket } from '../../hooks/useTicket';

export default function TicketDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);
  const ticket = query.error?.status === 404 ? undefined : query.data;
  const { data: project } = useProject(ticket?.projectId);
  const isReadOnly = Boolean(project?.archived);

  const header = (
    <ScreenHeader
      title={ticket ? `#${ticket.number} · ${ticket.projectName}` : t('tickets.detail.title')}
      action={ticket && !isReadOnly && <TicketMenu ticket={ticket} />}
    />
  );

  return (
    <Screen header={header}>
      {isReadOnly && <ArchivedBanner projectId={project.id} />}
      <QueryState query={query} notFoundTitle={t('tickets.detail.deletedTitle')}>
        {() => (
          <TicketThread key={ticket.id} ticket={ticket} isReadOnly={isReadOnly} onRefresh={query.refetch} />
        )}
      </QueryState>
    </Screen>
  );
}
