export default {
  title: 'Members',
  settingsLabel: 'Members and invites',
  sections: { team: 'Team', clients: 'Clients', invites: 'Invites' },
  owner: 'Owner',
  you: 'You',
  role: 'Role',
  roles: { client: 'Client', team: 'Team', admin: 'Admin' },
  roleHints: {
    client: 'Sees only the projects you choose, with their history, but never internal notes.',
    team: 'Sees every project, works on assigned tickets and plans meetings.',
    admin: 'Manages everything: projects, tickets, releases and members.',
  },
  projects: {
    title: 'Projects',
    none: 'No projects',
    emptyHint: 'Without a project a client sees nothing. You can share one later.',
  },
  editor: {
    title: 'Member',
    notFound: 'No longer a member',
    notFoundMessage: 'They were removed, or deleted their account.',
  },
  inviteExpiryWarning:
    'This admin could see every invite code, so open invites will expire. You can send them again.',
  removal: {
    label: 'Remove from panel',
    confirm: 'Remove',
    title: 'Remove this member?',
    message:
      '{{name}} loses access right away. Their comments stay, and open tickets assigned to them become unassigned.',
    successorTitle: 'Who takes over?',
    successorHint: 'This person gets their open tickets and upcoming meetings.',
    noSuccessor: 'Nobody for now',
    handoverMessage:
      '{{name}} loses access right away. Their comments stay. {{successor}} takes over their open tickets and upcoming meetings.',
  },
  invite: {
    action: 'Invite',
    title: 'New invite',
    submit: 'Send invite',
    earlierAccepted:
      '{{email}} has already accepted the earlier invite and joined the panel. If that was a mistake, remove this person.',
    earlierMerged:
      'Your earlier attempt was merged with another invite for {{email}}. Check it in the list of invites.',
    mail: {
      pending: {
        title: 'Sending the invite…',
        message: 'This code is on its way to {{email}}. You can also pass it on yourself.',
      },
      sent: {
        title: 'Invite sent',
        message: 'This code is on its way to {{email}}. You can also pass it on yourself.',
      },
      failed: {
        title: 'E-mail not delivered',
        message:
          'The e-mail to {{email}} could not be sent. Check the address, or pass the code on yourself.',
      },
      rate_limited: {
        title: 'E-mail not sent: daily limit',
        message:
          'You’ve reached the daily limit for invite e-mails. Pass the code on yourself, or send it again in 24 hours.',
        message_unconfirmed:
          'Confirm your own e-mail address to raise the daily limit. Until then, pass the code on yourself.',
      },
    },
    resent: 'The e-mail is on its way',
    expiresIn_one: 'expires in {{count}}\u00A0day',
    expiresIn_other: 'expires in {{count}}\u00A0days',
    expiresSoon: 'expires soon',
    singleUse: 'Works once',
    expired: 'Expired',
    share: 'Share',
    shareText:
      'Join {{panel}} on Kwitek as {{email}}:\n{{link}}\n\nOr install the app, tap “I have an invite code” and enter {{code}}',
    resend: 'Send the e-mail again',
    renew: 'Send a new code',
    revoke: 'Revoke invite',
    revokeTitle: 'Revoke this invite?',
    revokeMessage: 'The code sent to {{email}} will stop working.',
  },
};
