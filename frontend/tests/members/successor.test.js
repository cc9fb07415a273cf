import { screen } from '@testing-library/react-native';
import MemberEditorScreen from '../../src/screens/members/MemberEditorScreen';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildMember, buildPage } from '../helpers/records';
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

test('asks again if the chosen successor leaves the staff before the confirmation', async () => {
  await pressControl('radio', /Olga Petrova/);
  mockApi.onGet('/members').reply(200, buildPage([buildMember({ role: 'team', projectIds: [] })]));

  await emitSocketEvent('resource.changed', { resource: 'member', id: 'user-1' });

  expect(screen.getByText('Who takes over?')).toBeOnTheScreen();
  expect(screen.queryByText('Remove this member?')).toBeNull();
});
