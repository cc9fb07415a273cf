import { memoize, omit } from 'es-toolkit';
import { translateText, translateToParts } from './index.js';

const START_TIME_OPTIONS = { dateStyle: 'full', timeStyle: 'short', hourCycle: 'h23' };
const HIGHLIGHTED_PLACEHOLDERS = ['actor', 'project', 'ticket', 'title', 'status'];

const getRelativeTimeFormat = memoize(
  (language) => new Intl.RelativeTimeFormat(language, { numeric: 'auto' }),
);

const getStartTimeFormat = memoize(
  ({ language, timeZone }) => new Intl.DateTimeFormat(language, { ...START_TIME_OPTIONS, timeZone }),
  { getCacheKey: ({ language, timeZone }) => `${language} ${timeZone}` },
);

/** Returns `Monday, 9 January, 10:00`. */
function formatStartTime(startAt, language, timeZone) {
  const parts = getStartTimeFormat({ language, timeZone }).formatToParts(startAt);
  const { weekday, day, month, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return `${weekday}, ${day} ${month}, ${hour}:${minute}`;
}

function formatRemainingTime(minutes, language) {
  const relativeTimeFormat = getRelativeTimeFormat(language);
  if (minutes <= 0) return relativeTimeFormat.format(0, 'second');
  if (minutes < 60) return relativeTimeFormat.format(minutes, 'minute');
  return relativeTimeFormat.format(Math.round(minutes / 60), 'hour');
}

function getTemplateValues({ params, actor, projectName, ticketNumber }, language) {
  const values = {
    actor: actor?.name,
    project: projectName,
    ticket: `#${ticketNumber}`,
    title: params.title,
  };
  if (actor?.isDeleted) values.actor = translateText(language, 'notifications.deletedUser');
  if ('status' in params) values.status = translateText(language, `ticketStatus.${params.status}`);
  if ('remainingMinutes' in params)
    values.remainingTime = formatRemainingTime(params.remainingMinutes, language);
  return values;
}

function getPreview({ params, quote, reader: { language, timeZone } }) {
  const instant = params.startAt ?? params.dueAt;
  if (instant) return formatStartTime(new Date(instant), language, timeZone);
  return quote === '' ? translateText(language, 'notifications.photo') : quote;
}

/** Turns a row with `NOTIFICATION_COLUMNS` into the API record, in its reader's language and time zone. */
export function renderNotification(row) {
  const { language } = row.reader;
  const parts = translateToParts(language, `notifications.${row.template}`, getTemplateValues(row, language));

  return {
    ...omit(row, ['reader', 'quote', 'projectName', 'ticketNumber']),
    text: parts.map((part) => part.text).join(''),
    textParts: parts.map(({ text, placeholder }) => ({
      text,
      isHighlighted: HIGHLIGHTED_PLACEHOLDERS.includes(placeholder),
    })),
    preview: getPreview(row),
  };
}
