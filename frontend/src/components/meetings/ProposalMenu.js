import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDismissProposalMutation } from '../../api/proposal.api';
import { useOverlay } from '../../hooks/useOverlay';
import ActionSheet from '../ui/ActionSheet';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconButton from '../ui/IconButton';

export default function ProposalMenu({ proposal, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const menu = useOverlay();
  const dialog = useOverlay();
  const [dismissProposal] = useDismissProposalMutation();
  const { id, title, proposer, ticketId, ticketNumber, meetingId } = proposal;
  const keyPrefix = isOwn ? 'proposals.withdraw' : 'proposals.decline';

  const actions = [
    ticketId && {
      icon: 'ticket-outline',
      label: t('proposals.openTicket', { number: ticketNumber }),
      onPress: () => navigation.navigate('TicketDetail', { ticketId }),
    },
    meetingId &&
      route.name !== 'MeetingDetail' && {
        icon: 'calendar-outline',
        label: t('proposals.openMeeting'),
        onPress: () => navigation.navigate('MeetingDetail', { meetingId }),
      },
    {
      icon: 'close-circle-outline',
      label: t(`${keyPrefix}.action`),
      isDestructive: true,
      onPress: dialog.showOverlay,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`${t('common.moreActions')}: ${title}`}
        onPress={menu.showOverlay}
      />
      <ActionSheet title={title} actions={actions} {...menu.props} />
      <ConfirmDialog
        icon="close"
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`, { name: proposer.name })}
        confirmLabel={t(`${keyPrefix}.action`)}
        onConfirm={() => dismissProposal(id).unwrap()}
        {...dialog.props}
      />
    </>
  );
}
