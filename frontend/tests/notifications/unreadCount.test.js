import { screen } from '@testing-library/react-native';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { mockApi } from '../helpers/mockApi';
import { buildNotification, buildPage } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { mockNotifications } from './notificationFixtures';

test('shows the unread count of all pages on the tab', async () => {
  mockApi.onGet('/notifications').reply(200, { ...buildPage([buildNotification()]), unreadCount: 3 });

  await renderApp();

  expect(screen.getByLabelText('Notifications, 3 unread')).toBeOnTheScreen();
});

test('keeps the unread count current after a change of access has cleared the cache', async () => {
  await renderApp();
  await emitSocketEvent('resource.changed', { resource: 'access', id: 'user-1' });
  const notification = buildNotification();
  mockNotifications([notification]);

  await emitSocketEvent('notification.new', notification);

  expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});
