export default {
  messageRejected: "Your message wasn't sent and is kept in Settings.\n{{reason}}",
  deletionRejected: "Your message was already delivered and couldn't be deleted.\n{{reason}}",
  refetch: { failed: "Couldn't load the latest changes", retry: 'Refresh' },
  sessionEnded: {
    title: 'You were signed out',
    message: 'Sign in again to continue. Your drafts and unsent messages are kept.',
    removeEvents: 'Remove Kwitek meetings from my calendar',
  },
  unsent: {
    title: 'Unsent and drafts',
    emptyTitle: 'Nothing left to send',
    emptyMessage: 'Drafts and messages that have not gone out are kept here.',
    types: {
      comment: 'Comment',
      note: 'Internal note',
      commentEdit: 'Edited comment',
      chat: 'Chat message',
      ticket: 'New ticket',
    },
    otherPanel: 'Switch to the panel “{{panel}}” to send it',
    formerPanel: "You're no longer a member of its panel",
    open: 'Open',
    deleteTitle: 'Delete this text?',
    deleteWarning: 'This phone has the only copy.',
  },
  errors: {
    ticket_taken: 'Someone else has already taken this ticket',
    offline: "You're offline",
    timeout: 'The server took too long to answer. Try again.',
    unreachable: "Can't reach the server. Check your connection and try again.",
    download_failed: "The file couldn't be downloaded. Try again.",
  },
};
