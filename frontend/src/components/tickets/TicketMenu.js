import {
  canAskForCalls,
  canCreateMeetings,
  canDeleteTickets,
  canEditTicketContent,
  canMoveTickets,
  canRequestApproval,
  OPEN_TICKET_STATUSES,
} from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListProjectsQuery } from '../../api/project.api';
import { useDeleteTicketMutation } from '../../api/ticket.api';
import { useHasApproval } from '../../hooks/approvals/useHasApproval';
import { useProject } from '../../hooks/projects/useProject';
import { useMembership } from '../../hooks/useMembership';
import { useOverlay } from '../../hooks/useOverlay';
import { useWebUrl } from '../../hooks/useWebUrl';
import { copyText } from '../../utils/clipboard';
import { formatTicketName } from '../../utils/ticketName';
import ActionSheet from '../ui/ActionSheet';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconButton from '../ui/IconButton';
import IconText from '../ui/IconText';
import MoveTargetSheet from './MoveTargetSheet';
import MoveTicketDialog from './MoveTicketDialog';

export default function TicketMenu({ ticket, isReadOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const [deleteTicket] = useDeleteTicketMutation();
  const menu = useOverlay();
  const deleteDialog = useOverlay();
  const moveTargetSheet = useOverlay();
  const [moveTarget, setMoveTarget] = useState(null);
  const { id: ticketId, projectId, number } = ticket;
  const ticketUrl = useWebUrl({ target: 'ticket', panelId: membership.panelId, targetId: ticketId });
  const { data: project } = useProject(projectId);
  const { data: projects } = useListProjectsQuery(undefined, { skip: !canMoveTickets(membership) });
  const isOnlyProject = projects?.length === 1;
  const hasPendingApproval = useHasApproval(ticketId, 'pending');
  const isApproved = useHasApproval(ticketId, 'approved');
  const acceptsApproval =
    OPEN_TICKET_STATUSES.includes(ticket.status) && project?.clients.length > 0 && !hasPendingApproval;

  const copyAction = {
    label: t('tickets.detail.copyLink'),
    icon: 'link-outline',
    onPress: () => copyText(ticketUrl),
  };
  const actions = [
    canEditTicketContent(membership, ticket) && {
      label: t('tickets.editor.editTitle'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('TicketEditor', { projectId, ticketId }),
    },
    copyAction,
    acceptsApproval &&
      canRequestApproval(membership, ticket) && {
        label: t('approvals.request'),
        icon: 'receipt-outline',
        onPress: () => navigation.navigate('ApprovalEditor', { ticketId }),
      },
    canCreateMeetings(membership) && {
      label: t('tickets.detail.planMeeting'),
      icon: 'calendar-outline',
      onPress: () =>
        navigation.navigate('MeetingEditor', {
          projectId,
          ticketIds: [ticketId],
          title: ticket.title,
          participantIds: compact([ticket.requesterId, ticket.assigneeId]),
        }),
    },
    canAskForCalls(membership) && {
      label: t('proposals.askForCall'),
      icon: 'videocam-outline',
      onPress: () => navigation.navigate('ProposalEditor', { projectId, ticketId, title: ticket.title }),
    },
    canMoveTickets(membership) &&
      !isOnlyProject && {
        label: t('ticketMove.action'),
        icon: 'swap-horizontal',
        onPress: moveTargetSheet.showOverlay,
      },
    canDeleteTickets(membership) && {
      label: t('tickets.detail.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteDialog.showOverlay,
    },
  ];

  async function handleDelete() {
    await deleteTicket(ticketId).unwrap();
    navigation.goBack();
  }

  if (isReadOnly) return <IconButton {...copyAction} />;

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={menu.showOverlay} />
      <ActionSheet title={formatTicketName(ticket)} actions={actions} {...menu.props} />
      <MoveTargetSheet ticket={ticket} onSelect={setMoveTarget} {...moveTargetSheet.props} />
      {moveTarget && (
        <MoveTicketDialog ticket={ticket} project={moveTarget} onClose={() => setMoveTarget(null)} />
      )}
      <ConfirmDialog
        title={t('tickets.detail.deleteTitle', { number })}
        message={t('tickets.detail.deleteMessage')}
        confirmLabel={t('tickets.detail.delete')}
        onConfirm={handleDelete}
        {...deleteDialog.props}
      >
        {isApproved && (
          <IconText icon="receipt-outline" color="warning">
            {t('approvals.deletionWarning')}
          </IconText>
        )}
      </ConfirmDialog>
    </>
  );
}
