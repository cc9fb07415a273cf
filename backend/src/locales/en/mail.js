export default {
  senderName: '{{panel}} via Kwitek',
  openApp: 'Open Kwitek',
  digest: {
    subject_one: '{{count}} unread notification in Kwitek',
    subject_other: '{{count}} unread notifications in Kwitek',
    omitted: 'And {{omittedCount}} more in the app.',
  },
  meetingChange: {
    meeting_moved: 'New time: {{time}}',
    meeting_updated: 'When: {{time}}',
    meeting_cancelled: 'Cancelled: {{time}}',
    project_meetings_cancelled: 'Cancelled: {{time}}',
    project_meetings_restored: 'Back in the calendar: {{time}}',
    steps: 'Open Kwitek to update the calendar and reminders on your phone.',
  },
  notificationFooter: 'You can turn these e-mails off in Kwitek, under Settings → Notifications.',
};
