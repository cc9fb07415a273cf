import authRoutes from '../../src/navigation/routes/auth.routes';
import { mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';

export function renderAuthScreen(routeName, params) {
  return renderScreen(authRoutes[routeName], { account: null, routes: authRoutes, params });
}

export function mockAuthentication(url) {
  mockApi.onPost(url).reply(200, { token: 'new-token', ...buildAccount() });
}
