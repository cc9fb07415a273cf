import { body } from 'express-validator';
import { checkId, checkText } from './fields.js';

const PUSH_TOKEN_RULE = { isRequired: true, maxLength: 4096 };

export const switchPanelRules = [checkId(body('panelId'))];
export const pushTokenRules = [checkText(body('token'), PUSH_TOKEN_RULE)];
