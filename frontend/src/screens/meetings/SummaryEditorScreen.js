import { useTranslation } from 'react-i18next';
import { useGetMeetingQuery } from '../../api/meeting.api';
import EditorScreen from '../../components/forms/EditorScreen';
import SummaryForm from '../../components/meetings/SummaryForm';

export default function SummaryEditorScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetMeetingQuery(route.params.meetingId);

  return (
    <EditorScreen query={query} title={t('meetings.summary.title')} notFoundTitle={t('meetings.notFound')}>
      {(meeting) => <SummaryForm meeting={meeting} />}
    </EditorScreen>
  );
}
