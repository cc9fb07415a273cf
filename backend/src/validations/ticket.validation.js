import { TEXT_RULES, TICKET_CATEGORIES, TICKET_PRIORITIES, TICKET_STATUSES } from '@kwitek/common';
import { body } from 'express-validator';
import {
  allowNull,
  checkEnum,
  checkFiles,
  checkId,
  checkInstant,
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

export const updateTicketRules = [
  ...ticketIdRules,
  checkEnum(body('awaitingParty').optional(), [null]),
  ...addExpectedValuesRule([
    checkId(body('projectId').optional()),
    // An update can only clear the party, but its expected value can be any.
    checkEnum(body('awaitingParty').optional(), ['staff', 'client', null]),
    checkText(body('title').optional(), TEXT_RULES.title),
    checkEnum(body('category').optional(), TICKET_CATEGORIES),
    checkEnum(body('status').optional(), TICKET_STATUSES),
    ...optionalFieldRules,
  ]),
];
