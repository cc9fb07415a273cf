import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import { MINUTE_HEIGHT } from '../../constants/weekGrid';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getMinuteOfDay } from '../../utils/calendar/weekLayout';

export default function CurrentTimeLine({ now, todayIndex }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();

  return (
    <View
      accessible
      role="img"
      aria-label={t('calendar.currentTime', { time: formatTime(now) })}
      style={[styles.line, { top: getMinuteOfDay(now) * MINUTE_HEIGHT }]}
    >
      <View style={[styles.todaySegment, { left: `${(100 * todayIndex) / daysInWeek}%` }]}>
        <View style={styles.dot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: getTint('danger', 0.35),
    pointerEvents: 'none',
  },
  todaySegment: {
    position: 'absolute',
    width: `${100 / daysInWeek}%`,
    height: 2,
    backgroundColor: theme.colors.danger,
  },
  dot: {
    position: 'absolute',
    top: -3,
    width: 8,
    height: 8,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.danger,
  },
});
