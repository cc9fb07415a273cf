import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import NotificationsScreen from '../../src/screens/notifications/NotificationsScreen';
import { emitSocketEvent, setConnectivity } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildNotification, buildPage } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { mockNotifications } from './notificationFixtures';

test('groups notifications under one heading per day', async () => {
  const yesterday = subDays(new Date(), 1).toISOString();
  mockNotifications([buildNotification(), buildNotification(), buildNotification({ createdAt: yesterday })]);

  await renderScreen(NotificationsScreen);

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Notifications', 'Today', 'Yesterday']);
});

test('highlights the marked parts of an unread notification', async () => {
  const textParts = [
    { text: 'Anna', isHighlighted: true },
    { text: ' commented', isHighlighted: false },
  ];
  mockNotifications([buildNotification({ textParts })]);

  await renderScreen(NotificationsScreen);

  expect(screen.getByText('Anna')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getByText('Anna commented')).not.toHaveStyle({ fontWeight: '700' });
});

test('truncates a long title and keeps the words after it', async () => {
  const textParts = [
    { text: 'Review of the new booking flow with the whole reception team', isHighlighted: true },
    { text: ' starts in 15 minutes', isHighlighted: false },
  ];
  mockNotifications([buildNotification({ textParts })]);

  await renderScreen(NotificationsScreen);

  expect(screen.getByText('Review of the new booking flow with the… starts in 15 minutes')).toBeOnTheScreen();
});

test('shows the preview of a notification', async () => {
  mockNotifications([buildNotification({ preview: 'Works now' })]);

  await renderScreen(NotificationsScreen);

  expect(screen.getByText('Works now')).toBeOnTheScreen();
});

test.each([
  ['comment', 'comment', { name: 'TicketDetail', params: { ticketId: 'target-1' } }],
  ['ticket_due', 'deadline', { name: 'TicketDetail', params: { ticketId: 'target-1' } }],
  ['goal_due', 'deadline', { name: 'ProjectDetail', params: { projectId: 'project-1', tab: 'goals' } }],
  ['chat', 'chat', { name: 'ProjectDetail', params: { projectId: 'project-1', tab: 'chat' } }],
  ['release', 'release', { name: 'ProjectDetail', params: { projectId: 'project-1', tab: 'releases' } }],
  ['meeting_moved', 'meeting', { name: 'MeetingDetail', params: { meetingId: 'target-1' } }],
  ['meeting_cancelled', 'meeting', { name: 'Tabs', params: { screen: 'Calendar' } }],
])('opens the target of a %s notification', async (template, type, expectedRoute) => {
  mockNotifications([buildNotification({ template, type, targetId: 'target-1' })]);
  await renderScreen(NotificationsScreen);

  await pressButton(/Anna/);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('marks a tapped notification read', async () => {
  mockNotifications([buildNotification({ id: 'notification-1' })]);
  await renderScreen(NotificationsScreen);

  await pressButton(/Anna/);

  expect(listRequests('PATCH', '/notifications/notification-1')).toMatchObject([{ body: { read: true } }]);
});

test('marks all notifications read before the response', async () => {
  mockNotifications([buildNotification(), buildNotification()]);
  mockApi.onPost('/notifications/read-all').reply(createDeferredReply().waitForReply);
  await renderScreen(NotificationsScreen);

  await pressButton('Mark all as read');

  expect(screen.queryAllByRole('button', { name: /^Unread/ })).toHaveLength(0);
});

test('keeps notifications unread when marking all fails offline', async () => {
  mockNotifications([buildNotification()]);
  await renderScreen(NotificationsScreen);
  mockApi.onGet('/notifications').networkError();
  await setConnectivity('offline');

  await pressButton('Mark all as read');

  expect(screen.getByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Unread/ })).toBeOnTheScreen();
});

test('lists a notification that arrives on the socket', async () => {
  await renderScreen(NotificationsScreen);
  const notification = buildNotification();
  mockNotifications([notification]);

  await emitSocketEvent('notification.new', notification);

  expect(screen.getByText(notification.text)).toBeOnTheScreen();
});

test('loads the next page with the cursor of the previous one', async () => {
  const firstPage = buildPage([buildNotification()], 'cursor-1');
  const secondPage = buildPage([buildNotification({ text: 'An older one' })]);
  mockApi
    .onGet('/notifications')
    .reply(({ params }) => [200, params.cursor === 'cursor-1' ? secondPage : firstPage]);
  await renderScreen(NotificationsScreen);

  await pressButton('Load more');

  expect(screen.getByText('An older one')).toBeOnTheScreen();
});

test('shows the empty state without the mark-all button', async () => {
  await renderScreen(NotificationsScreen);

  expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark all as read' })).toBeNull();
});

test('loads the list on Retry after a timeout', async () => {
  mockApi.onGet('/notifications').timeout();
  await renderScreen(NotificationsScreen);
  mockNotifications([buildNotification({ text: 'Loaded' })]);

  await pressButton('Retry');

  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});
