import { groupBy, orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { theme } from '../../constants/theme';
import { selectChosenCalendar, selectSelectableCalendars } from '../../store/sync/meetingSync.selectors';
import { formatAccountLabel } from '../../utils/sync/deviceCalendars';
import EmptyState from '../ui/EmptyState';
import OptionSheet from '../ui/OptionSheet';

const NEW_CALENDAR = { id: 'new', title: 'Kwitek', color: theme.colors.accent, isLocal: true };

export default function CalendarSheet({ canCreateCalendar = false, onChoose, onCreate, ...sheetProps }) {
  const { t } = useTranslation();
  const calendars = useSelector(selectSelectableCalendars);
  const chosenCalendar = useSelector(selectChosenCalendar);

  const hasAppCalendar = calendars.some(({ isLocal, title }) => isLocal && title === NEW_CALENDAR.title);
  const listedCalendars = [
    ...orderBy(calendars, ['isDefault'], ['desc']),
    ...(canCreateCalendar && !hasAppCalendar ? [NEW_CALENDAR] : []),
  ];
  const calendarsByAccount = groupBy(listedCalendars, (calendar) => formatAccountLabel(calendar, t));

  function getDescription(calendar) {
    if (calendar === NEW_CALENDAR) return t('sync.newCalendar');
    return calendar.isDefault && t('sync.defaultCalendar');
  }

  const sections = Object.entries(calendarsByAccount).map(([title, accountCalendars]) => ({
    title,
    options: accountCalendars.map((calendar) => ({
      value: calendar.id,
      label: calendar.title,
      description: getDescription(calendar),
      leading: <View style={[styles.swatch, { backgroundColor: calendar.color }]} />,
    })),
  }));

  return (
    <OptionSheet
      title={t('sync.sheetTitle')}
      sections={sections}
      value={chosenCalendar?.id}
      onChange={(calendarId) =>
        calendarId === NEW_CALENDAR.id ? onCreate(NEW_CALENDAR) : onChoose(calendarId)
      }
      {...sheetProps}
    >
      {sections.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title={t('sync.noCalendars.title')}
          message={t('sync.noCalendars.message')}
        />
      )}
    </OptionSheet>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: theme.radii.pill },
});
