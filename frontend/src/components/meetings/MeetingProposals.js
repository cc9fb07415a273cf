import { canSuggestTime, canWithdrawProposal } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenProposals } from '../../hooks/meetings/useOpenProposals';
import { useMembership } from '../../hooks/useMembership';
import Button from '../ui/Button';
import ProposalCard from './ProposalCard';

/** The open proposals to move `meeting`, and the button that makes one. */
export default function MeetingProposals({ meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const proposals = useOpenProposals().proposals.filter(({ meetingId }) => meetingId === meeting.id);
  const hasOwnProposal = proposals.some((proposal) => canWithdrawProposal(membership, proposal));

  return (
    <>
      {canSuggestTime(membership, meeting) && !hasOwnProposal && (
        <Button
          variant="secondary"
          icon="time-outline"
          label={t('proposals.suggestTime')}
          onPress={() => navigation.navigate('ProposalEditor', { meetingId: meeting.id })}
        />
      )}
      {proposals.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
    </>
  );
}
