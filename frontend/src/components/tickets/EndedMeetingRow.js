import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import Touchable from '../ui/Touchable';

export default function EndedMeetingRow({ meeting: { id, title, startAt, summaryExcerpt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();

  return (
    <Touchable onPress={() => navigation.push('MeetingDetail', { meetingId: id })} style={styles.row}>
      <IconCircle icon="people" size={32} />
      <View style={styles.content}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('calendar.types.meeting')} · {formatDateTime(startAt)}
        </AppText>
        {Boolean(summaryExcerpt) && <AppText numberOfLines={3}>{summaryExcerpt}</AppText>}
      </View>
      <Icon name="chevron-forward" size={16} style={styles.chevron} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.spacing.md, paddingVertical: theme.spacing.sm },
  content: { flex: 1, gap: 2 },
  chevron: { marginTop: theme.spacing.sm },
});
