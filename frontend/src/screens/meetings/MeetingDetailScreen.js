import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { listCachedData } from '../../api/cacheUpdates';
import { useGetMeetingQuery } from '../../api/meeting.api';
import MeetingDetails from '../../components/meetings/MeetingDetails';
import MeetingMenu from '../../components/meetings/MeetingMenu';
import MeetingPreview from '../../components/meetings/MeetingPreview';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useActiveTarget } from '../../hooks/notifications/useActiveTarget';
import { useProject } from '../../hooks/projects/useProject';
import { selectMeetingPreview } from '../../store/sync/meetingSync.selectors';

function findCalendarItem(state, meetingId) {
  return listCachedData(state, 'listCalendarItems')
    .flat()
    .find(({ id }) => id === meetingId);
}

export default function MeetingDetailScreen({ route }) {
  const { meetingId } = route.params;
  const { t } = useTranslation();
  const query = useGetMeetingQuery(meetingId);
  const isNotFound = query.error?.status === 404;
  const meeting = isNotFound ? undefined : query.currentData;
  const preview = useSelector((state) => {
    if (meeting || isNotFound) return undefined;
    return selectMeetingPreview(state, meetingId) ?? findCalendarItem(state, meetingId);
  });
  const isArchived = useProject(meeting?.projectId).data?.archived ?? false;
  useActiveTarget(meetingId);

  const menu = meeting && <MeetingMenu meeting={meeting} isArchived={isArchived} />;

  return (
    <Screen header={<ScreenHeader title={t('calendar.types.meeting')} action={menu} />}>
      {preview ? (
        <MeetingPreview preview={preview} query={query} />
      ) : (
        <QueryState query={query} notFoundTitle={t('meetings.notFound')}>
          {() => <MeetingDetails meeting={meeting} isArchived={isArchived} onRefresh={query.refetch} />}
        </QueryState>
      )}
    </Screen>
  );
}
