export default {
  invitation: {
    subject: 'Invitation: {{title}}',
    introduction: '{{panel}} invites you to a meeting.',
    steps: 'Open the attachment to add it to your calendar. You need no account.',
    memberSteps: 'If you are also a participant, Kwitek can add it to your calendar.',
  },
  update: {
    subject: 'Updated: {{title}}',
    introduction: '{{panel}} changed this meeting. Here are the current details.',
    steps: 'If your calendar still shows the old details, open the attachment.',
    memberSteps: 'If your calendar has a copy that Kwitek does not sync, update it.',
  },
  cancellation: {
    subject: 'Cancelled: {{title}}',
    introduction: '{{panel}} cancelled your invitation to this meeting.',
    steps: 'If it is still in your calendar, open the attachment or delete the event.',
    memberSteps:
      'This concerns only your invitation as a guest. Kwitek shows the meetings in which you are a participant.',
  },
  timeZone: 'Time zone: {{timeZone}}',
  location: 'Where: {{location}}',
  notes: 'Notes',
  joinCall: 'Join call',
  footer:
    '{{panel}} entered your address as a guest in Kwitek. Replies to this e-mail do not reach the organizer.',
};
