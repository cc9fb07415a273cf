import { formatAmount } from '@kwitek/common';
import { compact, memoize, omit, sumBy } from 'es-toolkit';
import { translateText, translateToParts } from './index.js';

const START_TIME_OPTIONS = { dateStyle: 'full', timeStyle: 'short', hourCycle: 'h23' };
const HIGHLIGHTED_PLACEHOLDERS = ['actor', 'project', 'ticket', 'title', 'status'];

const getRelativeTimeFormat = memoize(
  (language) => new Intl.RelativeTimeFormat(language, { numeric: 'auto' }),
);

function getReaderKey({ language, timeZone }) {
  return `${language} ${timeZone}`;
}

const getStartTimeFormat = memoize(
  ({ language, timeZone }) => new Intl.DateTimeFormat(language, { ...START_TIME_OPTIONS, timeZone }),
  { getCacheKey: getReaderKey },
);

const getZoneFormat = memoize(
  ({ language, timeZone }) => new Intl.DateTimeFormat(language, { timeZoneName: 'short', timeZone }),
  { getCacheKey: getReaderKey },
);

function formatZone(instant, reader) {
  return getZoneFormat(reader)
    .formatToParts(instant)
    .find(({ type }) => type === 'timeZoneName').value;
}

/** Returns `Monday, 9 January, 10:00`, followed by the zone if `reader.isZoneShown`. */
function formatStartTime(startAt, reader) {
  const parts = getStartTimeFormat(reader).formatToParts(startAt);
  const { weekday, day, month, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  const time = `${weekday}, ${day} ${month}, ${hour}:${minute}`;
  return reader.isZoneShown ? `${time} ${formatZone(startAt, reader)}` : time;
}

function formatRemainingTime(minutes, language) {
  const relativeTimeFormat = getRelativeTimeFormat(language);
  if (minutes === 0) return relativeTimeFormat.format(0, 'second');
  if (Math.abs(minutes) < 60) return relativeTimeFormat.format(minutes, 'minute');
  return relativeTimeFormat.format(Math.round(minutes / 60), 'hour');
}

function getTextKey({ template, params: { changedFields = [], remainingMinutes } }) {
  const variants = remainingMinutes < 0 ? ['late'] : changedFields;
  return `notifications.${[template, ...variants].join('_')}`;
}

function getTemplateValues({ params, actor, projectName, ticketNumber }, language) {
  const values = {
    actor: actor?.name,
    project: projectName,
    ticket: `#${ticketNumber}`,
    title: params.title,
    count: params.meetingCount,
  };
  if (actor?.isDeleted) values.actor = translateText(language, 'notifications.deletedUser');
  if ('status' in params) values.status = translateText(language, `ticketStatus.${params.status}`);
  if ('remainingMinutes' in params)
    values.remainingTime = formatRemainingTime(params.remainingMinutes, language);
  return values;
}

function formatMeetingTime({ startAt, meetingCount }, reader) {
  const time = formatStartTime(new Date(startAt), reader);
  if (!meetingCount) return time;
  return translateText(reader.language, 'notifications.meetingSeries', { count: meetingCount, time });
}

function formatMeetingList({ meetings, meetingCount }, reader) {
  const items = meetings.map((meeting) => `${meeting.title} (${formatMeetingTime(meeting, reader)})`);
  const count = meetingCount - sumBy(meetings, (meeting) => meeting.meetingCount ?? 1);
  if (count > 0) items.push(translateText(reader.language, 'notifications.omittedMeetings', { count }));
  return items;
}

function getPreview({ params, quote, fileNames, reader }, listSeparator = '; ') {
  const { language } = reader;
  if (params.meetings) return formatMeetingList(params, reader).join(listSeparator);
  if (params.startTimes)
    return params.startTimes.map((startAt) => formatMeetingTime({ startAt }, reader)).join(listSeparator);
  if (params.startAt) return formatMeetingTime(params, reader);
  if (params.dueAt) return formatStartTime(new Date(params.dueAt), reader);
  if (params.currency) return `${formatAmount(params, language)} · ${quote}`;
  if (fileNames) return compact([quote, fileNames]).join(' · ');
  return quote === '' ? translateText(language, 'notifications.photo') : quote;
}

/** Turns a row with `NOTIFICATION_COLUMNS` into the API record, in its reader's language and time zone. */
export function renderNotification(row) {
  const { language } = row.reader;
  const parts = translateToParts(language, getTextKey(row), getTemplateValues(row, language));

  return {
    ...omit(row, ['reader', 'quote', 'fileNames', 'projectName', 'ticketNumber']),
    text: parts.map((part) => part.text).join(''),
    textParts: parts.map(({ text, placeholder }) => ({
      text,
      isHighlighted: HIGHLIGHTED_PLACEHOLDERS.includes(placeholder),
    })),
    preview: getPreview(row),
  };
}

/** Returns `{label, preview, time}`. A mail is read later and anywhere, so its times are absolute and name their zone. */
export function renderMailEntry(row) {
  const reader = { ...row.reader, isZoneShown: true };
  const labelKeys = [`mail.entries.${row.template}`, getTextKey(row)];
  if (row.params.isInternal) labelKeys.unshift(`mail.entries.${row.template}_internal`);
  const { summary, location, callUrl } = row.meeting ?? {};
  const meetingLines = row.template === 'meeting_summary' ? [summary] : [location, callUrl];
  const previewLines = [getPreview({ ...row, reader }, '\n'), ...meetingLines];

  return {
    label: translateText(reader.language, labelKeys, getTemplateValues(row, reader.language)),
    preview: compact(previewLines).join('\n'),
    time: formatStartTime(row.createdAt, reader),
  };
}
