export default {
  senderName: '{{panel}} через Kwitek',
  openApp: 'Открыть Kwitek',
  digest: {
    subject_one: '{{count}} непрочитанное уведомление в Kwitek',
    subject_few: '{{count}} непрочитанных уведомления в Kwitek',
    subject_many: '{{count}} непрочитанных уведомлений в Kwitek',
    subject_other: '{{count}} непрочитанного уведомления в Kwitek',
    omitted: 'И ещё {{omittedCount}} в приложении.',
  },
  meetingChange: {
    meeting_moved: 'Новое время: {{time}}',
    meeting_updated: 'Когда: {{time}}',
    meeting_cancelled: 'Отменено: {{time}}',
    project_meetings_cancelled: 'Отменено: {{time}}',
    project_meetings_restored: 'Снова в календаре: {{time}}',
    steps: 'Откройте Kwitek, чтобы обновить календарь и напоминания на телефоне.',
  },
  notificationFooter: 'Эти письма можно отключить в Kwitek: «Настройки» → «Уведомления».',
};
