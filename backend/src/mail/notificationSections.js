// A section holds a mail's entries about one ticket, chat or other record.
import { getNotificationLink, NOTIFICATION_TEMPLATES } from '@kwitek/common';
import { compact, groupBy } from 'es-toolkit';
import { createTranslator } from '../locales/index.js';
import { renderMailEntry } from '../locales/notificationText.js';

function getTarget({ template }) {
  return NOTIFICATION_TEMPLATES[template].target;
}

/** The entries of a section without a heading are sentences that name their record. */
function getHeading(row) {
  const { reader, ticket, ticketNumber, projectName, params } = row;
  const translateKey = createTranslator(reader.language, 'mail');
  switch (getTarget(row)) {
    case 'ticket':
      return { text: `#${ticketNumber} ${ticket.title}`, detail: projectName };
    case 'chat':
      return { text: translateKey('chatHeading', { project: projectName }) };
    case 'goals':
      return { text: translateKey('goalHeading', params), detail: projectName };
    default:
      return null;
  }
}

function getQuotedContent({ type, ticket, approval, quote, fullQuote, attachmentCount }) {
  if (type === 'ticket_new') return { quote: ticket.description, attachmentCount: ticket.attachmentCount };
  if (approval) return { quote: approval.text };
  // For a ticket, `quote` falls back to its title, which the heading has.
  return { quote: fullQuote ?? (ticket ? null : quote), attachmentCount };
}

function buildEntry(row) {
  const translateKey = createTranslator(row.reader.language, 'mail');
  const { quote, attachmentCount } = getQuotedContent(row);
  const { label, preview, time } = renderMailEntry({ ...row, quote: quote || null, fileNames: null });
  if (row.type === 'deadline') return { label, time: preview };

  const lines = [
    preview,
    row.approval?.reason && translateKey('reason', row.approval),
    attachmentCount > 0 && translateKey('attachments', { count: attachmentCount }),
  ];
  return { label, time: row.quotedId && time, body: compact(lines).join('\n\n') };
}

function buildSection(rows) {
  const priorityRow = rows.find(({ template }) => NOTIFICATION_TEMPLATES[template].mailPolicy === 'priority');
  return {
    heading: getHeading(rows[0]),
    link: getNotificationLink(priorityRow ?? rows[0]),
    entries: rows.map(buildEntry),
  };
}

/** `rows` and the returned sections are ordered newest first. A section's entries read oldest first. */
export function buildSections(rows) {
  const groups = groupBy(rows, (row) => `${getTarget(row)} ${row.targetId ?? row.id}`);
  return Object.values(groups).map((group) => buildSection(group.toReversed()));
}
