import { EMAIL_CODE_LIFETIME_MINUTES } from '@kwitek/common';
import { translateText } from '../locales/index.js';
import { renderMail } from './layout.js';

const MAX_DIGEST_ITEM_COUNT = 50;

function createTranslator(language) {
  return (key, values) => translateText(language, `mail.${key}`, values);
}

export function composeInviteMail(invite) {
  const { language, inviter, panelName, role, code, hasAccount, lifetimeDays } = invite;
  const translateKey = createTranslator(language);
  const subjectKey = inviter.name === panelName ? 'invite.subjectWithoutPanel' : 'invite.subject';
  return renderMail(invite, {
    subject: translateKey(subjectKey, { inviter: inviter.name, panel: panelName }),
    blocks: [
      { text: translateKey(`invite.introduction.${role}`) },
      { text: translateKey(hasAccount ? 'invite.existingAccountSteps' : 'invite.newAccountSteps') },
      { text: code, isCode: true },
      { text: translateKey('invite.lifetime', { days: lifetimeDays }) },
    ],
    footer: translateKey('invite.footer'),
  });
}

export function composeResetMail(recipient, code) {
  const translateKey = createTranslator(recipient.language);
  return renderMail(recipient, {
    subject: translateKey('reset.subject'),
    blocks: [
      { text: translateKey('reset.steps') },
      { text: code, isCode: true },
      { text: translateKey('reset.lifetime', { minutes: EMAIL_CODE_LIFETIME_MINUTES }) },
    ],
    footer: translateKey('reset.footer'),
  });
}

export function composeDigestMail(recipient, notifications) {
  const translateKey = createTranslator(recipient.language);
  const blocks = notifications
    .slice(0, MAX_DIGEST_ITEM_COUNT)
    .map(({ text, preview }) => ({ text, detail: preview }));
  const omittedCount = notifications.length - blocks.length;
  if (omittedCount > 0) blocks.push({ text: translateKey('digest.omitted', { omittedCount }) });

  return renderMail(recipient, {
    subject: translateKey('digest.subject', { count: notifications.length }),
    blocks,
    footer: translateKey('notificationFooter'),
  });
}

export function composeMeetingChangeMail(recipient, notification) {
  const translateKey = createTranslator(recipient.language);
  return renderMail(recipient, {
    subject: notification.text,
    blocks: [
      { text: translateKey(`meetingChange.${notification.template}`, { time: notification.preview }) },
      { text: translateKey('meetingChange.steps') },
    ],
    footer: translateKey('notificationFooter'),
  });
}
