import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteGoalMutation, useListGoalsQuery } from '../../api/goal.api';
import EditorScreen from '../../components/forms/EditorScreen';
import GoalForm from '../../components/goals/GoalForm';

export default function GoalEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, goalId } = route.params;
  const goalsQuery = useListGoalsQuery(projectId, { skip: !goalId });
  const [deleteGoal, { isSuccess: isDeleted }] = useDeleteGoalMutation();

  // As an effect, this runs after `isDeleted` has unmounted the form and its DiscardGuard.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return null;
  if (!goalId) return <GoalForm projectId={projectId} />;

  return (
    <EditorScreen
      query={goalsQuery}
      findRecord={(goals) => goals.find(({ id }) => id === goalId)}
      title={t('goals.edit')}
      notFoundTitle={t('goals.notFound')}
    >
      {(goal) => <GoalForm projectId={projectId} goal={goal} onDelete={() => deleteGoal(goalId).unwrap()} />}
    </EditorScreen>
  );
}
