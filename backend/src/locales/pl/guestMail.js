export default {
  invitation: {
    subject: 'Zaproszenie: {{title}}',
    introduction: '{{panel}} zaprasza Cię na spotkanie.',
    steps: 'Otwórz załącznik, aby dodać spotkanie do kalendarza. Nie potrzebujesz konta.',
    memberSteps: 'Jeśli jesteś też na liście uczestników, Kwitek może dodać spotkanie do Twojego kalendarza.',
  },
  update: {
    subject: 'Zmiana: {{title}}',
    introduction: '{{panel}} zmienia szczegóły spotkania. Oto aktualne informacje.',
    steps: 'Jeśli kalendarz nadal pokazuje stare dane, otwórz załącznik.',
    memberSteps: 'Jeśli masz w kalendarzu kopię, której Kwitek nie synchronizuje, zaktualizuj ją.',
  },
  cancellation: {
    subject: 'Odwołane: {{title}}',
    introduction: '{{panel}} odwołuje Twoje zaproszenie na to spotkanie.',
    steps: 'Jeśli nadal masz je w kalendarzu, otwórz załącznik lub usuń wydarzenie.',
    memberSteps:
      'Dotyczy to tylko zaproszenia z listy gości. Spotkania, w których uczestniczysz, znajdziesz w aplikacji Kwitek.',
  },
  timeZone: 'Strefa czasowa: {{timeZone}}',
  location: 'Miejsce: {{location}}',
  notes: 'Notatki',
  joinCall: 'Dołącz do rozmowy',
  footer:
    'Twój adres dodano do listy gości w aplikacji Kwitek ({{panel}}). Odpowiedzi na tę wiadomość nie trafiają do organizatora.',
};
