import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteGoalMutation, useListGoalsQuery } from '../../api/goal.api';
import GoalForm from '../../components/goals/GoalForm';
import NotFoundState from '../../components/ui/NotFoundState';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function GoalEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, goalId } = route.params;
  const goalsQuery = useListGoalsQuery(projectId, { skip: !goalId });
  const [deleteGoal, { isSuccess: isDeleted }] = useDeleteGoalMutation();
  const goal = goalsQuery.currentData?.find(({ id }) => id === goalId);

  // As an effect, this runs after `isDeleted` has unmounted the form and its DiscardGuard.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return null;
  if (!goalId || goal) {
    return <GoalForm projectId={projectId} goal={goal} onDelete={() => deleteGoal(goalId).unwrap()} />;
  }

  return (
    <Screen header={<ScreenHeader title={t('goals.edit')} hasCloseButton />}>
      <QueryState query={goalsQuery}>{() => <NotFoundState title={t('goals.notFound')} />}</QueryState>
    </Screen>
  );
}
