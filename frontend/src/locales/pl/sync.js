export default {
  title: 'Kalendarz w telefonie',
  toggle: 'Zapisz w kalendarzu telefonu',
  calendar: 'Kalendarz',
  access: { setupRequired: 'Nie wybrano', denied: 'Brak dostępu', calendarMissing: 'Niedostępny' },
  thisPhone: 'Ten telefon',
  sheetTitle: 'Dodawaj spotkania do',
  defaultCalendar: 'Domyślny',
  newCalendar: 'Nowy kalendarz',
  noCalendars: {
    title: 'Brak kalendarza',
    message: 'Dodaj konto z kalendarzem, np. Google lub iCloud, w ustawieniach telefonu.',
  },
  syncAll: 'Zapisuj wszystkie moje spotkania',
  syncAllHint: 'Gdy przełącznik jest wyłączony, decydujesz o każdym spotkaniu osobno.',
  intro: 'Zapisuj spotkania w Kalendarzu Google lub Apple. Przełożone i odwołane zaktualizują się same.',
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
  exactAlarms: {
    title: 'Przypomnienia na czas',
    message:
      'Android może opóźnić przypomnienie o spotkaniu nawet o godzinę. Aby tego uniknąć, przyznaj aplikacji Kwitek uprawnienie „Alarmy i przypomnienia”.',
    later: 'Nie teraz',
  },
  reminderProblems: {
    denied: { title: 'To przypomnienie nie zadziała', fix: 'Zezwól na powiadomienia w ustawieniach' },
    muted: { title: 'To przypomnienie nie zadziała', fix: 'Włącz powiadomienia o spotkaniach' },
    inexact: { title: 'Przypomnienie może się spóźnić', fix: 'Zezwól na „Alarmy i przypomnienia”' },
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
