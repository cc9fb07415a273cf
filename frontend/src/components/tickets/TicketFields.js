import { canChangeStatus, canTriageTickets } from '@kwitek/common';
import { StyleSheet, View } from 'react-native';
import { useUpdateTicketMutation } from '../../api/ticket.api';
import { theme } from '../../constants/theme';
import { useMembership } from '../../hooks/useMembership';
import { runAction } from '../../utils/runAction';
import AssigneePill from './AssigneePill';
import DueDatePill from './DueDatePill';
import TicketEnumPill from './TicketEnumPill';

/** Shows a ticket's five fields as pills, and saves a change of one at once. */
export default function TicketFields({ ticket, isReadOnly }) {
  const membership = useMembership();
  const [updateTicket] = useUpdateTicketMutation();
  const isStatusEditable = !isReadOnly && canChangeStatus(membership, ticket);
  const canTriage = !isReadOnly && canTriageTickets(membership);

  function saveChanges(changes) {
    runAction(() => updateTicket({ ticketId: ticket.id, ...changes }).unwrap());
  }

  return (
    <View style={styles.pills}>
      <TicketEnumPill ticket={ticket} field="status" isEditable={isStatusEditable} onChange={saveChanges} />
      <TicketEnumPill ticket={ticket} field="priority" isEditable={canTriage} onChange={saveChanges} />
      <TicketEnumPill ticket={ticket} field="category" isEditable={canTriage} onChange={saveChanges} />
      <AssigneePill ticket={ticket} isEditable={canTriage} onChange={saveChanges} />
      <DueDatePill ticket={ticket} isEditable={canTriage} onChange={saveChanges} />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.sm,
    marginVertical: -theme.spacing.xs,
  },
});
