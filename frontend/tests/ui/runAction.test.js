import { impactAsync } from 'expo-haptics';
import Toast from 'react-native-toast-message';
import { createClientError } from '../../src/api/apiError';
import { runAction } from '../../src/utils/runAction';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('react-native-toast-message', () => ({ show: jest.fn(), hide: jest.fn() }));

const sendFailingRequest = () => Promise.reject(createClientError('offline'));

beforeEach(() => jest.clearAllMocks());

test('confirms a success with a haptic and its text', async () => {
  expect(await runAction(() => Promise.resolve(), { successText: 'Saved' })).toBe(true);

  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(Toast.show.mock.calls).toMatchObject([[{ type: 'success', text1: 'Saved' }]]);
});

test('shows only the error of a failure', async () => {
  expect(await runAction(sendFailingRequest, { successText: 'Saved' })).toBe(false);

  expect(impactAsync).not.toHaveBeenCalled();
  expect(Toast.show.mock.calls).toMatchObject([[{ type: 'error' }]]);
});

test('hides the connection error of an earlier attempt', async () => {
  await runAction(sendFailingRequest);
  Toast.hide.mockClear();

  await runAction(() => Promise.resolve());

  expect(Toast.hide).toHaveBeenCalled();
});

test('keeps the refusal of an earlier action', async () => {
  await runAction(() => Promise.reject({ status: 403, code: 'not_allowed' }));
  Toast.hide.mockClear();

  await runAction(() => Promise.resolve());

  expect(Toast.hide).not.toHaveBeenCalled();
});

test('shows no error for a request that the end of the session aborted', async () => {
  await runAction(() => Promise.reject({ name: 'AbortError', message: 'Aborted' }));

  expect(Toast.show).not.toHaveBeenCalled();
});

test('gives an optimistic action one haptic, before the response', async () => {
  const action = runAction(() => Promise.resolve(), { isOptimistic: true });
  expect(impactAsync).toHaveBeenCalledTimes(1);

  await action;
  expect(impactAsync).toHaveBeenCalledTimes(1);
});
