export default {
  link: {
    title: 'Продолжите в приложении',
    description: 'Эта ссылка открывается в приложении Kwitek на телефоне.',
    button: 'Открыть Kwitek',
    installTitle: 'Ещё нет приложения?',
    installSteps: 'Установите его на телефон и откройте ссылку ещё раз.',
    installStepsWithoutStore:
      'Узнайте у отправителя приглашения, где его скачать, и откройте ссылку ещё раз.',
  },
};
