import { useTranslation } from 'react-i18next';
import ProposalList from '../../components/meetings/ProposalList';
import EmptyState from '../../components/ui/EmptyState';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useOpenProposals } from '../../hooks/meetings/useOpenProposals';

export default function ProposalsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, proposals } = useOpenProposals();
  const emptyState = (
    <EmptyState
      icon="checkmark"
      color="success"
      title={t('proposals.emptyTitle')}
      actionLabel={t('proposals.backToCalendar')}
      actionVariant="secondary"
      onAction={navigation.goBack}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('proposals.listTitle')} />}>
      <QueryState query={query}>
        {() => <ProposalList proposals={proposals} emptyState={emptyState} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
