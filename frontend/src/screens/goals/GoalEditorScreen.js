import { useTranslation } from 'react-i18next';
import { useListGoalsQuery } from '../../api/goal.api';
import GoalForm from '../../components/goals/GoalForm';
import NotFoundState from '../../components/ui/NotFoundState';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function GoalEditorScreen({ route }) {
  const { t } = useTranslation();
  const { projectId, goalId } = route.params;
  const goalsQuery = useListGoalsQuery(projectId, { skip: !goalId });
  const goal = goalsQuery.currentData?.find(({ id }) => id === goalId);

  if (!goalId || goal) return <GoalForm projectId={projectId} goal={goal} />;

  return (
    <Screen header={<ScreenHeader title={t('goals.edit')} hasCloseButton />}>
      <QueryState query={goalsQuery}>{() => <NotFoundState />}</QueryState>
    </Screen>
  );
}
