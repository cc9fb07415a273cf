import { TEXT_RULES } from '@kwitek/common';
import { body, param, query } from 'express-validator';
import { checkEnum, checkId, checkText } from './fields.js';
import { selectOptionalQuery } from './optionalFields.js';

export const mediaTypeRules = [checkEnum(query('mediaType').default('photo'), ['photo', 'file'])];

export const uploadNameRules = [
  checkText(
    body('name').customSanitizer((name, { req: request }) => name || request.file.originalname),
    TEXT_RULES.fileName,
  ),
];

export const uploadIdRules = [checkId(param('uploadId'))];

export const getMediaRules = [
  checkId(param('mediaId')),
  checkEnum(selectOptionalQuery('variant'), ['thumbnail']),
];
