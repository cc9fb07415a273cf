import { canChangeStatus, canTriageTickets } from '@kwitek/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateTicketMutation } from '../../api/ticket.api';
import { theme } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDueDatePicker } from '../../hooks/useDueDatePicker';
import { useMembership } from '../../hooks/useMembership';
import { usePersonName } from '../../hooks/usePersonName';
import { triggerHaptic } from '../../utils/haptics';
import { isTicketOverdue } from '../../utils/ticketDueDate';
import { describeTicketValue, listTicketOptions } from '../../utils/ticketOptions';
import { showErrorToast } from '../../utils/toast';
import Avatar from '../ui/Avatar';
import OptionSheet from '../ui/OptionSheet';
import Pill from '../ui/Pill';
import AssigneeSheet from './AssigneeSheet';

/** Shows a ticket's five fields. A pill is a control only if the user may change its field. */
export default function TicketFieldPills({ ticket, isReadOnly }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const now = useCurrentTime();
  const getPersonName = usePersonName();
  const { formatDate, formatDateTime, getRelativeDayName } = useDateFormat();
  const [updateTicket] = useUpdateTicketMutation();
  const [openField, setOpenField] = useState(null);
  const canTriage = !isReadOnly && canTriageTickets(membership);
  const closeSheet = () => setOpenField(null);

  function saveChanges(changes) {
    updateTicket({ ticketId: ticket.id, ...changes })
      .unwrap()
      .then(triggerHaptic, showErrorToast);
  }

  const { openDueDatePicker, dueDateSheets } = useDueDatePicker(ticket.dueAt, (dueAt) =>
    saveChanges({ dueAt }),
  );

  function describeAssignee() {
    if (!ticket.assignee)
      return { label: t('tickets.unassigned'), icon: 'person-outline', color: 'textMuted' };
    return { label: getPersonName(ticket.assignee), leading: <Avatar person={ticket.assignee} size={22} /> };
  }

  function describeDueDate() {
    if (!ticket.dueAt)
      return { label: t('tickets.dueDate.none'), icon: 'calendar-outline', color: 'textMuted' };
    const dateTime = formatDateTime(ticket.dueAt, now);
    if (!isTicketOverdue(ticket, now)) return { label: dateTime, icon: 'calendar-outline' };
    // With the prefix, a weekday, a date and a time exceed the width of a small phone.
    const date = getRelativeDayName(ticket.dueAt, now) ? dateTime : formatDate(ticket.dueAt);
    return { label: `${t('tickets.overdue')} · ${date}`, icon: 'alert-circle', color: 'danger' };
  }

  function renderPill(field, isEditable, pillProps = describeTicketValue(t, field, ticket[field])) {
    const openEditor = field === 'dueAt' ? openDueDatePicker : () => setOpenField(field);
    return (
      <Pill
        color="text"
        {...pillProps}
        aria-label={`${t(`tickets.fields.${field}`)}: ${pillProps.label}`}
        hasChevron={isEditable}
        onPress={isEditable ? openEditor : undefined}
      />
    );
  }

  function renderSheet(field) {
    if (field === 'assignee')
      return <AssigneeSheet value={ticket.assigneeId} onChange={saveChanges} onClose={closeSheet} />;
    return (
      <OptionSheet
        title={t(`tickets.fields.${field}`)}
        options={listTicketOptions(t, field)}
        value={ticket[field]}
        onChange={(value) => saveChanges({ [field]: value })}
        onClose={closeSheet}
      />
    );
  }

  return (
    <View style={styles.pills}>
      {renderPill('status', !isReadOnly && canChangeStatus(membership, ticket))}
      {renderPill('priority', canTriage)}
      {renderPill('category', canTriage)}
      {(canTriage || ticket.assignee) && renderPill('assignee', canTriage, describeAssignee())}
      {(canTriage || ticket.dueAt) && renderPill('dueAt', canTriage, describeDueDate())}
      {openField && renderSheet(openField)}
      {dueDateSheets}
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
