import { getNotificationLink } from '@kwitek/common';
import { createTranslator } from '../locales/index.js';
import { renderMail } from './layout.js';

const MAX_DIGEST_ITEM_COUNT = 50;

export function composeDigestMail(recipient, notifications) {
  const translateKey = createTranslator(recipient.language, 'mail');
  const blocks = notifications
    .slice(0, MAX_DIGEST_ITEM_COUNT)
    .map(({ text, preview }) => ({ text, detail: preview }));
  const omittedCount = notifications.length - blocks.length;
  if (omittedCount > 0) blocks.push({ text: translateKey('digest.omitted', { omittedCount }) });
  blocks.push({
    text: translateKey('openApp'),
    link: { target: 'notifications', panelId: notifications[0].panelId },
  });

  return renderMail(recipient, {
    subject: translateKey('digest.subject', { count: notifications.length }),
    blocks,
    footer: translateKey('notificationFooter'),
  });
}

export function composeMeetingChangeMail(recipient, notification) {
  const translateKey = createTranslator(recipient.language, 'mail');
  return renderMail(recipient, {
    subject: notification.text,
    blocks: [
      { text: translateKey(`meetingChange.${notification.template}`, { time: notification.preview }) },
      { text: translateKey('meetingChange.steps') },
      { text: translateKey('openApp'), link: getNotificationLink(notification) },
    ],
    footer: translateKey('notificationFooter'),
  });
}
