export default {
  title: 'Powiadomienia',
  markAllRead: 'Oznacz wszystkie jako przeczytane',
  unread: 'Nieprzeczytane',
  summary_one: 'Jeszcze {{count}} nowe powiadomienie',
  summary_few: 'Jeszcze {{count}} nowe powiadomienia',
  summary_many: 'Jeszcze {{count}} nowych powiadomień',
  summary_other: 'Jeszcze {{count}} nowego powiadomienia',
  empty: {
    title: 'Nie masz jeszcze powiadomień',
    message: 'Tu pojawią się nowe zgłoszenia, komentarze, terminy i spotkania.',
  },
};
