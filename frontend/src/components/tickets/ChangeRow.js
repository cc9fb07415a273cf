import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePersonName } from '../../hooks/usePersonName';
import { memoizeRow } from '../../utils/memoizeRow';
import { describeTicketValue } from '../../utils/tickets/ticketOptions';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Chip from '../ui/Chip';
import Icon from '../ui/Icon';

/** Shows a field change, or a status change, which has no `field`. */
function ChangeRow({ change: { field = 'status', by, from, to, fromUser, toUser }, time }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  const { formatDate, formatTime } = useDateFormat();

  function describeValue(value, user) {
    if (field === 'assigneeId') {
      return { icon: 'person-outline', label: user ? getPersonName(user) : t('tickets.unassigned') };
    }
    if (field === 'dueAt') {
      const label = value ? `${formatDate(value)}, ${formatTime(value)}` : t('tickets.dueDate.none');
      return { icon: 'calendar-outline', label };
    }
    return describeTicketValue(t, field, value);
  }

  const name = getPersonName(by);
  const fromChip = describeValue(from, fromUser);
  const toChip = describeValue(to, toUser);
  const description = t(`tickets.changes.${field}`, { name, from: fromChip.label, to: toChip.label });

  return (
    <View accessible aria-label={`${description}, ${time}`} style={styles.row}>
      <Avatar person={by} size={24} style={styles.avatar} />
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <Chip {...fromChip} />
          <Icon name="arrow-forward" size={14} />
          <Chip color="text" {...toChip} />
        </View>
      </View>
    </View>
  );
}

export default memoizeRow(ChangeRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.spacing.md, paddingVertical: theme.spacing.sm },
  avatar: { marginHorizontal: theme.spacing.xs },
  content: { flex: 1, gap: theme.spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  name: { maxWidth: '100%' },
});
