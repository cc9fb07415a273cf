import { setHours } from 'date-fns/setHours';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import { HOUR_HEIGHT, HOURS } from '../../constants/weekGrid';
import { usePlanLabel } from '../../hooks/calendar/usePlanLabel';
import { useDateFormat } from '../../hooks/useDateFormat';
import { isMeetingEntry } from '../../utils/calendar/calendarItems';
import { computeMeetingBlocks } from '../../utils/calendar/weekLayout';
import MeetingBlock from './MeetingBlock';

function DayColumn({ dayKey, entries = [], isToday, onOpenItem, onOpenDay, onPlan }) {
  const { t } = useTranslation();
  const planLabel = usePlanLabel();
  const { formatLongDay, formatTime } = useDateFormat();
  const day = formatLongDay(dayKey);

  function renderSlot(hour) {
    const start = setHours(dayKey, hour);
    return (
      <Pressable
        key={hour}
        role="button"
        aria-label={t('calendar.planAt', { planLabel, day, time: formatTime(start) })}
        onPress={() => onPlan(start)}
        style={({ pressed }) => [styles.slot, pressed && styles.pressedSlot]}
      />
    );
  }

  return (
    <View style={[styles.column, isToday && styles.today]}>
      {onPlan && HOURS.map(renderSlot)}
      {computeMeetingBlocks(entries.filter(isMeetingEntry)).map((block) => (
        <MeetingBlock key={block.entry.key} block={block} onOpenItem={onOpenItem} onOpenDay={onOpenDay} />
      ))}
    </View>
  );
}

export default memo(DayColumn);

const styles = StyleSheet.create({
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: theme.colors.surfaceRaised },
  today: { backgroundColor: getTint('accent', 0.04) },
  slot: { height: HOUR_HEIGHT },
  pressedSlot: { backgroundColor: getTint('accent') },
});
