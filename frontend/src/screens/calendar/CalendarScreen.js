import { canCreateMeetings } from '@kwitek/common';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useListProjectsQuery } from '../../api/project.api';
import AgendaView from '../../components/calendar/AgendaView';
import CalendarToolbar from '../../components/calendar/CalendarToolbar';
import MonthView from '../../components/calendar/MonthView';
import TodayButton from '../../components/calendar/TodayButton';
import WeekView from '../../components/calendar/WeekView';
import ProposalTray from '../../components/meetings/ProposalTray';
import IconButton from '../../components/ui/IconButton';
import TabScreen from '../../components/ui/TabScreen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMembership } from '../../hooks/useMembership';
import { calendarOnlyMineChanged, selectIsCalendarOnlyMine } from '../../store/settings/preferences.slice';
import { getDayKey } from '../../utils/calendar/calendarDays';
import { getItemRoute } from '../../utils/calendar/calendarItems';
import { getDefaultStart } from '../../utils/meetings/meetingForm';

const VIEWS = { month: MonthView, week: WeekView, agenda: AgendaView };
const VIEW_NAMES = Object.keys(VIEWS);

export default function CalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const dispatch = useDispatch();
  const isOnlyMine = useSelector(selectIsCalendarOnlyMine);
  const canCreate = canCreateMeetings(useMembership());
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
  // A client asks for a call instead, which needs a project.
  const editorName = canCreate ? 'MeetingEditor' : 'ProposalEditor';
  const canPlan = canCreate || projects.length > 0;

  const openItem = useCallback((item) => navigation.navigate(...getItemRoute(item)), [navigation]);
  const planMeeting = useCallback(
    (start) => navigation.navigate(editorName, { startAt: start.toISOString(), projectId }),
    [editorName, navigation, projectId],
  );
  const setOnlyMine = useCallback((value) => dispatch(calendarOnlyMineChanged(value)), [dispatch]);

  function clearFilters() {
    setFilterProjectId(null);
    setOnlyMine(false);
  }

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
          label={canCreate ? t('meetings.newMeeting') : t('proposals.askForCall')}
          onPress={() => planMeeting(getDefaultStart(selectedDayKey, now))}
        />
      )}
    </>
  );

  return (
    <TabScreen title={t('common.tabs.calendar')} actions={actions}>
      <ProposalTray />
      <CalendarToolbar
        viewNames={VIEW_NAMES}
        viewName={viewName}
        projects={projects}
        selectedProject={selectedProject}
        isOnlyMine={isOnlyMine}
        onChangeOnlyMine={setOnlyMine}
        onChangeView={setViewName}
        onChangeProject={setFilterProjectId}
      />
      <CalendarView
        key={viewKey}
        now={now}
        selectedDayKey={selectedDayKey}
        projectId={projectId}
        isFiltered={isOnlyMine || projectId !== null}
        onSelectDay={setChosenDayKey}
        onClearFilter={clearFilters}
        onOpenItem={openItem}
        onPlan={canPlan ? planMeeting : undefined}
      />
    </TabScreen>
  );
}
