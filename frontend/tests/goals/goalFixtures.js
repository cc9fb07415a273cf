import { mockApi } from '../helpers/mockApi';
import { buildPage } from '../helpers/records';

export const GOALS_URL = '/projects/project-1/goals';
export const GOAL_URL = '/goals/goal-1';

export function buildGoal(fields) {
  return {
    id: 'goal-1',
    projectId: 'project-1',
    title: 'Content freeze',
    description: null,
    deadline: '2027-01-12T12:00:00.000Z',
    done: false,
    ...fields,
  };
}

export function mockGoals(goals) {
  mockApi.onGet(GOALS_URL).reply(200, buildPage(goals));
}
