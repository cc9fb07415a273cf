import { MAX_PROPOSED_TIME_COUNT, TEXT_RULES } from '@kwitek/common';
import { uniq } from 'es-toolkit';
import { body, param } from 'express-validator';
import {
  checkArray,
  checkId,
  checkInstant,
  checkInteger,
  checkPredicate,
  checkText,
  checkTimeZone,
} from './fields.js';
import { isInstant } from './formats.js';
import { selectNullableBody } from './optionalFields.js';
import { idempotencyKeyRule } from './shared.validation.js';

const DURATION_MINUTES_RANGE = { min: 5, max: 24 * 60 };

function toSortedDates(instants) {
  return uniq(instants.map(Date.parse))
    .sort((first, second) => first - second)
    .map((timestamp) => new Date(timestamp));
}

/** The field `name` describes a new call, and is ignored with `meetingId`. */
function createCallChain(name) {
  return body(name).if((_value, { req }) => !req.body?.meetingId);
}

/** A move without `durationMinutes` keeps the duration of its meeting. */
function createDurationChain() {
  return body('durationMinutes').if((value, { req }) => value !== undefined || !req.body?.meetingId);
}

export const proposalIdRules = [checkId(param('proposalId'))];

export const createProposalRules = [
  checkId(selectNullableBody('meetingId')),
  checkId(selectNullableBody('ticketId')),
  checkId(createCallChain('projectId')),
  checkText(createCallChain('title'), TEXT_RULES.title),
  checkInteger(createDurationChain(), DURATION_MINUTES_RANGE),
  checkPredicate(
    checkArray(body('startTimes'), MAX_PROPOSED_TIME_COUNT),
    (instants) => instants.every(isInstant),
    'invalid_date',
  ).customSanitizer(toSortedDates),
  checkTimeZone(body('timeZone')),
  idempotencyKeyRule,
];

export const acceptProposalRules = [...proposalIdRules, checkInstant(body('startAt'))];
