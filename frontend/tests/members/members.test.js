import { screen } from '@testing-library/react-native';
import { SIGNED_IN_ROUTES } from '../../src/navigation/routes';
import { pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildMember, buildProject } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { mockProjectLists } from '../projects/projectFixtures';
import { buildInvite, mockPanelLists } from './memberFixtures';

const MEMBER_URL = '/members/user-anna';

function renderEditor(listOptions, userId = 'user-anna') {
  mockPanelLists(listOptions);
  return renderScreen(SIGNED_IN_ROUTES.MemberEditor, { params: { userId } });
}

test.each([
  { projectIds: [], expectedText: 'No projects' },
  { projectIds: ['project-1', 'project-3'], expectedText: 'Website, Campaign' },
  { projectIds: ['project-1', 'project-2', 'project-3'], expectedText: '3 projects' },
])('describes a client as "$expectedText"', async ({ projectIds, expectedText }) => {
  mockPanelLists({ projectIds });

  await renderScreen(SIGNED_IN_ROUTES.Members);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('offers no editor for the owner', async () => {
  mockPanelLists();

  await renderScreen(SIGNED_IN_ROUTES.Members);

  expect(screen.getByText('Olga Petrova')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Olga Petrova/ })).toBeNull();
});

test('opens the editor of a pressed member', async () => {
  mockPanelLists();
  await renderScreen(SIGNED_IN_ROUTES.Members, { routes: SIGNED_IN_ROUTES });

  await pressButton(/Anna Kowalska/);

  expect(getCurrentRoute()).toMatchObject({ name: 'MemberEditor', params: { userId: 'user-anna' } });
});

test.each([
  { projectIds: ['project-1'], expectedIds: ['project-1'] },
  { projectIds: ['project-1', 'project-2'], expectedIds: [] },
])('preselects $expectedIds of $projectIds for a new invite', async ({ projectIds, expectedIds }) => {
  mockProjectLists(projectIds.map((id) => buildProject({ id })));
  await renderScreen(SIGNED_IN_ROUTES.Members);

  await pressButton('Invite');

  expect(getCurrentRoute()).toMatchObject({ name: 'InviteEditor', params: { projectIds: expectedIds } });
});

test('replaces the member list for a user who is not an admin', async () => {
  mockPanelLists();

  await renderScreen(SIGNED_IN_ROUTES.Members, { role: 'team' });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('sends role and projectIds together when a project is added', async () => {
  mockApi.onPatch(MEMBER_URL).reply(200, buildMember());
  await renderEditor();

  await pressControl('checkbox', /Online shop/);
  await pressButton('Save');

  expect(listRequests('PATCH', MEMBER_URL)[0].body).toEqual({
    role: 'client',
    projectIds: ['project-1', 'project-2'],
    expectedValues: { role: 'client', projectIds: ['project-1'] },
  });
});

test('offers no archived project that the client does not have', async () => {
  await renderEditor();

  expect(screen.queryByRole('checkbox', { name: /Campaign/ })).toBeNull();
});

test("keeps a client's archived project listed after it is deselected", async () => {
  await renderEditor({ projectIds: ['project-3'] });

  await pressControl('checkbox', /Campaign/);

  expect(screen.getByRole('checkbox', { name: /Campaign/ })).not.toBeChecked();
});

test('shows the plan limit under the role', async () => {
  mockApi
    .onPatch(MEMBER_URL, expect.objectContaining({ role: 'team' }))
    .reply(403, { code: 'staff_limit_reached', limit: 10 });
  await renderEditor();

  await pressControl('radio', 'Team');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /allows 10 team members/ })).toBeOnTheScreen();
});

test('removes a member after confirmation, even with unsaved changes', async () => {
  mockApi.onDelete(MEMBER_URL).reply(204);
  await renderEditor();
  await pressControl('radio', 'Team');

  await pressButton(/Remove from panel/);
  await pressButton('Remove');

  expect(listRequests('DELETE', MEMBER_URL)).toHaveLength(1);
  expect(getCurrentRoute().name).toBe('Tabs');
});

describe('invite expiry warning', () => {
  const WARNING_PATTERN = /open invites will expire/;

  test('appears when an admin is demoted', async () => {
    await renderEditor({ role: 'admin', projectIds: [], invites: [buildInvite()] });
    expect(screen.queryByText(WARNING_PATTERN)).toBeNull();

    await pressControl('radio', 'Team');

    expect(screen.getByText(WARNING_PATTERN)).toBeOnTheScreen();
  });

  test.each([
    { role: 'admin', hasInvite: true, expectedCount: 1 },
    { role: 'admin', hasInvite: false, expectedCount: 0 },
    { role: 'team', hasInvite: true, expectedCount: 0 },
  ])(
    'appears $expectedCount times on removal for role $role, hasInvite $hasInvite',
    async ({ role, hasInvite, expectedCount }) => {
      await renderEditor({ role, projectIds: [], invites: hasInvite ? [buildInvite()] : [] });

      await pressButton(/Remove from panel/);
      await pressControl('radio', /Nobody/);

      expect(screen.queryAllByText(WARNING_PATTERN)).toHaveLength(expectedCount);
    },
  );
});

test('shows the deleted state for a user who is no longer a member', async () => {
  await renderEditor({}, 'user-removed');

  expect(screen.getByText('No longer a member')).toBeOnTheScreen();
});
