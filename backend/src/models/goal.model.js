import { getDatabaseTime } from './query.js';
import { whereVisibleTo } from './visibility.js';

const GOAL_COLUMNS = ['id', 'projectId', 'title', 'description', 'deadline', 'done'];

/** The caller must have checked that the project is visible. */
export function listGoals(connection, projectId) {
  return connection('goals').where({ projectId }).select(GOAL_COLUMNS).orderBy(['deadline', 'id']);
}

export function findVisibleGoal(connection, membership, goalId) {
  return connection('goals')
    .modify(whereVisibleTo, membership, 'goals')
    .where('id', goalId)
    .first(GOAL_COLUMNS);
}

export async function insertGoal(transaction, goal) {
  await transaction('goals').insert(goal);
}

/** `changes` must hold only values that differ from the stored ones. */
export async function updateGoal(transaction, goalId, changes) {
  const row = 'deadline' in changes ? { ...changes, deadlineSetAt: getDatabaseTime() } : changes;
  await transaction('goals').where('id', goalId).update(row);
}

export async function deleteGoal(transaction, goalId) {
  await transaction('goals').where('id', goalId).delete();
}
