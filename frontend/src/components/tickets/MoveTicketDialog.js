import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useListProjectsQuery } from '../../api/project.api';
import { useGetMovePreviewQuery, useMoveTicketMutation } from '../../api/ticketMove.api';
import { showToast } from '../../utils/toast';
import ConfirmDialog from '../ui/ConfirmDialog';
import QueryState from '../ui/QueryState';
import SheetRow from '../ui/SheetRow';
import MovePreview from './MovePreview';

export default function MoveTicketDialog({ ticket, project, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const move = { ticketId: ticket.id, projectId: project.id };
  const query = useGetMovePreviewQuery(move);
  const [moveTicket] = useMoveTicketMutation();
  const { data: activeProjects } = useListProjectsQuery();
  const isTargetUnavailable = activeProjects?.every(({ id }) => id !== project.id);
  const isMoved = ticket.projectId === project.id;
  const isBlocked = query.currentData?.blockingClients.length > 0;
  const textValues = { number: ticket.number, name: project.name };

  // Another admin, or a request whose response was lost, can have made the same move.
  useEffect(() => {
    if (isMoved) onClose();
  }, [isMoved, onClose]);

  function getMessage() {
    if (isTargetUnavailable) return t('ticketMove.unavailableMessage');
    return t(isBlocked ? 'ticketMove.blockedMessage' : 'ticketMove.message');
  }

  async function handleConfirm() {
    await moveTicket({ ...move, expectedValues: { projectId: ticket.projectId } }).unwrap();
    showToast(t('ticketMove.moved', textValues));
  }

  function openProjectEditor() {
    navigation.navigate('ProjectEditor', { projectId: project.id });
  }

  return (
    <ConfirmDialog
      icon="swap-horizontal"
      title={t('ticketMove.title', textValues)}
      message={getMessage()}
      confirmLabel={t(isBlocked ? 'ticketMove.addClients' : 'ticketMove.confirm')}
      isDestructive={false}
      isDisabled={isTargetUnavailable || !query.isSuccess || query.isFetching}
      onConfirm={isBlocked ? openProjectEditor : handleConfirm}
      onClose={onClose}
    >
      {!isTargetUnavailable && (
        <QueryState query={query} isCompact RowComponent={SheetRow}>
          {(preview) => <MovePreview preview={preview} isBlocked={isBlocked} />}
        </QueryState>
      )}
    </ConfirmDialog>
  );
}
