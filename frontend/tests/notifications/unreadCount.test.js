import { screen } from '@testing-library/react-native';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { listRequests, mockApi } from '../helpers/mockApi';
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

test.each([
  { resource: 'ticket', id: 'target-1' },
  { resource: 'goal', id: 'target-1' },
  { resource: 'release', id: 'target-1' },
  { resource: 'meeting', id: 'target-1' },
  { resource: 'comment', id: 'comment-1', ticketId: 'target-1' },
  { resource: 'message', id: 'message-1', projectId: 'target-1' },
])('drops the notification of a deleted $resource from the unread count', async (change) => {
  mockNotifications([buildNotification({ targetId: 'target-1' })]);
  await renderApp();
  mockNotifications([]);

  await emitSocketEvent('resource.changed', change);

  expect(screen.getByLabelText('Notifications')).toBeOnTheScreen();
});

test('does not refetch notifications after a change to a record that none of them targets', async () => {
  mockNotifications([buildNotification({ targetId: 'ticket-1' })]);
  await renderApp();
  mockApi.resetHistory();

  await emitSocketEvent('resource.changed', { resource: 'ticket', id: 'ticket-2' });

  expect(listRequests('GET', '/notifications')).toEqual([]);
});
