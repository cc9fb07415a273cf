import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import { ru } from 'date-fns/locale/ru';
import { memoize, omit } from 'es-toolkit';
import { translateText, translateToParts } from '../locales/index.js';

const DATE_LOCALES = { en: enGB, pl, ru };
const HIGHLIGHTED_PLACEHOLDERS = ['actor', 'project', 'ticket', 'title', 'status'];

const getRelativeTimeFormat = memoize(
  (language) => new Intl.RelativeTimeFormat(language, { numeric: 'auto' }),
);

function formatRemainingTime(minutes, language) {
  const relativeTimeFormat = getRelativeTimeFormat(language);
  if (minutes <= 0) return relativeTimeFormat.format(0, 'second');
  if (minutes < 60) return relativeTimeFormat.format(minutes, 'minute');
  return relativeTimeFormat.format(Math.round(minutes / 60), 'hour');
}

function getTemplateValues({ params, actor, projectName }, language) {
  const values = {
    actor: actor?.name,
    project: projectName,
    ticket: `#${params.number}`,
    title: params.title,
  };
  if (actor?.isDeleted) values.actor = translateText(language, 'notifications.deletedUser');
  if ('status' in params) values.status = translateText(language, `ticketStatus.${params.status}`);
  if ('remainingMinutes' in params)
    values.remainingTime = formatRemainingTime(params.remainingMinutes, language);
  return values;
}

function getPreview({ params, quote, reader: { language, timeZone } }) {
  if (params.startAt) {
    return format(params.startAt, 'EEEE, d MMMM, HH:mm', {
      locale: DATE_LOCALES[language],
      in: tz(timeZone),
    });
  }
  return quote === '' ? translateText(language, 'notifications.photo') : quote;
}

/** Turns a row with `NOTIFICATION_COLUMNS` into the API record, in its reader's language and time zone. */
export function renderNotification(row) {
  const { language } = row.reader;
  const parts = translateToParts(language, `notifications.${row.template}`, getTemplateValues(row, language));

  return {
    ...omit(row, ['reader', 'quote', 'projectName']),
    text: parts.map((part) => part.text).join(''),
    textParts: parts.map(({ text, placeholder }) => ({
      text,
      isHighlighted: HIGHLIGHTED_PLACEHOLDERS.includes(placeholder),
    })),
    preview: getPreview(row),
  };
}
