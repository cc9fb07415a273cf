import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useGetMeetingQuery } from '../../api/meeting.api';
import MeetingForm from '../../components/meetings/MeetingForm';
import QueryScreen from '../../components/ui/QueryScreen';

export default function MeetingEditorScreen({ route }) {
  const { t } = useTranslation();
  const { meetingId, ...presets } = route.params ?? {};
  const query = useGetMeetingQuery(meetingId ?? skipToken);

  if (!meetingId) return <MeetingForm presets={presets} />;

  return (
    <QueryScreen
      query={query}
      title={t('meetings.editMeeting')}
      notFoundTitle={t('meetings.notFound')}
      hasCloseButton
    >
      {(meeting) => <MeetingForm meeting={meeting} />}
    </QueryScreen>
  );
}
