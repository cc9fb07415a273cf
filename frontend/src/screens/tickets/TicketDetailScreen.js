import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import TicketMenu from '../../components/tickets/TicketMenu';
import TicketThread from '../../components/tickets/TicketThread';
import Banner from '../../components/ui/Banner';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { theme } from '../../constants/theme';
import { useProject } from '../../hooks/useProject';
import { useTicket } from '../../hooks/useTicket';

export default function TicketDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);
  const ticket = query.error?.status === 404 ? undefined : query.data;
  const { data: project } = useProject(ticket?.projectId);
  const isReadOnly = Boolean(project?.archived);

  const header = (
    <ScreenHeader
      title={ticket ? `#${ticket.number} · ${ticket.projectName}` : t('tickets.detail.title')}
      action={ticket && !isReadOnly && <TicketMenu ticket={ticket} />}
    />
  );

  return (
    <Screen header={header}>
      {isReadOnly && (
        <Banner
          icon="archive-outline"
          color="textMuted"
          text={t('errors.project_archived')}
          style={styles.banner}
        />
      )}
      <QueryState query={query} notFoundTitle={t('tickets.detail.deletedTitle')}>
        {() => (
          <TicketThread key={ticket.id} ticket={ticket} isReadOnly={isReadOnly} onRefresh={query.refetch} />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: theme.spacing.sm },
});
