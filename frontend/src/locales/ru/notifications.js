export default {
  title: 'Уведомления',
  markAllRead: 'Отметить все как прочитанные',
  unread: 'Не прочитано',
  summary_one: 'Ещё {{count}} новое уведомление',
  summary_few: 'Ещё {{count}} новых уведомления',
  summary_many: 'Ещё {{count}} новых уведомлений',
  summary_other: 'Ещё {{count}} нового уведомления',
  empty: {
    title: 'Уведомлений пока нет',
    message: 'Здесь появятся новые заявки, комментарии, сроки и встречи.',
  },
};
