import { screen } from '@testing-library/react-native';
import MemberEditorScreen from '../../src/screens/members/MemberEditorScreen';
import { pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { mockPanelLists } from './memberFixtures';

const MEMBER_URL = '/members/user-anna';

beforeEach(async () => {
  mockApi.onDelete(MEMBER_URL).reply(204);
  mockPanelLists({ role: 'team', projectIds: [] });
  await renderScreen(MemberEditorScreen, { params: { userId: 'user-anna' } });
  await pressButton(/Remove from panel/);
});

test('does not offer the removed member as successor', () => {
  expect(screen.getByText('Who takes over?')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Anna/ })).toBeNull();
});

test.each([
  [/Olga Petrova/, /Olga Petrova takes over/, buildAccount().user.id],
  [/Nobody/, /become unassigned/, undefined],
])('confirms and sends the choice %s', async (optionPattern, messagePattern, expectedId) => {
  await pressControl('radio', optionPattern);
  expect(screen.getByText(messagePattern)).toBeOnTheScreen();

  await pressButton('Remove');

  expect(listRequests('DELETE', MEMBER_URL)[0].params).toEqual({ successorId: expectedId });
});
