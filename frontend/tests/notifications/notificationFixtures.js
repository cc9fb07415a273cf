import { mockApi } from '../helpers/mockApi';
import { buildPage } from '../helpers/records';

export function mockNotifications(notifications) {
  const unreadCount = notifications.filter(({ read }) => !read).length;
  mockApi.onGet('/notifications').reply(200, { ...buildPage(notifications), unreadCount });
}
