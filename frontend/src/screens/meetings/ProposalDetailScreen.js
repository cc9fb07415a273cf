import { useTranslation } from 'react-i18next';
import { useGetProposalQuery } from '../../api/proposal.api';
import EndedProposal from '../../components/meetings/EndedProposal';
import ProposalList from '../../components/meetings/ProposalList';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useActiveTarget } from '../../hooks/notifications/useActiveTarget';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getProposalStatus } from '../../utils/meetings/proposedTimes';

export default function ProposalDetailScreen({ route }) {
  const { t } = useTranslation();
  const { proposalId } = route.params;
  const now = useCurrentTime();
  const query = useGetProposalQuery(proposalId);
  useActiveTarget(proposalId, query.currentData !== undefined);

  function renderProposal(proposal) {
    const status = getProposalStatus(proposal, now);
    return (
      <ProposalList
        proposals={status === 'open' ? [proposal] : []}
        emptyState={<EndedProposal proposal={proposal} status={status} />}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('proposals.detailTitle')} />}>
      <QueryState query={query} notFoundTitle={t('proposals.notFound')}>
        {renderProposal}
      </QueryState>
    </Screen>
  );
}
