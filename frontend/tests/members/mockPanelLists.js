import { addDays } from 'date-fns';
import { mockApi } from '../helpers/mockApi';
import { buildAccount, buildMember, buildPage, buildProject } from '../helpers/records';

export function buildInvite(fields) {
  return {
    id: 'invite-1',
    panelId: 'panel-1',
    email: 'piotr@example.com',
    role: 'client',
    projectIds: ['project-1'],
    code: 'K7MQ4XRD',
    expiresAt: addDays(new Date(), 6).toISOString(),
    usedAt: null,
    ...fields,
  };
}

/** The panel has its owner, the client Anna, two active projects and the archived `project-3`. */
export function mockPanelLists({ projectIds = ['project-1'], invites = [] } = {}) {
  const owner = buildMember({ user: buildAccount().user, role: 'admin', projectIds: [] });
  const activeProjects = [buildProject(), buildProject({ id: 'project-2', name: 'Online shop' })];
  const archivedProjects = [buildProject({ id: 'project-3', name: 'Campaign', archived: true })];

  mockApi.onGet('/members').reply(200, buildPage([owner, buildMember({ projectIds })]));
  mockApi.onGet('/invites').reply(200, buildPage(invites));
  mockApi
    .onGet('/projects')
    .reply(({ params }) => [200, buildPage(params?.archived ? archivedProjects : activeProjects)]);
}
