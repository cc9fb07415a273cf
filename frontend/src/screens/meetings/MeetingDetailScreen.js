import { useTranslation } from 'react-i18next';
import { useGetMeetingQuery } from '../../api/meeting.api';
import MeetingDetails from '../../components/meetings/MeetingDetails';
import MeetingMenu from '../../components/meetings/MeetingMenu';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useActiveTarget } from '../../hooks/useActiveTarget';
import { useProject } from '../../hooks/useProject';

export default function MeetingDetailScreen({ route }) {
  const { meetingId } = route.params;
  const { t } = useTranslation();
  const query = useGetMeetingQuery(meetingId);
  const meeting = query.error?.status === 404 ? undefined : query.currentData;
  const isArchived = useProject(meeting?.projectId).data?.archived ?? false;
  useActiveTarget(meetingId);

  const menu = meeting && <MeetingMenu meeting={meeting} isArchived={isArchived} />;

  return (
    <Screen header={<ScreenHeader title={t('calendar.types.meeting')} action={menu} />}>
      <QueryState query={query} notFoundTitle={t('meetings.notFound')}>
        {() => <MeetingDetails meeting={meeting} isArchived={isArchived} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
