import { useTranslation } from 'react-i18next';
import ApprovalForm from '../../components/approvals/ApprovalForm';
import EditorScreen from '../../components/forms/EditorScreen';
import { useTicket } from '../../hooks/tickets/useTicket';

export default function ApprovalEditorScreen({ route }) {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);

  return (
    <EditorScreen query={query} title={t('approvals.title')} notFoundTitle={t('tickets.detail.deletedTitle')}>
      {(ticket) => <ApprovalForm ticket={ticket} />}
    </EditorScreen>
  );
}
