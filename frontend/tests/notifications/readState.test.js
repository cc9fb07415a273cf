import { screen } from '@testing-library/react-native';
import NotificationsScreen from '../../src/screens/notifications/NotificationsScreen';
import ProjectTabs from '../../src/screens/projects/ProjectTabs';
import { advanceTime, openSocket, setConnectivity } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildNotification, buildProject } from '../helpers/records';
import { renderComponent, renderScreen } from '../helpers/renderScreen';
import { mockNotifications } from './notificationFixtures';

const READ_ALL_URL = '/notifications/read-all';

describe.each([
  ['releases', ['release', 'release_updated']],
  ['goals', ['goal_due']],
])('the %s tab', (tab, templates) => {
  function renderTab() {
    return renderComponent(<ProjectTabs project={buildProject()} selectedTab={tab} />, { role: 'client' });
  }

  test("marks the project's notifications of its records read", async () => {
    await renderTab();
    await advanceTime();

    expect(listRequests('POST', READ_ALL_URL)).toMatchObject(
      templates.map((template) => ({ body: { projectId: 'project-1', template } })),
    );
  });

  test('marks nothing read if its records fail to load', async () => {
    mockApi.onGet(`/projects/project-1/${tab}`).reply(500, { code: 'internal_error' });

    await renderTab();
    await advanceTime();

    expect(listRequests('POST', READ_ALL_URL)).toEqual([]);
  });
});

describe('a notification opened offline, before a restart', () => {
  const notification = buildNotification();
  const notificationUrl = `/notifications/${notification.id}`;

  function expectRowRead() {
    expect(screen.getByRole('button', { name: /Anna commented/ })).not.toHaveAccessibleName(/^Unread/);
  }

  async function restoreConnection() {
    mockNotifications([notification]);
    await setConnectivity('online');
    await openSocket();
  }

  beforeEach(async () => {
    mockNotifications([notification]);
    mockApi.onPatch(notificationUrl).reply(() => {
      mockNotifications([{ ...notification, read: true }]);
      return [200, { ...notification, read: true }];
    });
    const { restartApp } = await renderScreen(NotificationsScreen);
    mockApi.onGet('/notifications').networkError();
    await setConnectivity('offline');
    await pressButton(/^Unread/);
    await advanceTime(1000);
    await restartApp();
  });

  test('is shown as read while offline', () => {
    expectRowRead();
  });

  test('is marked read on the server after a reconnect', async () => {
    await restoreConnection();

    expect(listRequests('PATCH', notificationUrl)).toMatchObject([{ body: { read: true } }]);
    expectRowRead();
  });

  test('stays read in a refetched list while its request keeps failing', async () => {
    mockApi.onPatch(notificationUrl).reply(500, { code: 'internal_error' });

    await restoreConnection();

    expectRowRead();
  });
});
