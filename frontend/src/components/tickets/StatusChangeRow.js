import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { usePersonName } from '../../hooks/usePersonName';
import { memoizeRow } from '../../utils/memoizeRow';
import { describeTicketValue } from '../../utils/tickets/ticketOptions';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Chip from '../ui/Chip';
import Icon from '../ui/Icon';

function StatusChangeRow({ statusChange: { by, from, to }, time }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  const name = getPersonName(by);
  const description = t('tickets.detail.statusChange', {
    name,
    from: t(`ticketStatus.${from}`),
    to: t(`ticketStatus.${to}`),
  });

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
          <Chip {...describeTicketValue(t, 'status', from)} />
          <Icon name="arrow-forward" size={14} />
          <Chip {...describeTicketValue(t, 'status', to)} />
        </View>
      </View>
    </View>
  );
}

export default memoizeRow(StatusChangeRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.spacing.md, paddingVertical: theme.spacing.sm },
  avatar: { marginHorizontal: theme.spacing.xs },
  content: { flex: 1, gap: theme.spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  name: { maxWidth: '100%' },
});
