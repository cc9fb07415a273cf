import { EMAIL_CODE_LIFETIME_MINUTES } from '@kwitek/common';
import { createTranslator } from '../locales/index.js';
import { renderMail } from './layout.js';

export function composeInviteMail(invite) {
  const { language, inviter, panelName, role, code, emailToken, hasAccount, lifetimeDays } = invite;
  const translateKey = createTranslator(language, 'accountMail.invite');
  const subjectKey = inviter.name === panelName ? 'subjectWithoutPanel' : 'subject';
  return renderMail(invite, {
    panelName,
    subject: translateKey(subjectKey, { inviter: inviter.name, panel: panelName }),
    blocks: [
      { text: translateKey(`introduction.${role}`) },
      { text: translateKey('button'), link: { target: 'invite', code, emailToken, hasAccount } },
      { text: translateKey(hasAccount ? 'existingAccountSteps' : 'newAccountSteps'), style: 'note' },
      { text: code, style: 'code' },
      { text: translateKey('lifetime', { days: lifetimeDays }), style: 'note' },
    ],
    footer: translateKey('footer'),
  });
}

function composeCodeMail({ recipientEmail: email, code, backupCode }, { language, textKey, target }) {
  const translateKey = createTranslator(language, 'accountMail');
  const backupBlocks = [
    { text: translateKey('backupCode'), style: 'note' },
    { text: backupCode, style: 'code' },
  ];
  return renderMail(
    { email, language },
    {
      subject: translateKey(`${textKey}.subject`),
      blocks: [
        { text: translateKey(`${textKey}.steps`) },
        { text: code, style: 'code' },
        { text: translateKey(`${textKey}.button`), link: { target, code, email } },
        { text: translateKey('codeLifetime', { minutes: EMAIL_CODE_LIFETIME_MINUTES }), style: 'note' },
        ...(backupCode ? backupBlocks : []),
      ],
      footer: translateKey(`${textKey}.footer`),
    },
  );
}

export function composeResetMail(emailCode, { language }) {
  return composeCodeMail(emailCode, { language, textKey: 'reset', target: 'reset-password' });
}

export function composeConfirmationMail(emailCode, { language }) {
  return composeCodeMail(emailCode, { language, textKey: 'confirmation', target: 'confirm-email' });
}

export function composeAddressChangeMail(recipient, newEmail) {
  const translateKey = createTranslator(recipient.language, 'accountMail.addressChange');
  return renderMail(recipient, {
    subject: translateKey('subject'),
    blocks: [
      { text: translateKey('description', { email: newEmail }) },
      { text: translateKey('button'), link: { target: 'profile' } },
    ],
    footer: translateKey('footer'),
  });
}
