import {
  isValidOccurrenceCount,
  MAX_AGENDA_TICKET_COUNT,
  MAX_EMAIL_LENGTH,
  MAX_GUEST_COUNT,
  MAX_PARTICIPANT_COUNT,
  normalizeEmail,
  RECURRENCE_FREQUENCIES,
  REMINDER_MINUTES,
  RSVP_STATUSES,
  SERIES_SCOPES,
  TEXT_RULES,
  validateEmail,
} from '@kwitek/common';
import { compact, isString, uniq } from 'es-toolkit';
import { body, param, query } from 'express-validator';
import {
  checkArray,
  checkBoolean,
  checkEnum,
  checkId,
  checkIds,
  checkInstant,
  checkLink,
  checkNullableText,
  checkPredicate,
  checkQueryBoolean,
  checkString,
  checkText,
  checkTimeZone,
  checkWithValidator,
  splitCommaList,
} from './fields.js';
import { validateRawString } from './formats.js';
import { selectNullableBody, selectOptionalBody, selectOptionalQuery } from './optionalFields.js';
import { addExpectedValuesRule, idempotencyKeyRule, ticketIdRules } from './shared.validation.js';

function isRecurrence({ frequency, occurrenceCount }) {
  return RECURRENCE_FREQUENCIES.includes(frequency) && isValidOccurrenceCount(occurrenceCount);
}

function validateGuestEmails(emails) {
  const errors = emails.map((email) => validateRawString(email, MAX_EMAIL_LENGTH) ?? validateEmail(email));
  return errors.find(Boolean) ?? null;
}

function checkGuestEmails(chain) {
  checkPredicate(checkArray(chain, MAX_GUEST_COUNT), (emails) => emails.every(isString));
  checkWithValidator(chain, validateGuestEmails);
  return chain.customSanitizer((emails) => uniq(emails.map(normalizeEmail)));
}

/** `createChain` takes a field name. These fields are required in a create and optional in an update. */
function createCoreFieldRules(createChain) {
  return [
    checkText(createChain('title'), TEXT_RULES.title),
    checkInstant(createChain('startAt')),
    checkInstant(createChain('endAt')),
    checkTimeZone(createChain('timeZone')),
    checkIds(createChain('participantIds'), MAX_PARTICIPANT_COUNT),
    checkEnum(createChain('reminderMinutes'), REMINDER_MINUTES),
  ];
}

const optionalFieldRules = [
  checkId(selectNullableBody('projectId')),
  checkNullableText('location', TEXT_RULES.location),
  checkLink(selectNullableBody('callUrl')).customSanitizer((link) => link || null),
  checkNullableText('notes', TEXT_RULES.description),
  checkIds(selectOptionalBody('ticketIds'), MAX_AGENDA_TICKET_COUNT),
  checkGuestEmails(selectOptionalBody('guestEmails')),
  checkBoolean(selectOptionalBody('syncToDevice')),
];

export const meetingIdRules = [checkId(param('meetingId'))];

const scopeRule = checkEnum(query('scope').default('this'), SERIES_SCOPES);

export const scopedMeetingRules = [...meetingIdRules, scopeRule];

export const createMeetingRules = [
  ...createCoreFieldRules(body),
  ...optionalFieldRules,
  checkPredicate(selectOptionalBody('recurrence'), isRecurrence),
  idempotencyKeyRule,
];

export const updateMeetingRules = [
  ...scopedMeetingRules,
  ...addExpectedValuesRule([
    ...createCoreFieldRules(selectOptionalBody),
    ...optionalFieldRules,
    checkNullableText('summary', TEXT_RULES.description),
  ]),
];

export const listTicketMeetingsRules = [
  ...ticketIdRules,
  checkQueryBoolean(selectOptionalQuery('includeEnded')),
];

export const updateAttendanceRules = [
  ...scopedMeetingRules,
  checkEnum(selectNullableBody('rsvpStatus'), RSVP_STATUSES),
  checkEnum(selectNullableBody('reminderMinutes'), REMINDER_MINUTES),
  checkBoolean(selectOptionalBody('syncToDevice')),
];

/** The query parameter `name` is required with `frequency`, and ignored without it. */
function createSeriesChain(name) {
  return query(name).if(query('frequency').exists());
}

export const listConflictsRules = [
  checkInstant(query('startAt')),
  checkInstant(query('endAt')),
  checkIds(
    splitCommaList(query('participantIds')).customSanitizer((ids) => compact(ids)),
    MAX_PARTICIPANT_COUNT,
  ),
  checkId(selectOptionalQuery('excludeId')),
  scopeRule,
  checkEnum(selectOptionalQuery('frequency'), RECURRENCE_FREQUENCIES),
  checkPredicate(
    checkString(createSeriesChain('occurrenceCount')).customSanitizer(Number),
    isValidOccurrenceCount,
  ),
  checkTimeZone(createSeriesChain('timeZone')),
];
