export default {
  messageRejected: 'Nie udało się wysłać wiadomości. Znajdziesz ją w Ustawieniach.\n{{reason}}',
  deletionRejected: 'Wiadomość została już dostarczona i nie udało się jej usunąć.\n{{reason}}',
  refetch: { failed: 'Nie udało się pobrać zmian', retry: 'Odśwież' },
  sessionEnded: {
    title: 'Wylogowano Cię',
    message: 'Zaloguj się ponownie. Szkice i niewysłane wiadomości zostały zachowane.',
    removeEvents: 'Usuń spotkania Kwitka z mojego kalendarza',
  },
  unsent: {
    title: 'Niewysłane i szkice',
    emptyTitle: 'Wszystko wysłane',
    emptyMessage: 'Tu trafiają szkice i niewysłane wiadomości.',
    types: {
      comment: 'Komentarz',
      note: 'Notatka wewnętrzna',
      commentEdit: 'Edycja komentarza',
      chat: 'Wiadomość',
      ticket: 'Nowe zgłoszenie',
    },
    otherPanel: 'Aby wysłać, przełącz się na panel „{{panel}}”',
    formerPanel: 'Nie należysz już do tego panelu',
    open: 'Otwórz',
    deleteTitle: 'Usunąć tę treść?',
    deleteWarning: 'Jedyna kopia jest na tym telefonie.',
  },
  errors: {
    ticket_taken: 'Ktoś inny już się zajmuje tym zgłoszeniem',
    offline: 'Jesteś offline',
    timeout: 'Serwer nie odpowiedział na czas. Spróbuj ponownie.',
    unreachable: 'Brak połączenia z serwerem. Sprawdź internet i spróbuj ponownie.',
    download_failed: 'Nie udało się pobrać pliku. Spróbuj ponownie.',
  },
};
