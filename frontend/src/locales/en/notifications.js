export default {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  summary_one: '{{count}} more new notification',
  summary_other: '{{count}} more new notifications',
  empty: {
    title: 'No notifications yet',
    message: 'New tickets, comments, deadlines and meetings will show up here.',
  },
};
