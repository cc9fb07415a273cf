import { useTranslation } from 'react-i18next';
import UnsentMessages from '../../components/messages/UnsentMessages';
import ArchivedBanner from '../../components/projects/ArchivedBanner';
import TicketMenu from '../../components/tickets/TicketMenu';
import TicketThread from '../../components/tickets/TicketThread';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useProject } from '../../hooks/projects/useProject';
import { useTicket } from '../../hooks/tickets/useTicket';

export default function TicketDetailScreen({ route }) {
  const { t } = useTranslation();
  const { ticketId, commentId, isInternal } = route.params;
  const query = useTicket(ticketId);
  const isDeleted = query.error?.status === 404;
  const ticket = isDeleted ? undefined : query.data;
  const { data: project } = useProject(ticket?.projectId);
  const isReadOnly = Boolean(project?.archived);

  const header = (
    <ScreenHeader
      title={ticket ? `#${ticket.number} · ${ticket.projectName}` : t('tickets.detail.title')}
      action={ticket && <TicketMenu ticket={ticket} isReadOnly={isReadOnly} />}
    />
  );

  return (
    <Screen header={header} isKeyboardAvoiding>
      {isReadOnly && <ArchivedBanner projectId={project.id} />}
      <QueryState query={query} notFoundTitle={t('tickets.detail.deletedTitle')}>
        {() => (
          <TicketThread
            key={ticket.id}
            ticket={ticket}
            clients={project?.clients}
            targetCommentId={commentId}
            isTargetInternal={isInternal}
            isReadOnly={isReadOnly}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
      {isDeleted && <UnsentMessages targetId={ticketId} />}
    </Screen>
  );
}
