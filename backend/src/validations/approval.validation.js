import { APPROVAL_DECISIONS, CURRENCIES, MAX_AMOUNT_MINOR_UNITS, TEXT_RULES } from '@kwitek/common';
import { body, param } from 'express-validator';
import { checkEnum, checkId, checkInteger, checkNullableText, checkString, checkText } from './fields.js';
import { selectNullableBody } from './optionalFields.js';
import { idempotencyKeyRule, ticketIdRules } from './shared.validation.js';

const CURRENCY_CODES = CURRENCIES.map(({ code }) => code);

function checkCurrency(chain) {
  return checkEnum(
    checkString(chain).customSanitizer((code) => code.trim().toUpperCase()),
    CURRENCY_CODES,
  );
}

export const createApprovalRules = [
  ...ticketIdRules,
  checkText(body('text'), TEXT_RULES.approval),
  checkInteger(selectNullableBody('amountMinorUnits'), { min: 0, max: MAX_AMOUNT_MINOR_UNITS }),
  checkCurrency(selectNullableBody('currency')),
  idempotencyKeyRule,
];

export const decideApprovalRules = [
  checkId(param('approvalId')),
  checkEnum(body('status'), APPROVAL_DECISIONS),
  checkNullableText('reason', TEXT_RULES.message),
];
