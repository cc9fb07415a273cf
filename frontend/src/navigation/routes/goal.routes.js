import GoalEditorScreen from '../../screens/goals/GoalEditorScreen';

export default { GoalEditor: GoalEditorScreen };
