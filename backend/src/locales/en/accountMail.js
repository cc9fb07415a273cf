export default {
  invite: {
    subject: '{{inviter}} invited you to {{panel}} on Kwitek',
    subjectWithoutPanel: '{{inviter}} invited you to Kwitek',
    introduction: {
      admin: 'As an admin, you will manage projects, tickets and people.',
      team: 'As a team member, you will work on tickets and plan meetings.',
      client: 'Send requests, follow their progress and download finished work, all in one app.',
    },
    button: 'Accept invite',
    newAccountSteps: 'Or install Kwitek on your phone, tap “I have an invite code” and enter:',
    existingAccountSteps:
      'Or open Kwitek, go to Settings → Panels and enter this code with your current password:',
    lifetime: 'The invite works once and is valid for {{days}} days.',
    footer: 'If you were not expecting this invite, you can ignore it.',
  },
  reset: {
    subject: 'Reset your Kwitek password',
    steps: 'To set a new password, enter this code in the app or tap the button on your phone.',
    button: 'Set a new password',
    footer: 'If you did not ask for this code, ignore this e-mail. Your password stays the same.',
  },
  confirmation: {
    subject: 'Confirm your e-mail address for Kwitek',
    steps:
      'To confirm that this address is yours, enter this code in the app or tap the button on your phone.',
    button: 'Confirm address',
    footer:
      'If you did not ask for this code, someone may have mistyped their own address. You can ignore this e-mail.',
  },
  backupCode:
    'If the app refuses that code, tap “My e-mail has a backup code” and enter this one within an hour:',
  codeLifetime: 'The code is valid for {{minutes}} minutes. Do not share it with anyone.',
  addressChange: {
    subject: 'Your Kwitek e-mail address has changed',
    description: 'From now on you sign in with {{email}}, and Kwitek writes to that address.',
    button: 'Open your profile',
    footer:
      'If you did not make this change, someone else knows your password. Tell the admin of your panel or Kwitek support at once.',
  },
};
