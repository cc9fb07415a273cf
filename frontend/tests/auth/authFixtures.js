import { SIGNED_OUT_ROUTES } from '../../src/navigation/routes';
import { mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';

export function renderAuthScreen(routeName, params) {
  return renderScreen(SIGNED_OUT_ROUTES[routeName], { account: null, routes: SIGNED_OUT_ROUTES, params });
}

export function mockAuthentication(url) {
  mockApi.onPost(url).reply(200, { token: 'new-token', ...buildAccount() });
}
