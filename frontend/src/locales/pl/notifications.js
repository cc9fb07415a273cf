export default {
  title: 'Powiadomienia',
  markAllRead: 'Oznacz wszystkie jako przeczytane',
  unread: 'Nieprzeczytane',
  empty: {
    title: 'Nie masz jeszcze powiadomień',
    message: 'Tu pojawią się nowe zgłoszenia, komentarze, terminy i spotkania.',
  },
};
