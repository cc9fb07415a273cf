import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getPlannedTimeOfDay } from '../../utils/meetings/meetings';
import LinkedText from '../messages/LinkedText';
import AppText from '../ui/AppText';
import IconText from '../ui/IconText';

/** `meeting` can also be a preview, which has no `timeZone` or `recurrence`. */
export default function MeetingHeading({ meeting, hasEnded = false }) {
  const { t } = useTranslation();
  const { formatDateTimeRangeParts, formatTime, timeZone: deviceTimeZone } = useDateFormat();
  const { title, startAt, endAt, timeZone, projectName, recurrence, location } = meeting;
  const isPlannedInOtherZone = Boolean(timeZone) && timeZone !== deviceTimeZone;

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" selectable>
        {title}
      </AppText>
      <View accessible style={styles.timeRange}>
        {formatDateTimeRangeParts(startAt, endAt).map((text) => (
          <AppText key={text}>{text}</AppText>
        ))}
      </View>
      {isPlannedInOtherZone && (
        <IconText icon="globe-outline">
          {t('meetings.plannedIn', {
            time: formatTime(getPlannedTimeOfDay(meeting)),
            timeZone: timeZone.replaceAll('_', ' '),
          })}
        </IconText>
      )}
      {Boolean(projectName || recurrence || hasEnded) && (
        <View style={styles.details}>
          {Boolean(projectName) && <IconText icon="albums-outline">{projectName}</IconText>}
          {recurrence && (
            <IconText icon="repeat">
              {t('meetings.occurrence', {
                ...recurrence,
                frequency: t(`meetings.frequencies.${recurrence.frequency}`),
              })}
            </IconText>
          )}
          {hasEnded && <IconText icon="checkmark-done">{t('meetings.ended')}</IconText>}
        </View>
      )}
      {Boolean(location) && <IconText icon="location-outline" TextComponent={LinkedText} text={location} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: theme.spacing.xs },
  timeRange: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.lg, rowGap: theme.spacing.xs },
});
