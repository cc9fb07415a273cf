import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CALENDAR_APPEARANCE } from '../../constants/calendarAppearance';
import { getTint, theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getItemTitle, summarizeEntries } from '../../utils/calendar/calendarItems';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

// A longer ticket number does not fit a day column at 320 pt.
const MAX_VISIBLE_TICKET_NUMBER = 999;

function renderBadge({ type, items, isDimmed }) {
  const color = isDimmed ? 'textMuted' : CALENDAR_APPEARANCE[type].color;
  const hasNumber = type === 'ticket' && items.length === 1 && items[0].number <= MAX_VISIBLE_TICKET_NUMBER;

  return (
    <View key={type} style={[styles.badge, { backgroundColor: getTint(color) }]}>
      {!hasNumber && <Icon name={CALENDAR_APPEARANCE[type].icon} size={12} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.label, isDimmed && styles.strikethrough]}
      >
        {hasNumber ? `#${items[0].number}` : items.length}
      </AppText>
    </View>
  );
}

/** One day of the week's deadline row. A single deadline opens directly, several open the day's list. */
export default function DeadlineCell({ dayKey, entries, onOpenItem, onOpenDay }) {
  const { t } = useTranslation();
  const { formatLongDay } = useDateFormat();

  if (entries.length === 0) return <View style={styles.emptyCell} />;

  const isSingle = entries.length === 1;
  const day = formatLongDay(dayKey);
  const [{ item }] = entries;

  return (
    <Touchable
      aria-label={
        isSingle ? `${getItemTitle(item)}, ${t('calendar.due')} ${day}` : t('calendar.deadlinesOn', { day })
      }
      onPress={() => (isSingle ? onOpenItem(item) : onOpenDay(dayKey))}
      style={styles.cell}
    >
      {summarizeEntries(entries).map(renderBadge)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  emptyCell: { flex: 1 },
  cell: { flex: 1, minHeight: theme.sizes.touchTarget, gap: 2, paddingBottom: 6 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: 1,
    paddingVertical: 3,
    borderRadius: theme.radii.pill,
  },
  label: { flexShrink: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
});
