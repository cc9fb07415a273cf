import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { usePlanLabel } from '../../hooks/calendar/usePlanLabel';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getItemState } from '../../utils/calendar/calendarItems';
import { getDefaultStart } from '../../utils/meetings/meetingForm';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import QueryState from '../ui/QueryState';
import EmptyDay from './EmptyDay';
import EntryRow from './EntryRow';

export default function DaySheet({ now, dayKey, query, entries = [], onOpenItem, onPlan, onClose }) {
  const planLabel = usePlanLabel();
  const { formatLongDay } = useDateFormat();

  function openItem(item) {
    onClose();
    onOpenItem(item);
  }

  function planMeeting() {
    onClose();
    onPlan(getDefaultStart(dayKey, now));
  }

  const footer = onPlan && entries.length > 0 && (
    <Button variant="secondary" icon="add" label={planLabel} onPress={planMeeting} />
  );

  return (
    <BottomSheet
      title={formatLongDay(dayKey)}
      footer={footer}
      onClose={onClose}
      contentStyle={styles.content}
    >
      {entries.map((entry) => (
        <EntryRow
          key={entry.key}
          entry={entry}
          itemState={getItemState(entry.item, now)}
          onOpen={openItem}
          style={styles.row}
        />
      ))}
      {entries.length === 0 && (
        <QueryState query={query}>{() => <EmptyDay onPlan={onPlan && planMeeting} />}</QueryState>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  row: { backgroundColor: theme.colors.surfaceRaised },
});
