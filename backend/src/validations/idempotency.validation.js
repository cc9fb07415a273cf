import { body } from 'express-validator';
import { checkId } from './fields.js';

export const revokeKeyRules = [checkId(body('idempotencyKey'))];
