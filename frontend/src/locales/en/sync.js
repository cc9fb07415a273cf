export default {
  title: 'Device calendar',
  toggle: 'Sync to device calendar',
  calendar: 'Calendar',
  access: { setupRequired: 'Not chosen', denied: 'No access', calendarMissing: 'Unavailable' },
  thisPhone: 'This phone',
  sheetTitle: 'Add meetings to',
  defaultCalendar: 'Default',
  newCalendar: 'New calendar',
  noCalendars: {
    title: 'No calendar found',
    message: "Add a calendar account, such as Google or iCloud, in the phone's settings.",
  },
  syncAll: 'Sync all my meetings',
  syncAllHint: 'With the switch off, you choose meeting by meeting.',
  intro: 'Keep your meetings in Google or Apple Calendar. Changes and cancellations follow automatically.',
  oneWayHint:
    'Edit meetings in Kwitek: changes made in the calendar are undone. Your other events never leave this phone.',
  syncedTo: 'In {{calendar}}',
  status: {
    synced: 'Up to date',
    waiting: 'Waiting to sync',
    failed: "Couldn't sync. Retry",
    denied: 'Allow calendar access in settings',
    setupRequired: 'Choose a calendar on this phone',
    calendarMissing: 'Calendar unavailable. Choose another',
  },
  exactAlarms: {
    title: 'Get reminders on time',
    message:
      'Android can delay a meeting reminder by up to an hour. To prevent that, allow “Alarms & reminders” for Kwitek.',
    later: 'Not now',
  },
  reminderProblems: {
    denied: { title: "This reminder won't ring", fix: 'Allow notifications in settings' },
    muted: { title: "This reminder won't ring", fix: 'Turn on meeting notifications' },
    inexact: { title: 'This reminder may be late', fix: 'Allow “Alarms & reminders”' },
  },
  startsIn: {
    0: 'Starts now',
    5: 'Starts in 5 minutes',
    15: 'Starts in 15 minutes',
    30: 'Starts in 30 minutes',
    60: 'Starts in 1 hour',
    1440: 'Starts in 24 hours',
  },
};
