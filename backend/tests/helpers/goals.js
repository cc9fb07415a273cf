import { readBody } from './records.js';

export const DEADLINE = '2090-01-10T12:00:00.000Z';

export function createTestGoal(admin, project, fields) {
  return readBody(
    admin
      .post(`/projects/${project.id}/goals`)
      .send({ title: 'Public launch', deadline: DEADLINE, ...fields }),
  );
}

export function updateTestGoal(member, goal, fields) {
  return readBody(member.patch(`/goals/${goal.id}`).send(fields));
}
