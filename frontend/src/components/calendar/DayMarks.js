import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CALENDAR_APPEARANCE } from '../../constants/calendarAppearance';
import { theme } from '../../constants/theme';

function renderMark({ type, isDimmed }) {
  const backgroundColor = theme.colors[CALENDAR_APPEARANCE[type].color];
  return <View key={type} style={[styles.mark, { backgroundColor }, isDimmed && styles.dimmed]} />;
}

function DayMarks({ marks }) {
  return <View style={styles.marks}>{marks.map(renderMark)}</View>;
}

export default memo(DayMarks, isEqual);

const styles = StyleSheet.create({
  marks: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 3 },
  mark: { width: 5, height: 5, borderRadius: theme.radii.pill },
  dimmed: { opacity: theme.opacities.disabled },
});
