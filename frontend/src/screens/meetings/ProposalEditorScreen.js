import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useGetMeetingQuery } from '../../api/meeting.api';
import { useListProjectsQuery } from '../../api/project.api';
import EditorScreen from '../../components/forms/EditorScreen';
import ProposalForm from '../../components/meetings/ProposalForm';

export default function ProposalEditorScreen({ route }) {
  const { t } = useTranslation();
  const { meetingId, projectId, ...presets } = route.params;
  const meetingQuery = useGetMeetingQuery(meetingId ?? skipToken);
  const projectsQuery = useListProjectsQuery(meetingId ? skipToken : undefined);

  if (meetingId) {
    return (
      <EditorScreen
        query={meetingQuery}
        title={t('proposals.anotherTime')}
        notFoundTitle={t('meetings.notFound')}
      >
        {(meeting) => <ProposalForm meeting={meeting} />}
      </EditorScreen>
    );
  }

  const isOffered = ({ id }) => !projectId || id === projectId;
  return (
    <EditorScreen
      query={projectsQuery}
      findRecord={(projects) => (projects.some(isOffered) ? projects : null)}
      title={t('proposals.askForCall')}
      notFoundTitle={t('projects.notFound')}
    >
      {(projects) => <ProposalForm projects={projects.filter(isOffered)} presets={presets} />}
    </EditorScreen>
  );
}
