export default {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  empty: {
    title: 'No notifications yet',
    message: 'New tickets, comments, deadlines and meetings will show up here.',
  },
};
