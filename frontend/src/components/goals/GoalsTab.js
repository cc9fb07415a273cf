import { canCompleteGoals, canManageGoals } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListGoalsQuery, useUpdateGoalMutation } from '../../api/goal.api';
import { useSeenNotifications } from '../../hooks/notifications/useSeenNotifications';
import { useMembership } from '../../hooks/useMembership';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { runAction } from '../../utils/runAction';
import LinkedText from '../messages/LinkedText';
import BottomSheet from '../ui/BottomSheet';
import EmptyState from '../ui/EmptyState';
import FloatingButton from '../ui/FloatingButton';
import QueryState from '../ui/QueryState';
import GoalCard from './GoalCard';
import GoalList from './GoalList';

export default function GoalsTab({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const goalsQuery = useListGoalsQuery(project.id);
  const refreshControl = useRefreshControl(goalsQuery.refetch);
  const [updateGoal] = useUpdateGoalMutation();
  const [viewedGoal, setViewedGoal] = useState(null);
  const canManage = canManageGoals(membership) && !project.archived;
  const canComplete = canCompleteGoals(membership) && !project.archived;
  const hasFloatingButton = canManage && goalsQuery.currentData?.length > 0;
  useSeenNotifications({ projectId: project.id, template: 'goal_due' }, goalsQuery.isSuccess);

  const openEditor = useCallback(
    (goal) => navigation.navigate('GoalEditor', { projectId: project.id, goalId: goal?.id }),
    [navigation, project.id],
  );

  const toggleGoal = useCallback(
    (goal) => {
      runAction(() => updateGoal({ goalId: goal.id, done: !goal.done }).unwrap(), { isOptimistic: true });
    },
    [updateGoal],
  );

  function renderGoal(goal) {
    const openDescription = goal.description ? setViewedGoal : undefined;
    return (
      <GoalCard
        goal={goal}
        onOpen={canManage ? openEditor : openDescription}
        onToggle={canComplete ? toggleGoal : undefined}
      />
    );
  }

  const emptyHint = t(canManage ? 'goals.emptyAdminHint' : 'goals.emptyHint');
  const emptyState = (
    <EmptyState
      icon="flag-outline"
      color="violet"
      title={t(project.archived ? 'goals.emptyArchived' : 'goals.empty')}
      message={project.archived ? undefined : emptyHint}
      actionLabel={t('goals.new')}
      onAction={canManage ? openEditor : undefined}
    />
  );

  return (
    <QueryState query={goalsQuery}>
      {(goals) => (
        <>
          <GoalList
            goals={goals}
            renderGoal={renderGoal}
            hasFloatingButton={hasFloatingButton}
            refreshControl={refreshControl}
            ListEmptyComponent={emptyState}
          />
          {hasFloatingButton && <FloatingButton label={t('goals.new')} onPress={() => openEditor()} />}
          {viewedGoal && (
            <BottomSheet title={viewedGoal.title} onClose={() => setViewedGoal(null)}>
              <LinkedText text={viewedGoal.description} />
            </BottomSheet>
          )}
        </>
      )}
    </QueryState>
  );
}
