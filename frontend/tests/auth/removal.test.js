import { screen } from '@testing-library/react-native';
import { queueMessage } from '../../src/services/messages/offlineQueue.thunks';
import { closeSocket, runAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { renderApp } from '../helpers/renderApp';

const REMOVAL = { reason: 'removed', panelName: 'Northline Studio' };
const NOTICE = 'You were removed from “Northline Studio”';

let runtime;

beforeEach(async () => {
  mockApi.onPost(/\/messages$/).reply(500, { code: 'internal_error' });
  runtime = await renderApp();
  const message = { threadType: 'chat', threadId: 'project-1', content: { text: 'Unsent reply' } };
  await runAndSettle(() => runtime.store.dispatch(queueMessage(message)));
  mockApi.onGet('/me').reply(401, { code: 'unauthenticated', ...REMOVAL });
  mockApi.onPost('/auth/login').reply(403, { code: 'no_panel', ...REMOVAL });
  await closeSocket(4401);
});

async function submitPassword() {
  await enterText('Password', 'pass phrase');
  await pressButton('Sign in');
}

test('names the panel on the sign-in screen, also after a restart', async () => {
  await runtime.restartApp();

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('names the panel to an account that has no other', async () => {
  await submitPassword();

  expect(screen.getByText(/“Northline Studio” and have no other panel/)).toBeOnTheScreen();
});

test('deletes the account with the typed credentials, and what the phone kept for it', async () => {
  mockApi.onPost('/auth/account/delete').reply(204);
  await submitPassword();
  expect(JSON.stringify(runtime.store.getState())).toContain('Unsent reply');

  await pressButton('Delete account');
  await pressButton('Delete my account');

  expect(listRequests('POST', '/auth/account/delete')[0].body).toEqual({
    email: 'olga@example.com',
    password: 'pass phrase',
  });
  expect(JSON.stringify(runtime.store.getState())).not.toMatch(/Unsent reply|olga@example.com/);
});
