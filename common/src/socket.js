export const SOCKET_EVENTS = {
  commentCreated: 'comment.new',
  messageCreated: 'chat.message',
  statusChanged: 'ticket.status',
  notificationCreated: 'notification.new',
  resourceChanged: 'resource.changed',
  pong: 'pong',
};

export const SOCKET_CLOSE_CODES = {
  serviceRestart: 1012,
  sessionEnded: 4401,
};
