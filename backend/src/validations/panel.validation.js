import { TEXT_RULES } from '@kwitek/common';
import { checkNullableText, checkText } from './fields.js';
import { selectOptionalBody } from './optionalFields.js';

export const createPanelRules = [checkNullableText('name', { ...TEXT_RULES.panelName, isRequired: false })];
export const updatePanelRules = [checkText(selectOptionalBody('name'), TEXT_RULES.panelName)];
