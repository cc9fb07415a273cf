import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { switchPanel } from '../../src/services/auth/session.thunks';
import { queueMessage } from '../../src/services/messages/offlineQueue.thunks';
import { selectPanelId } from '../../src/store/auth/session.slice';
import { selectUnsentItems } from '../../src/store/messages/unsent.selectors';
import { closeSocket, runAndSettle } from '../helpers/deviceEvents';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { renderComponent } from '../helpers/renderScreen';
import { signInAs, signOutUser } from '../helpers/sessionSteps';

const EXPLANATION_TITLE = 'You were signed out';

function requestPanelSwitch(store) {
  return runAndSettle(() => store.dispatch(switchPanel('panel-2')).catch(noop));
}

test('explains a revoked token on the sign-in screen and fills in the address, also after a restart', async () => {
  const { restartApp } = await renderApp();
  await closeSocket(4401);

  await restartApp();

  expect(screen.getByText(EXPLANATION_TITLE)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('olga@example.com')).toBeOnTheScreen();
});

test('shows no explanation after a later sign-in and sign-out', async () => {
  const { store } = await renderApp();
  await closeSocket(4401);

  await signInAs(store, buildAccount());
  await signOutUser(store);

  expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
});

describe('when the token is revoked after a failed panel switch', () => {
  let store;

  beforeEach(async () => {
    mockApi.onPost(/\/(messages|switch-panel)$/).networkError();
    ({ store } = await renderApp());
    const message = { threadType: 'chat', threadId: 'project-1', content: { text: 'Unsent' } };
    await runAndSettle(() => store.dispatch(queueMessage(message)));
    await requestPanelSwitch(store);
    await closeSocket(4401);
  });

  test('explains the sign-out', () => {
    expect(screen.getByText(EXPLANATION_TITLE)).toBeOnTheScreen();
  });

  test('keeps the queue for the next sign-in', async () => {
    await signInAs(store, buildAccount({ panel: { id: 'panel-2' } }));
    expect(selectUnsentItems(store.getState())).toMatchObject([{ text: 'Unsent', status: 'pending' }]);
  });
});

test.each([
  ['the old socket closes', () => closeSocket(4401)],
  ['a concurrent switch is rejected', requestPanelSwitch],
])('stays signed in when %s before the response to a panel switch', async (description, rejectOldToken) => {
  const { waitForReply, sendReply } = createDeferredReply();
  mockApi.onPost('/auth/switch-panel').replyOnce(waitForReply);
  mockApi.onPost('/auth/switch-panel').replyOnce(401, { code: 'unauthenticated' });
  const { store } = await renderComponent(null);
  await requestPanelSwitch(store);

  await rejectOldToken(store);
  expect(selectPanelId(store.getState())).toBe('panel-1');

  await runAndSettle(() =>
    sendReply(200, { token: 'second-token', ...buildAccount({ panel: { id: 'panel-2' } }) }),
  );
  expect(selectPanelId(store.getState())).toBe('panel-2');
});
