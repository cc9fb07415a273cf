import { range } from 'es-toolkit';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { runBackgroundTask } from '../../src/services/backgroundRun';
import { navigationRef } from '../../src/utils/navigationRef';
import { emitSocketEvent, runAndSettle } from '../helpers/deviceEvents';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildNotification, buildPage } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { signOutUser } from '../helpers/sessionSteps';
import { createTestRuntime } from '../helpers/testRuntime';
import { mockNotifications } from './notificationFixtures';

const ALERTS_URL = '/notifications/alerts';

let services;

beforeEach(() => {
  services = createFakeServices();
});

function buildNotifications(notificationCount) {
  return range(notificationCount, 0, -1).map((number) => buildNotification({ text: `Alert ${number}` }));
}

function buildAccountWithUnread(...unreadCounts) {
  const panels = unreadCounts.map((unreadCount, index) => ({
    id: `panel-${index + 1}`,
    name: 'Studio',
    unreadCount,
  }));
  return { ...buildAccount(), panels };
}

function listTitles() {
  return services.localNotifications.getState().presented.map(({ title }) => title);
}

function getBadgeCount() {
  return services.localNotifications.getState().badgeCount;
}

async function storeSession() {
  await (await createTestRuntime({ services })).flushStorage();
}

/** Runs the task in a new process, which has only the stored state. */
async function launchInBackground(alerts) {
  if (alerts) mockApi.onGet(ALERTS_URL).reply(200, buildPage(alerts));
  await runBackgroundTask(await createTestRuntime({ services, account: null }));
}

describe('alerts', () => {
  test('presents each notification once across launches', async () => {
    const notifications = buildNotifications(2);
    await storeSession();

    await launchInBackground(notifications.slice(1));
    await launchInBackground(notifications);

    expect(listTitles()).toEqual(['Alert 1', 'Alert 2']);
  });

  test('presents five notifications without a summary', async () => {
    await storeSession();

    await launchInBackground(buildNotifications(5));

    expect(listTitles()).toHaveLength(5);
  });

  test('presents the newest five and one summary of the others', async () => {
    await storeSession();

    await launchInBackground(buildNotifications(7));
    await launchInBackground();

    expect(listTitles()).toEqual([
      'Alert 3',
      'Alert 4',
      'Alert 5',
      'Alert 6',
      'Alert 7',
      '2 more new notifications',
    ]);
  });

  test('a tap on the summary opens the Notifications tab', async () => {
    await storeSession();
    await launchInBackground(buildNotifications(6));
    const summary = services.localNotifications.getState().presented.at(-1);
    await renderApp({ services });

    await runAndSettle(() => services.pushService.emitOpen(summary));

    expect(navigationRef.getCurrentRoute().name).toBe('Notifications');
  });

  test('skips what the open app has shown as a banner or in the list', async () => {
    const notifications = buildNotifications(3);
    mockNotifications([notifications[2]]);
    const { flushStorage } = await renderApp({ services, account: buildAccountWithUnread(1) });
    await emitSocketEvent('notification.new', notifications[1]);
    await flushStorage();

    await launchInBackground(notifications);

    expect(listTitles()).toEqual(['Alert 2', 'Alert 3']);
  });

  test('presents in the next run what a failed request missed', async () => {
    await storeSession();
    mockApi.onGet(ALERTS_URL).networkError();
    await launchInBackground();

    await launchInBackground(buildNotifications(1));

    expect(listTitles()).toEqual(['Alert 1']);
  });

  test('sends no request without a session', async () => {
    await launchInBackground(buildNotifications(1));

    expect(listRequests('GET', ALERTS_URL)).toEqual([]);
  });
});

describe('badge', () => {
  test('a background run sets the unread count of all panels', async () => {
    await storeSession();
    mockApi.onGet('/me').reply(200, buildAccountWithUnread(2, 3));

    await launchInBackground([]);

    expect(getBadgeCount()).toBe(5);
  });

  test('follows the fetched list of the current panel', async () => {
    mockNotifications(buildNotifications(2));
    await renderApp({ services, account: buildAccountWithUnread(2, 3) });
    mockNotifications(buildNotifications(1));

    await emitSocketEvent('resource.changed', { resource: 'comment', ticketId: 'ticket-1' });

    expect(getBadgeCount()).toBe(4);
  });

  test('is cleared at sign-out', async () => {
    const { store } = await renderApp({ services, account: buildAccountWithUnread(0, 3) });
    expect(getBadgeCount()).toBe(3);

    await signOutUser(store);

    expect(getBadgeCount()).toBe(0);
  });

  test('an unchanged count of 0 dismisses no meeting reminder', async () => {
    await storeSession();
    await services.localNotifications.present({ id: 'reminder-1', title: 'Weekly review' });

    await launchInBackground([]);

    expect(listTitles()).toEqual(['Weekly review']);
  });
});
