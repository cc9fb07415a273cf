import { useTranslation } from 'react-i18next';
import EditorScreen from '../../components/forms/EditorScreen';
import EditProjectForm from '../../components/projects/EditProjectForm';
import NewProjectForm from '../../components/projects/NewProjectForm';
import { useProject } from '../../hooks/projects/useProject';

export default function ProjectEditorScreen({ route }) {
  const { projectId, workspaceId } = route.params ?? {};
  const { t } = useTranslation();
  const query = useProject(projectId);

  if (!projectId) return <NewProjectForm initialWorkspaceId={workspaceId} />;

  return (
    <EditorScreen query={query} title={t('projects.editProject')} notFoundTitle={t('projects.notFound')}>
      {(project) => <EditProjectForm project={project} />}
    </EditorScreen>
  );
}
