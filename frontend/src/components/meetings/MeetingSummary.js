import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getPlannedTimeOfDay } from '../../utils/meetings';
import LinkedText from '../messages/LinkedText';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

function renderDetail(icon, text) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} style={styles.icon} />
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** `meeting` can also be a calendar item, which has no `timeZone`, `recurrence` or `location`. */
export default function MeetingSummary({ meeting }) {
  const { t } = useTranslation();
  const { formatDateTimeRange, formatTime, timeZone } = useDateFormat();
  const { projectName, recurrence, location } = meeting;

  const recurrenceText =
    recurrence &&
    t('meetings.occurrence', { ...recurrence, frequency: t(`meetings.frequencies.${recurrence.frequency}`) });
  const planningZoneText =
    Boolean(meeting.timeZone) &&
    meeting.timeZone !== timeZone &&
    t('meetings.plannedIn', {
      time: formatTime(getPlannedTimeOfDay(meeting)),
      timeZone: meeting.timeZone.replaceAll('_', ' '),
    });

  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="title" selectable>
        {meeting.title}
      </AppText>
      <AppText>{formatDateTimeRange(meeting.startAt, meeting.endAt)}</AppText>
      {planningZoneText && renderDetail('globe-outline', planningZoneText)}
      {(projectName || recurrenceText) && (
        <View style={styles.details}>
          {projectName && renderDetail('albums-outline', projectName)}
          {recurrenceText && renderDetail('repeat', recurrenceText)}
        </View>
      )}
      {Boolean(location) && (
        <View style={styles.detail}>
          <Icon name="location-outline" size={16} style={styles.icon} />
          <LinkedText text={location} variant="secondary" color="textMuted" style={styles.text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: theme.spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.lg, rowGap: theme.spacing.xs },
  detail: { maxWidth: '100%', flexDirection: 'row', gap: 6 },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
});
