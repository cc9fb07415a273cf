import { useTranslation } from 'react-i18next';
import EditorScreen from '../../components/forms/EditorScreen';
import UnsentMessages from '../../components/messages/UnsentMessages';
import EditTicketForm from '../../components/tickets/EditTicketForm';
import NewTicketForm from '../../components/tickets/NewTicketForm';
import QueryScreen from '../../components/ui/QueryScreen';
import { useProject } from '../../hooks/projects/useProject';
import { useTicket } from '../../hooks/tickets/useTicket';

export default function TicketEditorScreen({ route }) {
  const { t } = useTranslation();
  const { projectId, ticketId, sourceMessage, meetingId } = route.params;
  const projectQuery = useProject(projectId);
  const ticketQuery = useTicket(ticketId);

  if (ticketId) {
    return (
      <EditorScreen
        query={ticketQuery}
        title={t('tickets.editor.editTitle')}
        notFoundTitle={t('tickets.detail.deletedTitle')}
      >
        {(ticket) => <EditTicketForm ticket={ticket} />}
      </EditorScreen>
    );
  }

  return (
    <QueryScreen
      query={projectQuery}
      title={t('tickets.editor.newTitle')}
      notFoundTitle={t('projects.notFound')}
      notFoundFooter={<UnsentMessages targetId={sourceMessage?.id ?? projectId} />}
      hasCloseButton
    >
      {() => <NewTicketForm projectId={projectId} sourceMessage={sourceMessage} meetingId={meetingId} />}
    </QueryScreen>
  );
}
