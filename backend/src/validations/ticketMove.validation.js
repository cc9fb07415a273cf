import { query } from 'express-validator';
import { checkId } from './fields.js';
import { ticketIdRules } from './shared.validation.js';

export const movePreviewRules = [...ticketIdRules, checkId(query('projectId'))];
