import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useGetMeetingQuery } from '../../api/meeting.api';
import EditorScreen from '../../components/forms/EditorScreen';
import MeetingForm from '../../components/meetings/MeetingForm';

export default function MeetingEditorScreen({ route }) {
  const { t } = useTranslation();
  const { meetingId, ...presets } = route.params ?? {};
  const query = useGetMeetingQuery(meetingId ?? skipToken);

  if (!meetingId) return <MeetingForm presets={presets} />;

  return (
    <EditorScreen query={query} title={t('meetings.editMeeting')} notFoundTitle={t('meetings.notFound')}>
      {(meeting) => <MeetingForm meeting={meeting} />}
    </EditorScreen>
  );
}
