export default {
  title: 'Kalendarz w telefonie',
  toggle: 'Zapisz w kalendarzu telefonu',
  calendar: 'Kalendarz',
  access: { setupRequired: 'Nie wybrano', denied: 'Brak dostępu', calendarMissing: 'Niedostępny' },
  thisPhone: 'Ten telefon',
  sheetTitle: 'Dodawaj spotkania do',
  defaultCalendar: 'Domyślny',
  newCalendar: 'Nowy kalendarz',
  noCalendars:
    'W tym telefonie nie ma kalendarza, w którym można zapisywać wydarzenia. Dodaj konto kalendarza w ustawieniach.',
  syncAll: 'Zapisuj wszystkie moje spotkania',
  syncAllHint: 'Gdy przełącznik jest wyłączony, decydujesz o każdym spotkaniu osobno.',
  intro: 'Miej spotkania w Kalendarzu Google lub Apple. Przełożone i odwołane zaktualizują się same.',
  oneWayHint:
    'Spotkania edytuj w aplikacji Kwitek: zmiany wprowadzone w kalendarzu zostaną cofnięte. Twoje pozostałe wydarzenia nie opuszczają telefonu.',
  syncedTo: 'W kalendarzu {{calendar}}',
  status: {
    synced: 'Wszystko aktualne',
    waiting: 'Czeka na synchronizację',
    failed: 'Błąd synchronizacji. Ponów',
    denied: 'Zezwól na dostęp do kalendarza w ustawieniach',
    setupRequired: 'Wybierz kalendarz w tym telefonie',
    calendarMissing: 'Kalendarz jest niedostępny. Wybierz inny',
  },
  startsIn: {
    0: 'Zaczyna się teraz',
    5: 'Zaczyna się za 5 minut',
    15: 'Zaczyna się za 15 minut',
    30: 'Zaczyna się za 30 minut',
    60: 'Zaczyna się za godzinę',
    1440: 'Zaczyna się za 24 godziny',
  },
};
