import { canAskForCalls } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { usePersonName } from '../../hooks/usePersonName';
import EmptyState from '../ui/EmptyState';

/** Says how the proposal ended, and offers its meeting or a new attempt. */
export default function EndedProposal({ proposal, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPersonName = usePersonName();
  const canAskAgain = canAskForCalls(useMembership()) && status !== 'obsolete';
  const meetingId = proposal.meetingId ?? proposal.bookedMeetingId;
  const outcome = status === 'accepted' && !meetingId ? 'cancelled' : status;

  function openMeeting() {
    navigation.replace('MeetingDetail', { meetingId });
  }

  function askAgain() {
    navigation.replace('ProposalEditor', pick(proposal, ['projectId', 'ticketId', 'title']));
  }

  return (
    <EmptyState
      icon={outcome === 'accepted' ? 'checkmark' : 'time-outline'}
      color={outcome === 'accepted' ? 'success' : 'textMuted'}
      title={proposal.title}
      message={t(`proposals.outcomes.${outcome}`, {
        name: proposal.endedBy && getPersonName(proposal.endedBy),
      })}
      actionLabel={meetingId ? t('proposals.openMeeting') : t('proposals.suggestTime')}
      onAction={meetingId ? openMeeting : canAskAgain && askAgain}
    />
  );
}
