import { screen } from '@testing-library/react-native';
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

/** The response to the first attempt, for `project-1`, is lost. Its key then returns `storedFields`. */
async function sendWithoutResponse(storedFields) {
  mockApi.onPost('/invites').timeoutOnce();
  mockApi.onPost('/invites').replyOnce(201, buildInvite(storedFields));
  mockApi
    .onPost('/invites')
    .reply(({ data }) => [201, buildInvite({ ...JSON.parse(data), id: 'invite-2', code: 'ABCD2345' })]);
  await renderFilledEditor(['project-1']);
  await pressButton('Send invite');
}

test.each([
  [{ usedAt: '2027-01-12T08:00:00.000Z' }, /^piotr@example.com has already accepted/],
  [{ isMerged: true }, /another invite for piotr@example.com/],
  [{ isMerged: true, projectIds: ['project-1', 'project-2'] }, /another invite for piotr@example.com/],
  [{ isMerged: false, projectIds: ['project-1', 'project-2'] }, /another invite for piotr@example.com/],
])(
  'invites the corrected address, and keeps and reports a first invite with %j',
  async (storedFields, warningPattern) => {
    await sendWithoutResponse(storedFields);

    await enterText('E-mail', 'pawel@example.com');
    await pressButton('Send invite');

    expect(listRequests('DELETE', INVITE_URL)).toEqual([]);
    expect(screen.getByText('ABCD-2345')).toBeOnTheScreen();
    expect(screen.getByText(warningPattern)).toBeOnTheScreen();
  },
);

test('replaces the invite that the first attempt created when a retry changes its projects', async () => {
  mockApi.onDelete(INVITE_URL).reply(204);
  await sendWithoutResponse({ isMerged: false });

  await pressControl('checkbox', /Online shop/);
  await pressButton('Send invite');

  expect(listRequests('DELETE', INVITE_URL)).toMatchObject([{ params: undefined }]);
  expect(screen.getByText('ABCD-2345')).toBeOnTheScreen();
});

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
