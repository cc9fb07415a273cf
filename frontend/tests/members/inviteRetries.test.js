import InviteEditorScreen from '../../src/screens/members/InviteEditorScreen';
import MembersScreen from '../../src/screens/members/MembersScreen';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { renderScreen } from '../helpers/renderScreen';
import { buildInvite, mockPanelLists } from './memberFixtures';

const INVITE_URL = '/invites/invite-1';

async function renderFilledEditor(projectIds) {
  mockPanelLists();
  await renderScreen(InviteEditorScreen, { params: { projectIds } });
  await enterText('E-mail', 'piotr@example.com');
}

test.each([
  ['projects', ['project-1'], () => pressControl('checkbox', /Online shop/)],
  ['address', ['project-3', 'project-1'], () => enterText('E-mail', 'pawel@example.com')],
])(
  'keeps the code when a retry changes the %s of an invite that was stored with %j',
  async (description, projectIds, changeForm) => {
    mockApi.onPost('/invites').timeoutOnce();
    mockApi.onPost('/invites').reply(201, buildInvite({ projectIds }));
    mockApi.onDelete(INVITE_URL).reply(204);
    await renderFilledEditor(['project-1']);
    await pressButton('Send invite');

    await changeForm();
    await pressButton('Send invite');

    expect(listRequests('DELETE', INVITE_URL)).toMatchObject([{ params: { projectIds: 'project-1' } }]);
  },
);

test("keeps a resend's idempotencyKey until it gets a response", async () => {
  mockApi.onPost(`${INVITE_URL}/resend`).timeoutOnce();
  mockApi.onPost(`${INVITE_URL}/resend`).reply(200, buildInvite());
  mockPanelLists({ invites: [buildInvite()] });
  await renderScreen(MembersScreen);
  await pressButton(/piotr@example.com/);

  await pressButton(/Send the e-mail again/);
  await pressButton(/Send the e-mail again/);
  await pressButton(/Send the e-mail again/);

  const keys = listRequests('POST', `${INVITE_URL}/resend`).map(({ body }) => body.idempotencyKey);
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, false]);
});

test('lets a selected project that was deleted be deselected', async () => {
  await renderFilledEditor(['project-1', 'project-deleted']);

  await pressControl('checkbox', /This project is gone/);
  await pressButton('Send invite');

  expect(listRequests('POST', '/invites')[0].body.projectIds).toEqual(['project-1']);
});
