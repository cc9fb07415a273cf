import { getNotificationLink } from '@kwitek/common';
import { compact } from 'es-toolkit';
import { buildUnsubscribeUrl } from '../domain/unsubscribeToken.js';
import { createTranslator, translateText } from '../locales/index.js';
import { renderMailEntry } from '../locales/notificationText.js';
import { renderMail } from './layout.js';
import { buildSections } from './notificationSections.js';

// Keeps a mail of the longest comments within what mail servers accept.
const MAX_ENTRY_COUNT = 200;

function renderNotificationMail(
  recipient,
  { panelName, subject, blocks, link, footerKey = 'notificationFooter' },
) {
  const { language } = recipient;
  const translateKey = createTranslator(language, 'mail');
  const buttonText = translateText(language, [`mail.buttons.${link.target}`, 'mail.buttons.default']);

  return renderMail(recipient, {
    panelName,
    subject,
    blocks: [...blocks, { text: buttonText, link }],
    footer: translateKey(footerKey, { panel: panelName }),
    threadId: link.targetId && `${link.target}-${link.targetId}`,
    unsubscribeLink: { text: translateKey('unsubscribe'), url: buildUnsubscribeUrl(recipient) },
  });
}

function buildEntryBlocks({ label, time, body }) {
  return [
    { text: label, detail: time },
    { text: body, style: 'quote' },
  ];
}

function buildSectionBlocks({ heading, entries }) {
  const [firstBlock, ...otherBlocks] = compact([heading, ...entries.flatMap(buildEntryBlocks)]);
  return [{ ...firstBlock, style: 'heading' }, ...otherBlocks];
}

/** The section's heading becomes the subject. */
function buildSingleSectionContent(section) {
  const [{ text: subject, detail }, ...blocks] = buildSectionBlocks(section);
  return { subject, blocks: [{ detail }, ...blocks], link: section.link };
}

/** `rows` come from `listCurrentNotifications`, and belong to one panel. */
export function composeDigestMail(recipient, rows) {
  const translateKey = createTranslator(recipient.language, 'mail.digest');
  const [{ panelId, panelName }] = rows;
  const sections = buildSections(rows.slice(0, MAX_ENTRY_COUNT));
  const content =
    sections.length === 1
      ? buildSingleSectionContent(sections[0])
      : {
          subject: translateKey('subject', { panel: panelName, count: rows.length }),
          blocks: sections.flatMap(buildSectionBlocks),
          link: { target: 'notifications', panelId },
        };

  const omittedCount = rows.length - MAX_ENTRY_COUNT;
  if (omittedCount > 0)
    content.blocks.push({ text: translateKey('omitted', { omittedCount }), style: 'note' });
  return renderNotificationMail(recipient, { ...content, panelName });
}

export function composeMeetingChangeMail(recipient, row) {
  const translateKey = createTranslator(recipient.language, 'mail.meetingChange');
  const { label, preview } = renderMailEntry(row);
  const captionKeys = [`mail.meetingChange.${row.template}`, 'mail.meetingChange.default'];

  return renderNotificationMail(recipient, {
    panelName: row.panelName,
    subject: label,
    blocks: [
      ...buildEntryBlocks({ label: translateText(recipient.language, captionKeys), body: preview }),
      { text: translateKey('steps'), style: 'note' },
    ],
    link: getNotificationLink(row),
  });
}

/** The link names no panel, because the recipient may no longer be a member. */
export function composeMeetingAccessMail(recipient, { panelName, reader, params }) {
  const translateKey = createTranslator(recipient.language, 'mail.meetingAccess');
  const { label, preview } = renderMailEntry({ template: 'meetings_inaccessible', reader, params });

  return renderNotificationMail(recipient, {
    panelName,
    subject: label,
    blocks: [
      ...buildEntryBlocks({ label: translateKey('introduction', { panel: panelName }), body: preview }),
      { text: translateKey('steps'), style: 'note' },
    ],
    link: { target: 'calendar' },
    footerKey: 'meetingAccess.footer',
  });
}
