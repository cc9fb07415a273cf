export default {
  invite: {
    subject: '{{inviter}} zaprasza Cię do panelu „{{panel}}” w aplikacji Kwitek',
    subjectWithoutPanel: '{{inviter}} zaprasza Cię do aplikacji Kwitek',
    introduction: {
      admin: 'Z uprawnieniami administratora będziesz zarządzać projektami, zgłoszeniami i dostępem.',
      team: 'W zespole będziesz pracować nad zgłoszeniami i planować spotkania.',
      client: 'Wysyłaj zgłoszenia, śledź postępy i pobieraj gotowe prace w jednej aplikacji.',
    },
    button: 'Przyjmij zaproszenie',
    newAccountSteps: 'Możesz też zainstalować aplikację Kwitek, wybrać „Mam kod zaproszenia” i wpisać:',
    existingAccountSteps:
      'Możesz też otworzyć w aplikacji Ustawienia → Panele, a potem wpisać ten kod i swoje obecne hasło:',
    lifetime: 'Zaproszenie jest jednorazowe i ważne przez {{days}} dni.',
    footer: 'Jeśli nie spodziewasz się tego zaproszenia, po prostu je zignoruj.',
  },
  reset: {
    subject: 'Ustaw nowe hasło w aplikacji Kwitek',
    steps: 'Aby ustawić nowe hasło, wpisz ten kod w aplikacji albo naciśnij poniższy przycisk na telefonie.',
    button: 'Ustaw nowe hasło',
    footer: 'Jeśli prośba o kod nie pochodzi od Ciebie, zignoruj tę wiadomość. Hasło pozostanie bez zmian.',
  },
  confirmation: {
    subject: 'Potwierdź adres e-mail w aplikacji Kwitek',
    steps:
      'Aby potwierdzić, że to Twój adres, wpisz ten kod w aplikacji albo naciśnij poniższy przycisk na telefonie.',
    button: 'Potwierdź adres',
    footer:
      'Jeśli prośba o kod nie pochodzi od Ciebie, ktoś zapewne pomylił się we własnym adresie. Zignoruj tę wiadomość.',
  },
  backupCode: 'Jeśli aplikacja odrzuci ten kod, wybierz „Mam kod zapasowy” i w ciągu godziny wpisz poniższy:',
  codeLifetime: 'Kod jest ważny przez {{minutes}} minut. Nie podawaj go nikomu.',
  addressChange: {
    subject: 'Twój adres e-mail w aplikacji Kwitek został zmieniony',
    description: 'Od teraz logujesz się adresem {{email}} i tam trafiają wiadomości z aplikacji.',
    button: 'Otwórz profil',
    footer:
      'Jeśli ta zmiana nie pochodzi od Ciebie, ktoś zna Twoje hasło. Jak najszybciej powiadom administratora panelu lub pomoc techniczną aplikacji Kwitek.',
  },
};
