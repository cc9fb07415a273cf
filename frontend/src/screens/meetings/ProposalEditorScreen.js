import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useGetMeetingQuery } from '../../api/meeting.api';
import { useListProjectsQuery } from '../../api/project.api';
import EditorScreen from '../../components/forms/EditorScreen';
import ProposalForm from '../../components/meetings/ProposalForm';
import { useProject } from '../../hooks/projects/useProject';

export default function ProposalEditorScreen({ route }) {
  const { t } = useTranslation();
  const { meetingId, projectId, ...presets } = route.params;
  const meetingQuery = useGetMeetingQuery(meetingId ?? skipToken);
  const projectQuery = useProject(projectId);
  const projectsQuery = useListProjectsQuery(meetingId || projectId ? skipToken : undefined);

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

  return (
    <EditorScreen
      query={projectId ? projectQuery : projectsQuery}
      findRecord={(data) => (projectId || data.length > 0 ? data : null)}
      title={t('proposals.askForCall')}
      notFoundTitle={t('projects.notFound')}
    >
      {(data) => <ProposalForm projects={projectId ? [data] : data} presets={presets} />}
    </EditorScreen>
  );
}
