export default {
  invite: {
    subject: '{{inviter}} invited you to {{panel}} on Kwitek',
    subjectWithoutPanel: '{{inviter}} invited you to Kwitek',
    introduction: {
      admin: 'As an admin, you will manage projects, tickets and people.',
      team: 'As a team member, you will work on tickets and plan meetings.',
      client: 'Send requests, follow their progress and download finished work, all in one app.',
    },
    newAccountSteps: 'Install Kwitek on your phone, tap “I have an invite code” and enter:',
    existingAccountSteps:
      'Open Kwitek, go to Settings → Panels and enter this code with your current password:',
    lifetime: 'The code works once and is valid for {{days}} days.',
    footer: 'If you were not expecting this invite, you can ignore it.',
  },
  reset: {
    subject: 'Reset your Kwitek password',
    steps: 'Enter this code in the app to set a new password:',
    lifetime: 'The code is valid for {{minutes}} minutes. Do not share it with anyone.',
    footer: 'If you did not ask for this code, ignore this e-mail. Your password stays the same.',
  },
  digest: {
    subject_one: '{{count}} unread notification in Kwitek',
    subject_other: '{{count}} unread notifications in Kwitek',
    omitted: 'And {{omittedCount}} more in the app.',
  },
  meetingChange: {
    meeting_moved: 'New time: {{time}}',
    meeting_cancelled: 'It was planned for {{time}}.',
    steps: 'Open Kwitek to update the calendar and reminders on your phone.',
  },
  notificationFooter: 'You can turn these e-mails off in Kwitek, under Settings → Notifications.',
};
