import {
  MAX_LINK_LENGTH,
  MAX_RELEASE_FILE_COUNT,
  MAX_RELEASE_LINK_COUNT,
  normalizeLink,
  TEXT_RULES,
  validateLink,
} from '@kwitek/common';
import { uniq } from 'es-toolkit';
import { body, param } from 'express-validator';
import {
  checkArray,
  checkFiles,
  checkId,
  checkNullableText,
  checkString,
  checkText,
  checkWithValidator,
} from './fields.js';
import { validateRawString } from './formats.js';
import { selectOptionalBody } from './optionalFields.js';
import { addExpectedValuesRule, idempotencyKeyRule, pageRules, projectIdRules } from './shared.validation.js';

function getLinkError(link) {
  if (typeof link !== 'string') return { code: 'invalid_link' };
  return validateRawString(link, MAX_LINK_LENGTH) ?? validateLink(link, { isRequired: true });
}

function checkLinks(chain) {
  checkWithValidator(
    checkArray(chain, MAX_RELEASE_LINK_COUNT),
    (links) => links.map(getLinkError).find(Boolean) ?? null,
  );
  return chain.customSanitizer((links) => uniq(links.map(normalizeLink)));
}

const optionalFieldRules = [
  checkNullableText('note', TEXT_RULES.description),
  checkFiles(selectOptionalBody('files'), MAX_RELEASE_FILE_COUNT),
  checkLinks(selectOptionalBody('links')),
];

export const releaseIdRules = [checkId(param('releaseId'))];

export const listReleasesRules = [...projectIdRules, ...pageRules];

export const createReleaseRules = [
  ...projectIdRules,
  checkText(body('title'), TEXT_RULES.title),
  ...optionalFieldRules,
  idempotencyKeyRule,
];

export const updateReleaseRules = [
  ...releaseIdRules,
  ...addExpectedValuesRule([checkText(selectOptionalBody('title'), TEXT_RULES.title), ...optionalFieldRules]),
];

export const downloadFileRules = [...releaseIdRules, checkString(param('fileName'))];

export const listDownloadsRules = [...releaseIdRules, ...pageRules];
