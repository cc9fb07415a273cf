import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { setStringAsync } from 'expo-clipboard';
import InviteEditorScreen from '../../src/screens/members/InviteEditorScreen';
import MembersScreen from '../../src/screens/members/MembersScreen';
import { advanceTime } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { renderScreen } from '../helpers/renderScreen';
import { buildInvite, mockPanelLists } from './memberFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const PAST_DATE = '2027-01-01T00:00:00.000Z';

async function submitInvite(email, params) {
  mockPanelLists();
  await renderScreen(InviteEditorScreen, { params });
  await enterText('E-mail', email);
  await pressButton('Send invite');
}

async function openInviteSheet(invite = buildInvite()) {
  mockPanelLists({ invites: [invite] });
  const runtime = await renderScreen(MembersScreen);
  await pressButton(/piotr@example.com/);
  return runtime;
}

test('invites a client to the preselected project', async () => {
  mockApi.onPost('/invites').reply(201, buildInvite());

  await submitInvite('piotr@example.com', { projectIds: ['project-1'] });

  expect(listRequests('POST', '/invites')[0].body).toEqual({
    email: 'piotr@example.com',
    role: 'client',
    projectIds: ['project-1'],
    idempotencyKey: expect.any(String),
  });
});

test('shows the code of a sent invite', async () => {
  mockApi.onPost('/invites').reply(201, buildInvite());

  await submitInvite('piotr@example.com');

  expect(screen.getByText('K7MQ-4XRD')).toBeOnTheScreen();
});

test('sends no request for an invalid address', async () => {
  await submitInvite('piotr@');

  expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
  expect(listRequests('POST', '/invites')).toEqual([]);
});

test('keeps the form when the address belongs to a member', async () => {
  mockApi.onPost('/invites').reply(409, { code: 'already_member' });

  await submitInvite('anna@example.com');

  expect(screen.getByRole('alert', { name: 'This person is already in the panel' })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('anna@example.com');
});

test('lists an invite with its code and remaining days', async () => {
  mockPanelLists({ invites: [buildInvite()] });

  await renderScreen(MembersScreen);

  expect(screen.getByText('K7MQ-4XRD · expires in 6 days')).toBeOnTheScreen();
});

test('lists the invites on Retry after their request failed', async () => {
  mockPanelLists();
  mockApi.onGet('/invites').reply(500, { code: 'internal_error' });
  await renderScreen(MembersScreen);
  mockPanelLists({ invites: [buildInvite()] });

  await pressButton(/Retry/);

  expect(screen.getByText('piotr@example.com')).toBeOnTheScreen();
});

test('marks an invite as expired while the list is open', async () => {
  mockPanelLists({ invites: [buildInvite({ expiresAt: addMinutes(new Date(), 1).toISOString() })] });
  await renderScreen(MembersScreen);
  expect(screen.getByText('K7MQ-4XRD · expires soon')).toBeOnTheScreen();

  await advanceTime(millisecondsInMinute);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('copies the code', async () => {
  await openInviteSheet();

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('K7MQ-4XRD');
});

test('shares the panel name, the address, the link, the steps and the code', async () => {
  const { services } = await openInviteSheet();

  await pressButton('Share');

  expect(services.systemActions.sharedTexts).toEqual([
    'Join Northline Studio on Kwitek as piotr@example.com:\nhttps://kwitek.test/open#invite?code=K7MQ4XRD\n\nOr install the app, tap “I have an invite code” and enter K7MQ-4XRD',
  ]);
});

test('hides the code of an expired invite', async () => {
  await openInviteSheet(buildInvite({ expiresAt: PAST_DATE }));

  expect(screen.queryByText(/K7MQ-4XRD/)).toBeNull();
});

test('shows the new code after an expired invite is resent', async () => {
  const renewedInvite = buildInvite({ code: 'ABCD2345' });
  mockApi.onPost('/invites/invite-1/resend').reply(200, renewedInvite);
  await openInviteSheet(buildInvite({ expiresAt: PAST_DATE }));
  mockPanelLists({ invites: [renewedInvite] });

  await pressButton(/Send a new code/);

  expect(screen.getByText('ABCD-2345')).toBeOnTheScreen();
});

describe('Revoke invite', () => {
  beforeEach(async () => {
    mockApi.onDelete('/invites/invite-1').reply(204);
    await openInviteSheet();
    await pressButton(/Revoke invite/);
  });

  test('sends no request before the confirmation', () => {
    expect(listRequests('DELETE', '/invites/invite-1')).toHaveLength(0);
  });

  test('revokes the invite once confirmed', async () => {
    await pressButton('Revoke invite');
    expect(listRequests('DELETE', '/invites/invite-1')).toHaveLength(1);
  });
});
