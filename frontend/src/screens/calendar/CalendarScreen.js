import { canCreateMeetings } from '@kwitek/common';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListProjectsQuery } from '../../api/project.api';
import AgendaView from '../../components/calendar/AgendaView';
import CalendarToolbar from '../../components/calendar/CalendarToolbar';
import MonthView from '../../components/calendar/MonthView';
import TodayButton from '../../components/calendar/TodayButton';
import WeekView from '../../components/calendar/WeekView';
import IconButton from '../../components/ui/IconButton';
import TabScreen from '../../components/ui/TabScreen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMembership } from '../../hooks/useMembership';
import { getDayKey } from '../../utils/calendar/calendarDays';
import { getItemRoute } from '../../utils/calendar/calendarItems';
import { getDefaultStart } from '../../utils/meetings/meetingForm';

const VIEWS = { month: MonthView, week: WeekView, agenda: AgendaView };
const VIEW_NAMES = Object.keys(VIEWS);

export default function CalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const canPlan = canCreateMeetings(useMembership());
  const { data: projects = [] } = useListProjectsQuery();
  const [viewName, setViewName] = useState('month');
  const [filterProjectId, setFilterProjectId] = useState(null);
  // Null follows the current day, also when the app stays open past midnight.
  const [chosenDayKey, setChosenDayKey] = useState(null);
  // A new value remounts the view, which resets its scroll position.
  const [viewKey, setViewKey] = useState(0);

  // `chosenDayKey` is no longer a local midnight after the device changes its time zone.
  const selectedDayKey = getDayKey(chosenDayKey ?? now);
  // The filter ends when its project is archived, deleted or no longer shared.
  const selectedProject = projects.find(({ id }) => id === filterProjectId);
  const projectId = selectedProject?.id ?? null;
  const CalendarView = VIEWS[viewName];

  const openItem = useCallback((item) => navigation.navigate(...getItemRoute(item)), [navigation]);
  const planMeeting = useCallback(
    (start) => navigation.navigate('MeetingEditor', { startAt: start.toISOString(), projectId }),
    [navigation, projectId],
  );

  function showToday() {
    setChosenDayKey(null);
    setViewKey(viewKey + 1);
  }

  const actions = (
    <>
      <TodayButton onPress={showToday} />
      {canPlan && (
        <IconButton
          icon="add"
          variant="primary"
          label={t('meetings.newMeeting')}
          onPress={() => planMeeting(getDefaultStart(selectedDayKey, now))}
        />
      )}
    </>
  );

  return (
    <TabScreen title={t('common.tabs.calendar')} actions={actions}>
      <CalendarToolbar
        viewNames={VIEW_NAMES}
        viewName={viewName}
        projects={projects}
        selectedProject={selectedProject}
        onChangeView={setViewName}
        onChangeProject={setFilterProjectId}
      />
      <CalendarView
        key={viewKey}
        now={now}
        selectedDayKey={selectedDayKey}
        projectId={projectId}
        onSelectDay={setChosenDayKey}
        onClearFilter={() => setFilterProjectId(null)}
        onOpenItem={openItem}
        onPlan={canPlan ? planMeeting : undefined}
      />
    </TabScreen>
  );
}
