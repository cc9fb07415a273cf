import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useHasUnread } from '../../hooks/notifications/useHasUnread';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMembership } from '../../hooks/useMembership';
import { usePersonName } from '../../hooks/usePersonName';
import { triggerHaptic } from '../../utils/haptics';
import { memoizeRow } from '../../utils/memoizeRow';
import { formatTicketName } from '../../utils/ticketName';
import { formatExcerpt, formatWait } from '../../utils/tickets/queueText';
import { isTicketOverdue } from '../../utils/tickets/ticketDueDate';
import { describeTicketValue } from '../../utils/tickets/ticketOptions';
import SignOffChip from '../approvals/SignOffChip';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Chip from '../ui/Chip';
import Touchable from '../ui/Touchable';
import UnreadDot from '../ui/UnreadDot';
import DueDateChip from './DueDateChip';
import SearchMatchLine from './SearchMatchLine';
import WaitChip from './WaitChip';

/** A long press calls `onTriage(ticket)`, if that is given. */
function TicketRow({ ticket, hasProjectName = false, onTriage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPersonName = usePersonName();
  const { formatDate } = useDateFormat();
  const { userId } = useMembership();
  const hasUnread = useHasUnread({ targetId: ticket.id });
  const { number, title, assignee, dueAt, commentCount, awaitingParty, awaitingSince } = ticket;
  const { searchMatch, isProjectArchived } = ticket;
  // Only the queue's views list a ticket with its `lastComment`.
  const isInQueueView = 'lastComment' in ticket;
  const hasWait = isInQueueView && awaitingParty !== null;
  const excerpt = isInQueueView && !searchMatch && formatExcerpt(t, ticket, userId);
  const signOff = ticket.status === 'done' && ticket.signOff;
  const status = describeTicketValue(t, 'status', ticket.status);
  const priority = describeTicketValue(t, 'priority', ticket.priority);
  const category = describeTicketValue(t, 'category', ticket.category);

  const accessibleName = compact([
    formatTicketName({ number, title }),
    hasUnread && t('common.unread'),
    hasProjectName && ticket.projectName,
    isProjectArchived && t('projects.archivedBadge'),
    hasWait && t(`queue.wait.${awaitingParty}`, { wait: formatWait(t, awaitingSince, new Date()) }),
    excerpt,
    searchMatch?.isInternal && t('messages.internalNote.title'),
    searchMatch?.text,
    status.label,
    signOff && t(`approvals.signOff.${signOff}`),
    priority.label,
    category.label,
    assignee && getPersonName(assignee),
    dueAt && `${t('tickets.fields.dueAt')} ${formatDate(dueAt)}`,
    isTicketOverdue(ticket, new Date()) && t('tickets.overdue'),
    commentCount > 0 && t('tickets.commentCount', { count: commentCount }),
  ]).join(', ');

  function openTicket() {
    const { commentId, isInternal } = searchMatch ?? {};
    navigation.navigate('TicketDetail', { ticketId: ticket.id, ...(commentId && { commentId, isInternal }) });
  }

  function openTriage() {
    triggerHaptic();
    onTriage(ticket);
  }

  const triageProps = onTriage && {
    onLongPress: openTriage,
    accessibilityActions: [{ name: 'longpress', label: t('queue.triage.open') }],
    onAccessibilityAction: openTriage,
  };

  return (
    <Touchable aria-label={accessibleName} onPress={openTicket} style={styles.row} {...triageProps}>
      {hasProjectName && (
        <View style={styles.header}>
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.title}>
            {ticket.projectName}
          </AppText>
          {isProjectArchived && <Chip label={t('projects.archivedBadge')} icon="archive-outline" isPlain />}
          {hasWait && <WaitChip ticket={ticket} />}
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.number}>
          {hasUnread && <UnreadDot />}
          <AppText color="textMuted">#{number}</AppText>
        </View>
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        {assignee && <Avatar person={assignee} size={24} />}
      </View>
      {searchMatch && <SearchMatchLine match={searchMatch} />}
      {excerpt && (
        <AppText variant="secondary" color={hasUnread ? 'text' : 'textMuted'} numberOfLines={1}>
          {excerpt}
        </AppText>
      )}
      <View style={[styles.line, styles.details]}>
        <View style={styles.chips}>
          <Chip {...status} />
          {signOff && <SignOffChip signOff={signOff} isPlain={signOff === 'accepted'} />}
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
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  number: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  details: { marginTop: theme.spacing.xs },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 6 },
  commentCount: { paddingVertical: theme.spacing.xs },
});
