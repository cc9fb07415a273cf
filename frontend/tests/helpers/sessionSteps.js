import { signIn, signOut, switchPanel } from '../../src/services/auth/session.thunks';
import { runAndSettle } from './deviceEvents';
import { mockApi } from './mockApi';

export function signInAs(store, account) {
  mockApi.onPost('/auth/login').reply(200, { token: 'next-token', ...account });
  mockApi.onGet('/me').reply(200, account);
  return runAndSettle(() => store.dispatch(signIn({ email: account.user.email, password: 'password' })));
}

export function mockPanelSwitch(account) {
  mockApi.onPost('/auth/switch-panel').reply(() => {
    mockApi.onGet('/me').reply(200, account);
    return [200, { token: `token-${account.panel.id}`, ...account }];
  });
}

export function switchToPanel(store, account) {
  mockPanelSwitch(account);
  return runAndSettle(() => store.dispatch(switchPanel(account.panel.id)));
}

export function signOutUser(store) {
  return runAndSettle(() => store.dispatch(signOut()));
}
