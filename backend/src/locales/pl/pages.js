export default {
  link: {
    title: 'Przejdź do aplikacji',
    description: 'Ten link otwiera się w aplikacji Kwitek na telefonie.',
    button: 'Otwórz aplikację',
    installTitle: 'Nie masz aplikacji?',
    installSteps: 'Zainstaluj ją na telefonie i otwórz ten link jeszcze raz.',
    installStepsWithoutStore:
      'Zapytaj osobę, która Cię zaprosiła, skąd ją pobrać, i otwórz ten link jeszcze raz.',
  },
  unsubscribe: {
    confirmation: {
      title: 'Wyłączyć powiadomienia e‑mail?',
      description:
        'Przestaniemy pisać na adres {{email}} o pytaniach, komentarzach i zmianach spotkań we wszystkich Twoich panelach.',
      button: 'Wyłącz e-maile',
      settingsHint: 'Wolisz dostawać ich mniej? Wybierz tematy w aplikacji: Ustawienia → Powiadomienia.',
    },
    success: {
      title: 'E-maile wyłączone',
      description:
        'Nie wyślemy już powiadomień na adres {{email}}. Zaproszenia i wiadomości o koncie nadal będą przychodzić.',
      settingsHint: 'Włączysz je ponownie w aplikacji: Ustawienia → Powiadomienia.',
    },
    invalid: {
      title: 'Ten link nie działa',
      description: 'Jest niepełny albo nieaktualny, więc nic się nie zmieniło.',
      settingsHint: 'E-maile wyłączysz w aplikacji: Ustawienia → Powiadomienia.',
    },
  },
};
