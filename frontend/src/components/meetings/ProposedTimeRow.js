import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useCalendarMonth } from '../../hooks/calendar/useCalendarMonth';
import { useDateFormat } from '../../hooks/useDateFormat';
import { isItemDeclined } from '../../utils/calendar/calendarItems';
import Icon from '../ui/Icon';
import RemoveButton from '../ui/RemoveButton';
import Touchable from '../ui/Touchable';
import ProposedTime from './ProposedTime';

function listAttendedMeetings(calendarItems = []) {
  return calendarItems
    .filter((item) => item.type === 'meeting' && item.isMine && !isItemDeclined(item))
    .map((item) => ({ ...item, meetingId: item.id }));
}

/** One time of an unsent `proposal`, which has no `conflicts` yet, so they are read from the calendar. */
export default function ProposedTimeRow({ startAt, proposal, onPress, onRemove }) {
  const { formatDateTime } = useDateFormat();
  const conflicts = listAttendedMeetings(useCalendarMonth(startAt, null).query.currentData);

  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.time}>
        <ProposedTime startAt={startAt} proposal={{ ...proposal, conflicts }} />
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {onRemove && <RemoveButton itemLabel={formatDateTime(startAt)} iconSize={18} onPress={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: theme.spacing.xs,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  time: {
    flex: 1,
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: theme.spacing.sm,
  },
});
