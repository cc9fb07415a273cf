export default {
  messageRejected: 'Nie udało się wysłać wiadomości. {{reason}}',
  errors: {
    offline: 'Jesteś offline',
    timeout: 'Serwer nie odpowiedział na czas. Spróbuj ponownie.',
    unreachable: 'Brak połączenia z serwerem. Sprawdź internet i spróbuj ponownie.',
    download_failed: 'Nie udało się pobrać pliku. Spróbuj ponownie.',
  },
};
