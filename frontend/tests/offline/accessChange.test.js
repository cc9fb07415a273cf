import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { api } from '../../src/api/baseApi';
import { cacheRecord } from '../../src/api/cacheUpdates';
import TicketEditorScreen from '../../src/screens/tickets/TicketEditorScreen';
import { CACHE_STORAGE_KEY } from '../../src/store/persistence';
import { advanceTime, emitSocketEvent, runAndSettle } from '../helpers/deviceEvents';
import { enterText } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildAccount, buildComment, buildPage, buildTicket } from '../helpers/records';
import { renderComponent, renderScreen } from '../helpers/renderScreen';
import { COMMENTS_URL } from '../messages/fakeCommentServer';
import { listShownTexts, renderThread } from '../messages/threadProbe';
import { CURRENT_USER } from '../tickets/ticketFixtures';

const ACCESS_CHANGE = { resource: 'access', id: 'user-1' };

function emitAccessEvent(projectIds = []) {
  mockApi.onGet('/me').reply(200, buildAccount({ role: 'client', projectIds }));
  return emitSocketEvent('resource.changed', ACCESS_CHANGE);
}

function emitAccessEventWithFailingAccount() {
  mockApi.onGet('/me').networkError();
  return emitSocketEvent('resource.changed', ACCESS_CHANGE);
}

function refetchAccountWithoutProjects(store) {
  mockApi.onGet('/me').reply(200, buildAccount({ role: 'client', projectIds: [] }));
  return runAndSettle(() => store.dispatch(api.endpoints.getAccount.initiate()));
}

async function renderThreadWithInternalNote() {
  mockApi.onGet(COMMENTS_URL).reply(200, buildPage([buildComment({ text: 'Staff only', isInternal: true })]));
  await renderThread();
  await advanceTime(2000);
}

test.each([
  ['the socket reports a lost project', () => emitAccessEvent()],
  ['the socket reports a change that cannot be fetched', emitAccessEventWithFailingAccount],
  ['a refetch of the account shows a lost project', refetchAccountWithoutProjects],
])('drops a record without a mounted screen when %s', async (description, changeAccess) => {
  const { store } = await renderComponent(null, { role: 'client' });
  store.dispatch(cacheRecord('getTicket', buildTicket()));
  await advanceTime(2000);

  await changeAccess(store);

  expect(api.util.selectCachedArgsForQuery(store.getState(), 'getTicket')).toEqual([]);
  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).not.toContain('ticket-1');
});

test('keeps the cached records when a project is gained', async () => {
  const { store } = await renderComponent(null, { role: 'client' });
  store.dispatch(cacheRecord('getTicket', buildTicket()));
  await advanceTime(2000);

  await emitAccessEvent(['project-1', 'project-2']);

  expect(api.util.selectCachedArgsForQuery(store.getState(), 'getTicket')).toEqual(['ticket-1']);
});

test('refetches a mounted list', async () => {
  await renderThreadWithInternalNote();
  mockApi.onGet(COMMENTS_URL).reply(200, buildPage([buildComment({ text: 'Public' })]));

  await emitAccessEvent();

  expect(listShownTexts()).toEqual(['Public']);
});

test('no longer stores a mounted list whose refetch fails', async () => {
  await renderThreadWithInternalNote();
  mockApi.onGet(COMMENTS_URL).networkError();

  await emitAccessEvent();
  await advanceTime(2000);

  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).not.toContain('Staff only');
});

test('keeps the text of an open editor', async () => {
  mockApi.onGet('/tickets/ticket-1').reply(200, buildTicket({ author: CURRENT_USER }));
  await renderScreen(TicketEditorScreen, { params: { ticketId: 'ticket-1' } });
  await enterText('Title', 'A new title');

  await emitAccessEvent(['project-1']);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('A new title');
});
