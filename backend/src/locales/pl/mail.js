export default {
  invite: {
    subject: '{{inviter}} zaprasza Cię do panelu „{{panel}}” w aplikacji Kwitek',
    subjectWithoutPanel: '{{inviter}} zaprasza Cię do aplikacji Kwitek',
    introduction: {
      admin: 'Z uprawnieniami administratora będziesz zarządzać projektami, zgłoszeniami i dostępem.',
      team: 'W zespole będziesz pracować nad zgłoszeniami i planować spotkania.',
      client: 'Wysyłaj zgłoszenia, śledź postępy i pobieraj gotowe prace w jednej aplikacji.',
    },
    newAccountSteps: 'Zainstaluj aplikację Kwitek, wybierz „Mam kod zaproszenia” i wpisz:',
    existingAccountSteps:
      'W aplikacji Kwitek otwórz Ustawienia → Panele, a potem wpisz ten kod i swoje obecne hasło:',
    lifetime: 'Kod jest jednorazowy i ważny przez {{days}} dni.',
    footer: 'Jeśli nie spodziewasz się tego zaproszenia, po prostu je zignoruj.',
  },
  reset: {
    subject: 'Ustaw nowe hasło w aplikacji Kwitek',
    steps: 'Wpisz ten kod w aplikacji, aby ustawić nowe hasło:',
    lifetime: 'Kod jest ważny przez {{minutes}} minut. Nie podawaj go nikomu.',
    footer: 'Jeśli prośba o kod nie pochodzi od Ciebie, zignoruj tę wiadomość. Hasło pozostanie bez zmian.',
  },
  digest: {
    subject_one: '{{count}} nieprzeczytane powiadomienie w aplikacji Kwitek',
    subject_few: '{{count}} nieprzeczytane powiadomienia w aplikacji Kwitek',
    subject_many: '{{count}} nieprzeczytanych powiadomień w aplikacji Kwitek',
    subject_other: '{{count}} nieprzeczytanego powiadomienia w aplikacji Kwitek',
    omitted: 'I jeszcze {{omittedCount}} w aplikacji.',
  },
  meetingChange: {
    meeting_moved: 'Nowy termin: {{time}}',
    meeting_cancelled: 'Odwołany termin: {{time}}',
    steps: 'Otwórz aplikację Kwitek, aby zaktualizować kalendarz i przypomnienia w telefonie.',
  },
  notificationFooter: 'Te wiadomości wyłączysz w aplikacji Kwitek: Ustawienia → Powiadomienia.',
};
