import { TEXT_RULES, TICKET_CATEGORIES, TICKET_PRIORITIES, TICKET_STATUSES } from '@kwitek/common';
import { body, query } from 'express-validator';
import {
  allowNull,
  checkEnum,
  checkFiles,
  checkId,
  checkInstant,
  checkInteger,
  checkOptionalText,
  checkPhotoUrls,
  checkText,
} from './fields.js';
import { addExpectedValuesRule, idempotencyKeyRule, ticketIdRules } from './shared.validation.js';

const optionalFieldRules = [
  checkOptionalText(body('description'), TEXT_RULES.description),
  checkEnum(body('priority').optional(), TICKET_PRIORITIES),
  checkPhotoUrls(body('photoUrls').optional()),
  checkFiles(body('files').optional()),
  checkId(allowNull(body('assigneeId'))),
  checkInstant(allowNull(body('dueAt'))),
];

export const createTicketRules = [
  checkId(body('projectId')),
  checkText(body('title'), TEXT_RULES.title),
  checkEnum(body('category'), TICKET_CATEGORIES),
  checkId(body('requesterId').optional()),
  checkId(body('messageId').optional()),
  checkId(body('meetingId').optional()),
  ...optionalFieldRules,
  idempotencyKeyRule,
];

const editableFieldRules = [
  checkId(body('projectId').optional()),
  checkText(body('title').optional(), TEXT_RULES.title),
  checkEnum(body('category').optional(), TICKET_CATEGORIES),
  checkEnum(body('status').optional(), TICKET_STATUSES),
  ...optionalFieldRules,
];

export const updateTicketRules = [
  ...ticketIdRules,
  ...addExpectedValuesRule(
    [...editableFieldRules, checkEnum(body('awaitingParty').optional(), [null])],
    [
      ...editableFieldRules,
      checkEnum(body('awaitingParty').optional(), ['staff', 'client', null]),
      checkInteger(body('commentCount').optional(), { min: 0, max: Infinity }),
    ],
  ),
];

export const movePreviewRules = [...ticketIdRules, checkId(query('projectId'))];
