import { canChangeAssignee, canChangeStatus, canTakeTicket, canTriageTickets } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useTicket } from '../../hooks/tickets/useTicket';
import { useTicketChanges } from '../../hooks/tickets/useTicketChanges';
import { useMembership } from '../../hooks/useMembership';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import { usePersonName } from '../../hooks/usePersonName';
import { formatTicketName } from '../../utils/ticketName';
import { listTicketOptions } from '../../utils/tickets/ticketOptions';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import AwaitingLine from './AwaitingLine';
import TicketTapGuard from './TicketTapGuard';
import TriageAssignee from './TriageAssignee';
import TriageDueDate from './TriageDueDate';
import TriageOptions from './TriageOptions';

/** Sets a ticket's status, due date and assignee, as far as the role may. Each choice is saved at once. */
export default function TriageSheet({ listedTicket, onClose }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const { hasTeam } = usePanelAudience();
  const getPersonName = usePersonName();
  const { data: ticket = listedTicket, error } = useTicket(listedTicket.id);
  const { saveChanges, takeTicket } = useTicketChanges(ticket);

  function renderAssignee() {
    if (canChangeAssignee(membership, ticket)) {
      return <TriageAssignee assigneeId={ticket.assigneeId} onChange={saveChanges} />;
    }
    if (canTakeTicket(membership, ticket))
      return <Button label={t('tickets.detail.take')} onPress={takeTicket} />;

    const assigneeName = ticket.assignee ? getPersonName(ticket.assignee) : t('common.none');
    return <AppText color="textMuted">{`${t('tickets.fields.assignee')}: ${assigneeName}`}</AppText>;
  }

  const fields = (
    <TicketTapGuard ticket={ticket} style={styles.fields}>
      {ticket.awaitingParty && <AwaitingLine ticket={ticket} />}
      {canChangeStatus(membership, ticket) && (
        <TriageOptions
          title={t('tickets.fields.status')}
          options={listTicketOptions(t, 'status')}
          value={ticket.status}
          onChange={(status) => saveChanges({ status })}
        />
      )}
      {canTriageTickets(membership) && <TriageDueDate dueAt={ticket.dueAt} onChange={saveChanges} />}
      {hasTeam && renderAssignee()}
    </TicketTapGuard>
  );

  return (
    <BottomSheet
      title={formatTicketName(ticket)}
      footer={<Button label={t('queue.triage.close')} variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      {error?.status === 404 ? <AppText color="textMuted">{t('common.notFound.message')}</AppText> : fields}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: theme.spacing.lg },
});
