import { format } from 'date-fns/format';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { HOUR_HEIGHT, HOURS, TIME_AXIS_WIDTH } from '../../constants/weekGrid';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../ui/AppText';

function HourLines() {
  const { uses24HourClock } = useDateFormat();

  // The labels use a fixed day without a clock change. Midnight is the grid's edge and has no label.
  return (
    <View aria-hidden style={styles.lines}>
      {HOURS.slice(1).map((hour) => (
        <View key={hour} style={styles.row}>
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {format(new Date(2001, 0, 1, hour), uses24HourClock ? 'H:mm' : 'h a')}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

export default memo(HourLines);

const styles = StyleSheet.create({
  lines: { position: 'absolute', top: HOUR_HEIGHT / 2, left: 0, right: 0 },
  row: { height: HOUR_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  label: { width: TIME_AXIS_WIDTH, paddingRight: 6, fontSize: 11, textAlign: 'right' },
  line: { flex: 1, height: 1, backgroundColor: theme.colors.surfaceRaised },
});
