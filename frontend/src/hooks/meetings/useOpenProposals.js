import { useListProposalsQuery } from '../../api/proposal.api';
import { getProposalStatus } from '../../utils/meetings/proposedTimes';
import { useCurrentTime } from '../useCurrentTime';

export function useOpenProposals() {
  const now = useCurrentTime();
  const query = useListProposalsQuery();
  const proposals = (query.currentData ?? []).filter(
    (proposal) => getProposalStatus(proposal, now) === 'open',
  );
  return { query, proposals };
}
