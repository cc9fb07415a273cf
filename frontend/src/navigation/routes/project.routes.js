import ProjectDetailScreen from '../../screens/projects/ProjectDetailScreen';
import ProjectEditorScreen from '../../screens/projects/ProjectEditorScreen';
import WorkspacesScreen from '../../screens/workspaces/WorkspacesScreen';
import { withAdminGuard } from '../withAdminGuard';

export default {
  ProjectDetail: ProjectDetailScreen,
  ProjectEditor: withAdminGuard(ProjectEditorScreen),
  Workspaces: withAdminGuard(WorkspacesScreen),
};
