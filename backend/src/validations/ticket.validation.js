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
import { readNullableField, readOptionalField } from './optionalFields.js';
import { addExpectedValuesRule, idempotencyKeyRule, ticketIdRules } from './shared.validation.js';

const optionalFieldRules = [
  checkOptionalText('description', TEXT_RULES.description),
  checkEnum(readOptionalField('priority'), TICKET_PRIORITIES),
  checkPhotoUrls(readOptionalField('photoUrls')),
  checkFiles(readOptionalField('files')),
  checkId(readNullableField('assigneeId')),
  checkInstant(readNullableField('dueAt')),
];

export const createTicketRules = [
  checkId(body('projectId')),
  checkText(body('title'), TEXT_RULES.title),
  checkEnum(body('category'), TICKET_CATEGORIES),
  checkId(readOptionalField('requesterId')),
  checkId(readOptionalField('messageId')),
  checkId(readOptionalField('meetingId')),
  ...optionalFieldRules,
  idempotencyKeyRule,
];

const editableFieldRules = [
  checkId(readOptionalField('projectId')),
  checkText(readOptionalField('title'), TEXT_RULES.title),
  checkEnum(readOptionalField('category'), TICKET_CATEGORIES),
  checkEnum(readOptionalField('status'), TICKET_STATUSES),
  ...optionalFieldRules,
];

export const updateTicketRules = [
  ...ticketIdRules,
  ...addExpectedValuesRule(
    [...editableFieldRules, checkEnum(readOptionalField('awaitingParty'), [null])],
    [
      ...editableFieldRules,
      checkEnum(readOptionalField('awaitingParty'), ['staff', 'client', null]),
      checkInteger(readOptionalField('commentCount'), { min: 0, max: Infinity }),
    ],
  ),
];

export const movePreviewRules = [...ticketIdRules, checkId(query('projectId'))];
