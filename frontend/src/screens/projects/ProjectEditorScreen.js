import { useTranslation } from 'react-i18next';
import EditProjectForm from '../../components/projects/EditProjectForm';
import NewProjectForm from '../../components/projects/NewProjectForm';
import QueryScreen from '../../components/ui/QueryScreen';
import { useProject } from '../../hooks/projects/useProject';

export default function ProjectEditorScreen({ route }) {
  const { projectId, workspaceId } = route.params ?? {};
  const { t } = useTranslation();
  const query = useProject(projectId);

  if (!projectId) return <NewProjectForm initialWorkspaceId={workspaceId} />;

  return (
    <QueryScreen
      query={query}
      title={t('projects.editProject')}
      notFoundTitle={t('projects.notFound')}
      hasCloseButton
    >
      {(project) => <EditProjectForm project={project} />}
    </QueryScreen>
  );
}
