export default {
  senderName: '{{panel}} przez Kwitek',
  openApp: 'Otwórz aplikację',
  digest: {
    subject_one: '{{count}} nieprzeczytane powiadomienie w aplikacji Kwitek',
    subject_few: '{{count}} nieprzeczytane powiadomienia w aplikacji Kwitek',
    subject_many: '{{count}} nieprzeczytanych powiadomień w aplikacji Kwitek',
    subject_other: '{{count}} nieprzeczytanego powiadomienia w aplikacji Kwitek',
    omitted: 'I jeszcze {{omittedCount}} w aplikacji.',
  },
  meetingChange: {
    meeting_moved: 'Nowy termin: {{time}}',
    meeting_updated: 'Termin: {{time}}',
    meeting_cancelled: 'Odwołano: {{time}}',
    project_meetings_cancelled: 'Odwołano: {{time}}',
    project_meetings_restored: 'Znów w kalendarzu: {{time}}',
    steps: 'Otwórz aplikację Kwitek, aby zaktualizować kalendarz i przypomnienia w telefonie.',
  },
  notificationFooter: 'Te wiadomości wyłączysz w aplikacji Kwitek: Ustawienia → Powiadomienia.',
};
