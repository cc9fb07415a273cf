import { RESET_CODE_LIFETIME_MINUTES } from '@kwitek/common';
import { translateText } from '../locales/index.js';
import { renderMail } from './mailLayout.js';

const MAX_DIGEST_ITEM_COUNT = 50;

function createTranslator(language) {
  return (key, values) => translateText(language, `mail.${key}`, values);
}

export function composeInviteMail(invite) {
  const { language, inviter, panelName, role, code, hasAccount, lifetimeDays } = invite;
  const t = createTranslator(language);
  return renderMail(invite, {
    subject: t('invite.subject', { inviter: inviter.name, panel: panelName }),
    blocks: [
      { text: t(`invite.introduction.${role}`) },
      { text: t(hasAccount ? 'invite.existingAccountSteps' : 'invite.newAccountSteps') },
      { text: code, isCode: true },
      { text: t('invite.lifetime', { days: lifetimeDays }) },
    ],
    footer: t('invite.footer'),
  });
}

export function composeResetMail(recipient, code) {
  const t = createTranslator(recipient.language);
  return renderMail(recipient, {
    subject: t('reset.subject'),
    blocks: [
      { text: t('reset.steps') },
      { text: code, isCode: true },
      { text: t('reset.lifetime', { minutes: RESET_CODE_LIFETIME_MINUTES }) },
    ],
    footer: t('reset.footer'),
  });
}

export function composeDigestMail(recipient, notifications) {
  const t = createTranslator(recipient.language);
  const blocks = notifications
    .slice(0, MAX_DIGEST_ITEM_COUNT)
    .map(({ text, preview }) => ({ text, detail: preview }));
  const omittedCount = notifications.length - blocks.length;
  if (omittedCount > 0) blocks.push({ text: t('digest.omitted', { omittedCount }) });

  return renderMail(recipient, {
    subject: t('digest.subject', { count: notifications.length }),
    blocks,
    footer: t('notificationFooter'),
  });
}

export function composeMeetingChangeMail(recipient, notification) {
  const t = createTranslator(recipient.language);
  return renderMail(recipient, {
    subject: notification.text,
    blocks: [
      { text: t(`meetingChange.${notification.template}`, { time: notification.preview }) },
      { text: t('meetingChange.steps') },
    ],
    footer: t('notificationFooter'),
  });
}
