// Starts the app on the storage, calendar events and reminders that release 1.0.0 left on a client's phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { createFakeDeviceCalendar } from '../../../dev/fakes/fakeDeviceCalendar';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { navigationRef } from '../../src/utils/navigationRef';
import phone from '../fixtures/1.0.0/phone.json';
import { advanceTime, openSocket, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildComment } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';

const { projectId, ticketId } = phone;
const COMMENTS_URL = `/tickets/${ticketId}/comments`;

async function restorePhone() {
  const deviceCalendar = createFakeDeviceCalendar({ initialState: phone.deviceCalendar });
  const services = { ...createFakeServices(), deviceCalendar };

  await AsyncStorage.multiSet(Object.entries(phone.asyncStorage));
  for (const [key, value] of Object.entries(phone.secureStorage)) {
    await services.secureStorage.setItem(key, value);
  }
  for (const reminder of phone.scheduledReminders) {
    await services.localNotifications.schedule({ ...reminder, date: new Date(reminder.date) });
  }
  return services;
}

async function startApp() {
  jest.setSystemTime(new Date(phone.savedAt));
  return renderApp({ account: null, services: await restorePhone() });
}

function openScreen(routeName, params) {
  return runAndSettle(() => navigationRef.navigate(routeName, params));
}

// The stored preference is English, so an English text proves that it overrides the device's language.
getLocales.mockReturnValue([{ languageCode: 'pl', languageTag: 'pl-PL' }]);

describe('offline', () => {
  beforeEach(async () => {
    await setConnectivity('offline');
    mockApi.onAny().networkError();
    await startApp();
  });

  test('starts signed in, on the cached projects', () => {
    expect(screen.getByText('Website')).toBeOnTheScreen();
  });

  test('uses the chosen language', () => {
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('shows the cached ticket with its cached and queued comments', async () => {
    await openScreen('TicketDetail', { ticketId });

    expect(screen.getByText('Contact form fails')).toBeOnTheScreen();
    expect(screen.getByText('The second one')).toBeOnTheScreen();
    expect(screen.getByText('Written on a train')).toBeOnTheScreen();
  });

  test.each([
    ['TicketDetail', { ticketId }, 'Draft of a comment'],
    ['ProjectDetail', { projectId, tab: 'chat' }, 'Draft of a chat message'],
    ['TicketEditor', { projectId }, 'Draft of a ticket'],
  ])('restores the draft in %s', async (routeName, params, expectedText) => {
    await openScreen(routeName, params);

    expect(screen.getByDisplayValue(expectedText)).toBeOnTheScreen();
  });
});

test('shows All tickets offline from the list that was cached with the argument of 1.0.0', async () => {
  const services = await restorePhone();
  const cache = JSON.parse(phone.asyncStorage['kwitek.cache']);
  cache.entries.find(({ endpointName }) => endpointName === 'listTickets').arg = { search: '' };
  await AsyncStorage.setItem('kwitek.cache', JSON.stringify(cache));
  await setConnectivity('offline');
  mockApi.onAny().networkError();
  await renderApp({ account: null, services });

  await openScreen('AllTickets');

  expect(screen.getByText(/Contact form fails/)).toBeOnTheScreen();
});

describe('online', () => {
  let app;

  beforeEach(async () => {
    for (const [url, body] of Object.entries(phone.responses)) mockApi.onGet(url).reply(200, body);
    mockApi.onPost(COMMENTS_URL).reply(({ data }) => [201, buildComment({ ...JSON.parse(data), ticketId })]);
    app = await startApp();
    await openSocket();
  });

  test('sends the queued comment with its stored content and idempotency key', () => {
    const [{ idempotencyKey }] = JSON.parse(JSON.parse(phone.asyncStorage['kwitek.offlineQueue']).messages);

    expect(listRequests('POST', COMMENTS_URL)).toMatchObject([
      {
        body: { text: 'Written on a train', photoUrls: ['/media/1'], isInternal: false, idempotencyKey },
        headers: { Authorization: `Bearer ${phone.secureStorage['kwitek.token']}` },
      },
    ]);
  });

  test('does not send the queued comment again after a restart', async () => {
    await app.restartApp();
    await openSocket();
    await advanceTime(60_000);

    expect(listRequests('POST', COMMENTS_URL)).toHaveLength(1);
  });

  test('revokes the token of an earlier sign-out', () => {
    const [token] = JSON.parse(phone.secureStorage['kwitek.retiredTokens']);

    expect(listRequests('POST', '/auth/logout')).toMatchObject([
      { headers: { Authorization: `Bearer ${token}` } },
    ]);
  });

  test('keeps the synced calendar events', () => {
    expect(listRequests('GET', '/me/meetings')).not.toHaveLength(0);
    expect(app.services.deviceCalendar.getState().events).toMatchObject(phone.deviceCalendar.events);
  });

  test('keeps the scheduled reminder', () => {
    const expectedReminders = phone.scheduledReminders.map(({ id, date }) => ({ id, date: new Date(date) }));

    expect(app.services.localNotifications.getState().scheduled).toMatchObject(expectedReminders);
  });

  test('deletes the synced events when their meetings are cancelled', async () => {
    mockApi.onGet('/me/meetings').reply(200, { ...phone.responses['/me/meetings'], items: [] });

    await app.restartApp();
    await openSocket();

    expect(app.services.deviceCalendar.getState().events).toEqual([]);
  });
});
