import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CALENDAR_APPEARANCE } from '../../constants/calendarAppearance';
import { theme } from '../../constants/theme';
import { useEntryTexts } from '../../hooks/calendar/useEntryTexts';
import { useDateFormat } from '../../hooks/useDateFormat';
import { selectHasDeviceEvent } from '../../store/sync/meetingSync.selectors';
import { isItemDimmed } from '../../utils/calendar/calendarItems';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

const TIME_WIDTH_24_HOUR = 44;
const TIME_WIDTH_12_HOUR = 66;

/** `itemState` is the result of `getItemState`; as a prop it spares the row a render each minute. */
function EntryRow({ entry, itemState, onOpen, style }) {
  const { item } = entry;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { uses24HourClock } = useDateFormat();
  const { title, typeName, timeLines } = useEntryTexts(entry);
  const isSynced = useSelector((state) => selectHasDeviceEvent(state, item.id));

  const { icon, color } = CALENDAR_APPEARANCE[item.type];
  const timeWidth = uses24HourClock ? TIME_WIDTH_24_HOUR : TIME_WIDTH_12_HOUR;
  const isDimmed = isItemDimmed(item);
  const textColor = isDimmed ? 'textMuted' : 'text';
  const isOverdue = itemState === 'overdue';
  const stateName = itemState && t(`calendar.states.${itemState}`);
  const labelParts = [
    title,
    timeLines.join(' '),
    typeName,
    item.projectName,
    stateName,
    item.seriesId && t('calendar.repeats'),
    isSynced && t('calendar.synced'),
  ];

  return (
    <Touchable
      aria-label={compact(labelParts).join(', ')}
      onPress={() => onOpen(item)}
      style={[styles.row, style]}
    >
      <View style={{ width: timeWidth * fontScale }}>
        <AppText variant="label" color={isOverdue ? 'danger' : textColor}>
          {timeLines[0]}
        </AppText>
        {timeLines.length > 1 && (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {timeLines[1]}
          </AppText>
        )}
      </View>
      <View style={[styles.bar, { backgroundColor: theme.colors[color] }, isDimmed && styles.dimmed]} />
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={textColor}
          numberOfLines={2}
          style={isDimmed && styles.strikethrough}
        >
          {title}
        </AppText>
        <View style={styles.details}>
          <Icon name={icon} size={13} color={color} style={isDimmed && styles.dimmed} />
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.texts}>
            <AppText variant="caption" color={isOverdue ? 'danger' : 'textMuted'}>
              {stateName ?? typeName}
            </AppText>
            {item.projectName && ` · ${item.projectName}`}
          </AppText>
          {item.seriesId && <Icon name="repeat" size={16} />}
          {isSynced && <Icon name="phone-portrait-outline" size={15} color="success" />}
        </View>
      </View>
    </Touchable>
  );
}

export default memo(EntryRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
  bar: { width: 3, alignSelf: 'stretch', borderRadius: theme.radii.pill },
  texts: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  dimmed: { opacity: theme.opacities.disabled },
  strikethrough: { textDecorationLine: 'line-through' },
});
