import { compact, upperFirst } from 'es-toolkit';
import { createTranslator } from '../locales/index.js';
import { buildCalendarPart } from './guestCalendar.js';
import { renderMail } from './layout.js';

// Puts the day before the month, as in the app.
const DATE_LOCALES = { en: 'en-GB', pl: 'pl', ru: 'ru' };
const TIME_OPTIONS = { dateStyle: 'full', timeStyle: 'short', hourCycle: 'h23' };

function formatInterval({ startAt, endAt, timeZone }, language) {
  const format = new Intl.DateTimeFormat(DATE_LOCALES[language], { ...TIME_OPTIONS, timeZone });
  // U+2060 prevents a line break inside `09:00–10:00`.
  return upperFirst(format.formatRange(new Date(startAt), new Date(endAt))).replace('–', '–\u2060');
}

function buildDetailBlocks({ location, callUrl, notes }, translateKey) {
  return compact([
    location && { text: translateKey('location', { location }) },
    notes && { text: translateKey('notes'), style: 'note' },
    notes && { text: notes, style: 'quote' },
    callUrl && { text: translateKey('joinCall'), url: callUrl },
  ]);
}

/** With `isMember`, the mail has no calendar part, because device sync would then show the meeting twice. */
export function composeGuestMail(guestMail, { isMember }) {
  const { kind, event, language } = guestMail;
  const translateKey = createTranslator(language, 'guestMail');
  const values = {
    title: event.title,
    panel: event.panelName,
    timeZone: event.timeZone.replaceAll('_', ' '),
  };

  const mail = renderMail(guestMail, {
    panelName: event.panelName,
    subject: translateKey(`${kind}.subject`, values),
    blocks: [
      { text: translateKey(`${kind}.introduction`, values) },
      { text: formatInterval(event, language), detail: translateKey('timeZone', values), style: 'heading' },
      ...(kind === 'cancellation' ? [] : buildDetailBlocks(event, translateKey)),
      { text: translateKey(isMember ? `${kind}.memberSteps` : `${kind}.steps`), style: 'note' },
    ],
    footer: translateKey('footer', values),
  });
  return isMember ? mail : { ...mail, icalEvent: buildCalendarPart(guestMail, mail.from) };
}
