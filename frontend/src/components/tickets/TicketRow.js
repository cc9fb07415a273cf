import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePersonName } from '../../hooks/usePersonName';
import { memoizeRow } from '../../utils/memoizeRow';
import { isTicketOverdue } from '../../utils/tickets/ticketDueDate';
import { describeTicketValue } from '../../utils/tickets/ticketOptions';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Chip from '../ui/Chip';
import Touchable from '../ui/Touchable';
import DueDateChip from './DueDateChip';

function TicketRow({ ticket, hasProjectName = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPersonName = usePersonName();
  const { formatDate } = useDateFormat();
  const { number, title, assignee, dueAt, commentCount } = ticket;
  const status = describeTicketValue(t, 'status', ticket.status);
  const priority = describeTicketValue(t, 'priority', ticket.priority);
  const category = describeTicketValue(t, 'category', ticket.category);

  const accessibleName = compact([
    `#${number} ${title}`,
    hasProjectName && ticket.projectName,
    status.label,
    priority.label,
    category.label,
    assignee && getPersonName(assignee),
    dueAt && `${t('tickets.fields.dueAt')} ${formatDate(dueAt)}`,
    isTicketOverdue(ticket, new Date()) && t('tickets.overdue'),
    commentCount > 0 && t('tickets.commentCount', { count: commentCount }),
  ]).join(', ');

  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
      style={styles.row}
    >
      {hasProjectName && (
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {ticket.projectName}
        </AppText>
      )}
      <View style={styles.line}>
        <AppText color="textMuted">#{number}</AppText>
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        {assignee && <Avatar person={assignee} size={24} />}
      </View>
      <View style={[styles.line, styles.details]}>
        <View style={styles.chips}>
          <Chip {...status} />
          <Chip {...priority} isPlain />
          <Chip {...category} isPlain />
          {dueAt && <DueDateChip ticket={ticket} />}
        </View>
        {commentCount > 0 && (
          <Chip label={commentCount} icon="chatbubble-outline" isPlain style={styles.commentCount} />
        )}
      </View>
    </Touchable>
  );
}

export default memoizeRow(TicketRow);

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 14, borderBottomWidth: 1, borderBottomColor: theme.colors.border },
  line: { minHeight: 24, flexDirection: 'row', alignItems: 'flex-start', gap: theme.spacing.sm },
  title: { flex: 1 },
  details: { marginTop: theme.spacing.xs },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 6 },
  commentCount: { paddingVertical: theme.spacing.xs },
});
