import * as goalService from '../services/goal.service.js';

export async function listGoals({ membership, input }, response) {
  response.json(await goalService.listGoals(membership, input.projectId));
}

export async function createGoal({ membership, input }, response) {
  const { projectId, ...fields } = input;
  response.status(201).json(await goalService.createGoal(membership, projectId, fields));
}

export async function updateGoal({ membership, input }, response) {
  const { goalId, ...fields } = input;
  response.json(await goalService.updateGoal(membership, goalId, fields));
}

export async function deleteGoal({ membership, input }, response) {
  await goalService.deleteGoal(membership, input.goalId);
  response.status(204).end();
}
