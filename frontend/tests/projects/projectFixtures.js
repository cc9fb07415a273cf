import { mockApi } from '../helpers/mockApi';
import { buildPage, buildProject, buildWorkspace } from '../helpers/records';

export const WORKSPACES = [
  buildWorkspace(),
  buildWorkspace({ id: 'workspace-2', name: 'Internal', order: 1 }),
];
export const PROJECT_URL = '/projects/project-1';

export function mockWorkspaces(workspaces = WORKSPACES) {
  mockApi.onGet('/workspaces').reply(200, buildPage(workspaces));
}

export function mockProjectLists(projects) {
  mockApi.onGet('/projects').reply(({ params }) => {
    const isArchiveRequested = params?.archived ?? false;
    return [200, buildPage(projects.filter(({ archived }) => archived === isArchiveRequested))];
  });
}

/** Serves `project-1`, and applies each PATCH to it. */
export function mockProject(fields) {
  let project = buildProject(fields);
  mockApi.onGet(PROJECT_URL).reply(() => [200, project]);
  mockApi.onPatch(PROJECT_URL).reply(({ data }) => {
    project = { ...project, ...JSON.parse(data) };
    return [200, project];
  });
}
