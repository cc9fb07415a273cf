import { addDays } from 'date-fns/addDays';
import { mockApi } from '../helpers/mockApi';
import { buildAccount, buildMember, buildPage, buildProject } from '../helpers/records';
import { mockProjectLists } from '../projects/projectFixtures';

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
    isExpired: false,
    mailStatus: 'sent',
    ...fields,
  };
}

/** The panel has its owner, the member Anna, two active projects and the archived `project-3`. */
export function mockPanelLists({ role = 'client', projectIds = ['project-1'], invites = [] } = {}) {
  const owner = buildMember({ user: buildAccount().user, role: 'admin', projectIds: [] });

  mockApi.onGet('/members').reply(200, buildPage([owner, buildMember({ role, projectIds })]));
  mockApi.onGet('/invites').reply(200, buildPage(invites));
  mockProjectLists([
    buildProject(),
    buildProject({ id: 'project-2', name: 'Online shop' }),
    buildProject({ id: 'project-3', name: 'Campaign', archived: true }),
  ]);
}
