import ProjectDetailScreen from '../../screens/projects/ProjectDetailScreen';
import ProjectEditorScreen from '../../screens/projects/ProjectEditorScreen';
import WorkspacesScreen from '../../screens/workspaces/WorkspacesScreen';

export default {
  ProjectDetail: ProjectDetailScreen,
  ProjectEditor: ProjectEditorScreen,
  Workspaces: WorkspacesScreen,
};
