import { TEXT_RULES } from '@kwitek/common';
import { body } from 'express-validator';
import { checkNullableText, checkText } from './fields.js';

export const createPanelRules = [
  checkNullableText(body('name'), { ...TEXT_RULES.panelName, isRequired: false }),
];
export const updatePanelRules = [checkText(body('name').optional(), TEXT_RULES.panelName)];
