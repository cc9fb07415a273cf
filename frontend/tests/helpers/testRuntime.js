import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createAppRuntime } from '../../src/services/appRuntime';
import { writeToken } from '../../src/services/auth/storedTokens';
import { signedIn } from '../../src/store/appEvents';
import { languageChosen } from '../../src/store/settings/preferences.slice';
import { mockApi } from './mockApi';
import { buildAccount } from './records';

export const API_URL = 'https://kwitek.test';
export const TEST_TOKEN = 'test-token';

/** Builds a restored runtime and signs `account` in. With `account: null` it keeps the stored session, if any. */
export async function createTestRuntime({
  role,
  account = buildAccount({ role }),
  services = createFakeServices(),
  language,
} = {}) {
  const runtime = createAppRuntime({ apiUrl: API_URL, services });
  await runtime.ready;

  if (language) runtime.store.dispatch(languageChosen(language));
  if (account) {
    mockApi.onGet('/me').reply(200, account);
    await writeToken(services.secureStorage, TEST_TOKEN);
    runtime.store.dispatch(signedIn({ token: TEST_TOKEN, account }));
  }
  return runtime;
}
