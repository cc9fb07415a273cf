import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import UnsentCard from '../../components/messages/UnsentCard';
import EmptyState from '../../components/ui/EmptyState';
import FormScreen from '../../components/ui/FormScreen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useMembership } from '../../hooks/useMembership';
import { selectUnsentItems } from '../../store/messages/unsent.selectors';

// The draft of a comment's edit does not name its ticket, so it has no route.
const ROUTE_BUILDERS = {
  comment: (ticketId) => ['TicketDetail', { ticketId }],
  declineReason: (ticketId) => ['TicketDetail', { ticketId }],
  chat: (projectId) => ['ProjectDetail', { projectId, tab: 'chat' }],
  ticket: (projectId) => ['TicketEditor', { projectId }],
};

/** Is also a signed-out route, for an account without a panel. */
export default function UnsentScreen({ navigation }) {
  const { t } = useTranslation();
  const panelId = useMembership()?.panelId;
  const items = useSelector(selectUnsentItems);

  function openItem({ type, targetId }) {
    navigation.navigate(...ROUTE_BUILDERS[type](targetId));
  }

  function renderItem(item) {
    const canOpen = item.panelId === panelId && item.type in ROUTE_BUILDERS;
    return <UnsentCard key={item.id} item={item} onOpen={canOpen ? openItem : undefined} />;
  }

  return (
    <FormScreen header={<ScreenHeader title={t('network.unsent.title')} />}>
      {items.length > 0 ? (
        items.map(renderItem)
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('network.unsent.emptyTitle')}
          message={t('network.unsent.emptyMessage')}
        />
      )}
    </FormScreen>
  );
}
