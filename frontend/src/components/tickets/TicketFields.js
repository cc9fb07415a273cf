import {
  canChangeAssignee,
  canChangeStatus,
  canTakeTicket,
  canTriageTickets,
  OPEN_TICKET_STATUSES,
} from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useTicketChanges } from '../../hooks/tickets/useTicketChanges';
import { useMembership } from '../../hooks/useMembership';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import Pill from '../ui/Pill';
import AssigneePill from './AssigneePill';
import DueDatePill from './DueDatePill';
import TicketEnumPill from './TicketEnumPill';

/** Shows a ticket's five fields as pills, and saves a change of one at once. */
export default function TicketFields({ ticket, isReadOnly }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const { hasTeam } = usePanelAudience();
  const { saveChanges, takeTicket } = useTicketChanges(ticket);
  const isStatusEditable = !isReadOnly && canChangeStatus(membership, ticket);
  const canTriage = !isReadOnly && canTriageTickets(membership);
  const isAssigneeEditable = !isReadOnly && canChangeAssignee(membership, ticket);
  const needsWork = OPEN_TICKET_STATUSES.includes(ticket.status) || ticket.awaitingParty === 'staff';

  return (
    <View style={styles.pills}>
      <TicketEnumPill ticket={ticket} field="status" isEditable={isStatusEditable} onChange={saveChanges} />
      <TicketEnumPill ticket={ticket} field="priority" isEditable={canTriage} onChange={saveChanges} />
      <TicketEnumPill ticket={ticket} field="category" isEditable={canTriage} onChange={saveChanges} />
      <DueDatePill ticket={ticket} isEditable={canTriage} onChange={saveChanges} />
      <AssigneePill ticket={ticket} isEditable={isAssigneeEditable} onChange={saveChanges} />
      {hasTeam && !isReadOnly && needsWork && canTakeTicket(membership, ticket) && (
        <Pill
          label={t('tickets.detail.take')}
          icon="hand-right-outline"
          color="accent"
          onPress={takeTicket}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.sm,
    marginVertical: -theme.spacing.xs,
  },
});
