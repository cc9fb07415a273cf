import { createOtherProject, createTestPanel } from './members.js';
import { createTestTicket, readBody } from './records.js';

/** Creates two projects with a client each, and a team member's ticket in the first. */
export async function createMoveScenario() {
  const panel = await createTestPanel();
  const ticket = await createTestTicket(panel.team, panel.project);
  return { ...panel, ...(await createOtherProject(panel.admin)), ticket };
}

export function requestMove({ admin, ticket, otherProject }, fields) {
  return admin.patch(`/tickets/${ticket.id}`).send({ projectId: otherProject.id, ...fields });
}

export async function getCounters(member, project) {
  const { openCount, doneCount } = await readBody(member.get(`/projects/${project.id}`));
  return { openCount, doneCount };
}
