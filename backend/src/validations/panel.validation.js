import { TEXT_RULES } from '@kwitek/common';
import { body } from 'express-validator';
import { checkText } from './fields.js';

export const updatePanelRules = [checkText(body('name').optional(), TEXT_RULES.panelName)];
