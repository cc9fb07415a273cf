import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createFakeSystemActions } from '../../../dev/fakes/fakeSystemActions';
import { advanceTime, runAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { getCurrentRoute } from '../helpers/renderScreen';
import { mockPanelSwitch, signInAs } from '../helpers/sessionSteps';

const ACCEPT_URL = '/auth/invite/accept';
const INVITE_URL = 'kwitek://invite?code=K7MQ4XRD&emailToken=a1b2';
const TICKET_URL = 'kwitek://ticket?panelId=panel-1&targetId=ticket-7';
const OTHER_PANEL_TICKET_URL = 'kwitek://ticket?panelId=panel-2&targetId=ticket-7';
const TICKET_ROUTE = { name: 'TicketDetail', params: { ticketId: 'ticket-7' } };

async function startAppWithUrl(initialUrl, options) {
  const services = { ...createFakeServices(), systemActions: createFakeSystemActions({ initialUrl }) };
  const runtime = await renderApp({ services, ...options });
  await advanceTime();
  return runtime;
}

async function joinThroughLink(account) {
  await startAppWithUrl(INVITE_URL, { account: null });
  mockApi.onPost(ACCEPT_URL).reply(201, { token: 'token', ...account });
  mockApi.onGet('/me').reply(200, account);
  await enterText('Name', 'Anna');
  await enterText('Password', 'long enough');
  await pressButton('Accept invite');
}

test('opens the ticket of the link that started the app', async () => {
  await startAppWithUrl(TICKET_URL);

  expect(getCurrentRoute()).toMatchObject(TICKET_ROUTE);
});

test('opens a link while the app runs', async () => {
  const { services } = await renderApp();

  await runAndSettle(() => services.systemActions.emitUrlOpen(TICKET_URL));

  expect(getCurrentRoute()).toMatchObject(TICKET_ROUTE);
});

test('waits for a sign-in, switches panel and opens the ticket', async () => {
  const { store } = await startAppWithUrl(OTHER_PANEL_TICKET_URL, { account: null });
  expect(getCurrentRoute().name).toBe('SignIn');
  mockPanelSwitch(buildAccount({ panel: { id: 'panel-2' } }));

  await signInAs(store, buildAccount());
  await advanceTime();

  expect(getCurrentRoute()).toMatchObject(TICKET_ROUTE);
  expect(listRequests('GET', '/tickets/ticket-7')[0].headers.Authorization).toBe('Bearer token-panel-2');
});

test("says that the target is gone if its panel is not the user's", async () => {
  mockApi.onPost('/auth/switch-panel').reply(404, { code: 'not_found' });

  await startAppWithUrl(OTHER_PANEL_TICKET_URL);

  expect(screen.getByText('This no longer exists, or you have no access to it')).toBeOnTheScreen();
  expect(listRequests('POST', '/auth/switch-panel')).toHaveLength(1);
});

test("sends an invite link's code and emailToken", async () => {
  await joinThroughLink(buildAccount({ role: 'team' }));

  expect(listRequests('POST', ACCEPT_URL)).toMatchObject([
    { body: { code: 'K7MQ-4XRD', emailToken: 'a1b2' } },
  ]);
});

test.each([
  [['project-1'], 'ProjectDetail'],
  [['project-1', 'project-2'], 'Projects'],
])('leads a client who joins %j to %s', async (projectIds, expectedRouteName) => {
  await joinThroughLink(buildAccount({ role: 'client', projectIds }));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('asks no name if the invited address has an account', async () => {
  await startAppWithUrl(`${INVITE_URL}&hasAccount=true`, { account: null });

  expect(getCurrentRoute().name).toBe('AcceptInvite');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('asks a signed-in user only for their password to accept an invite link', async () => {
  await startAppWithUrl(INVITE_URL);

  await enterText('Current password', 'long enough');
  await pressButton('Accept invite');

  expect(listRequests('POST', ACCEPT_URL)).toMatchObject([
    { body: { code: 'K7MQ-4XRD', emailToken: 'a1b2', email: 'olga@example.com' } },
  ]);
});

test('takes the code out of a link that is pasted into the code field', async () => {
  await startAppWithUrl(INVITE_URL, { account: null });

  await enterText('Invite code', 'https://kwitek.test/open#invite?code=ABCD2345&emailToken=a1b2');

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
});

test.each([
  ['signed out', { account: null }],
  ['signed in', {}],
])("fills in a reset link's code when %s", async (_state, options) => {
  await startAppWithUrl('kwitek://reset-password?code=012345&email=olga%40example.com', options);

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('012345');
});
