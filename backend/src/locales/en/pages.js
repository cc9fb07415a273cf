export default {
  link: {
    title: 'Continue in the app',
    description: 'This link opens in the Kwitek app on your phone.',
    button: 'Open Kwitek',
    installTitle: 'No app yet?',
    installSteps: 'Install it on your phone, then open this link again.',
    installStepsWithoutStore: 'Ask the person who invited you where to get it, then open this link again.',
  },
};
