import {
  isValidOccurrenceCount,
  MAX_AGENDA_TICKET_COUNT,
  MAX_PARTICIPANT_COUNT,
  RECURRENCE_FREQUENCIES,
  REMINDER_MINUTES,
  RSVP_STATUSES,
  SERIES_SCOPES,
  TEXT_RULES,
} from '@kwitek/common';
import { compact } from 'es-toolkit';
import { body, param, query } from 'express-validator';
import {
  allowNull,
  checkBoolean,
  checkEnum,
  checkId,
  checkIds,
  checkInstant,
  checkLink,
  checkNullableText,
  checkPredicate,
  checkString,
  checkText,
  checkTimeZone,
  splitCommaList,
} from './fields.js';
import { addExpectedValuesRule, idempotencyKeyRule } from './shared.validation.js';

function isRecurrence({ frequency, occurrenceCount }) {
  return RECURRENCE_FREQUENCIES.includes(frequency) && isValidOccurrenceCount(occurrenceCount);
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
  ...addExpectedValuesRule([...createCoreFieldRules((name) => body(name).optional()), ...optionalFieldRules]),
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
