import GoalEditorScreen from '../../screens/goals/GoalEditorScreen';
import { withAdminGuard } from '../withAdminGuard';

export default { GoalEditor: withAdminGuard(GoalEditorScreen) };
