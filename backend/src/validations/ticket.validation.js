import { TEXT_RULES, TICKET_CATEGORIES, TICKET_PRIORITIES, TICKET_STATUSES } from '@kwitek/common';
import { body, query } from 'express-validator';
import {
  checkEnum,
  checkFiles,
  checkId,
  checkInstant,
  checkInteger,
  checkOptionalText,
  checkPhotoUrls,
  checkText,
} from './fields.js';
import { selectNullableBody, selectOptionalBody } from './optionalFields.js';
import { addExpectedValuesRule, idempotencyKeyRule, ticketIdRules } from './shared.validation.js';

const optionalFieldRules = [
  checkOptionalText('description', TEXT_RULES.description),
  checkEnum(selectOptionalBody('priority'), TICKET_PRIORITIES),
  checkPhotoUrls(selectOptionalBody('photoUrls')),
  checkFiles(selectOptionalBody('files')),
  checkId(selectNullableBody('assigneeId')),
  checkInstant(selectNullableBody('dueAt')),
];

export const createTicketRules = [
  checkId(body('projectId')),
  checkText(body('title'), TEXT_RULES.title),
  checkEnum(body('category'), TICKET_CATEGORIES),
  checkId(selectOptionalBody('requesterId')),
  checkId(selectOptionalBody('messageId')),
  checkId(selectOptionalBody('meetingId')),
  ...optionalFieldRules,
  idempotencyKeyRule,
];

const editableFieldRules = [
  checkId(selectOptionalBody('projectId')),
  checkText(selectOptionalBody('title'), TEXT_RULES.title),
  checkEnum(selectOptionalBody('category'), TICKET_CATEGORIES),
  checkEnum(selectOptionalBody('status'), TICKET_STATUSES),
  ...optionalFieldRules,
];

export const updateTicketRules = [
  ...ticketIdRules,
  ...addExpectedValuesRule(
    [...editableFieldRules, checkEnum(selectOptionalBody('awaitingParty'), [null])],
    [
      ...editableFieldRules,
      checkEnum(selectOptionalBody('awaitingParty'), ['staff', 'client', null]),
      checkInteger(selectOptionalBody('commentCount'), { min: 0, max: Infinity }),
    ],
  ),
];

export const movePreviewRules = [...ticketIdRules, checkId(query('projectId'))];
