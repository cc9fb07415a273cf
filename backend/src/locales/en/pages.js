export default {
  link: {
    title: 'Continue in the app',
    description: 'This link opens in the Kwitek app on your phone.',
    button: 'Open Kwitek',
    installTitle: 'No app yet?',
    installSteps: 'Install it on your phone, then open this link again.',
    installStepsWithoutStore: 'Ask the person who invited you where to get it, then open this link again.',
  },
  unsubscribe: {
    confirmation: {
      title: 'Turn off notification e‑mails?',
      description:
        'Kwitek will stop writing to {{email}} about questions, comments and changed meetings, from all of your panels.',
      button: 'Turn off e-mails',
      settingsHint:
        'To get fewer instead, choose what you hear about in the app, under Settings → Notifications.',
    },
    success: {
      title: 'E-mails are off',
      description:
        '{{email}} will get no more notification e-mails. Invites and account e-mails still arrive.',
      settingsHint: 'You can turn them back on in the app, under Settings → Notifications.',
    },
    invalid: {
      title: 'This link doesn’t work',
      description: 'It is incomplete or out of date, so nothing was changed.',
      settingsHint: 'You can turn e-mails off in the app, under Settings → Notifications.',
    },
  },
};
