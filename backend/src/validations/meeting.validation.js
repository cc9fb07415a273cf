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
  allowNull,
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
  checkId(allowNull(body('projectId'))),
  checkNullableText(body('location'), TEXT_RULES.location),
  checkLink(allowNull(body('callUrl'))).customSanitizer((link) => link || null),
  checkNullableText(body('notes'), TEXT_RULES.description),
  checkIds(body('ticketIds').optional(), MAX_AGENDA_TICKET_COUNT),
  checkGuestEmails(body('guestEmails').optional()),
  checkBoolean(body('syncToDevice').optional()),
];

export const meetingIdRules = [checkId(param('meetingId'))];

const scopeRule = checkEnum(query('scope').default('this'), SERIES_SCOPES);

export const scopedMeetingRules = [...meetingIdRules, scopeRule];

export const createMeetingRules = [
  ...createCoreFieldRules(body),
  ...optionalFieldRules,
  checkPredicate(body('recurrence').optional(), isRecurrence),
  idempotencyKeyRule,
];

export const updateMeetingRules = [
  ...scopedMeetingRules,
  ...addExpectedValuesRule([
    ...createCoreFieldRules((name) => body(name).optional()),
    ...optionalFieldRules,
    checkNullableText(body('summary'), TEXT_RULES.description),
  ]),
];

export const listTicketMeetingsRules = [
  ...ticketIdRules,
  checkQueryBoolean(query('includeEnded').optional()),
];

export const updateAttendanceRules = [
  ...scopedMeetingRules,
  checkEnum(allowNull(body('rsvpStatus')), RSVP_STATUSES),
  checkEnum(allowNull(body('reminderMinutes')), REMINDER_MINUTES),
  checkBoolean(body('syncToDevice').optional()),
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
  checkId(query('excludeId').optional()),
  scopeRule,
  checkEnum(query('frequency').optional(), RECURRENCE_FREQUENCIES),
  checkPredicate(
    checkString(createSeriesChain('occurrenceCount')).customSanitizer(Number),
    isValidOccurrenceCount,
  ),
  checkTimeZone(createSeriesChain('timeZone')),
];
