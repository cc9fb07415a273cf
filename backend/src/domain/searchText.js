// PostgreSQL's own case folding depends on the database locale and its parser keeps `/cart/pay` as one
// token, so both stored text and queries are tokenized here.
import { deburr, uniq } from 'es-toolkit';

// The 200 code points keep a word under PostgreSQL's lexeme limit of 2,046 bytes.
const WORD_PATTERN = /([\p{L}\p{N}]{1,200})[\p{L}\p{N}]*/gu;
const PUNCTUATION_PATTERN = /[^\s\p{L}\p{N}]+/gu;
const LIST_SEPARATOR_PATTERN = /[/,;]/g;
// Stored vectors depend on this value, so changing it needs a migration.
const LEXEME_PREFIX_LENGTH = 4;

export function foldText(text) {
  // Uppercasing, unlike lowercasing, also folds `ß` and the Greek final sigma.
  return deburr(text.normalize('NFKD')).toUpperCase().replace(/\p{M}/gu, '');
}

export function splitWords(text) {
  return Array.from(text.matchAll(WORD_PATTERN), ([, word]) => word);
}

/** Returns the folded forms under which `text` is indexed: `SMS E MAIL`, `SMS EMAIL` and `SMSEMAIL` for `sms/e-mail`. */
export function listIndexedForms(text) {
  const foldedText = foldText(text);
  return uniq([
    foldedText.replace(PUNCTUATION_PATTERN, ' '),
    foldedText.replace(LIST_SEPARATOR_PATTERN, ' ').replace(PUNCTUATION_PATTERN, ''),
    foldedText.replace(PUNCTUATION_PATTERN, ''),
  ]);
}

/**
 * Every lexeme starts with a prefix of its panel's id, so that a search reads only that part of the index, and
 * the planner's statistics tell a panel's common words from its rare ones. Two panels may share a prefix.
 */
export function buildLexeme(panelId, word) {
  return panelId.slice(0, LEXEME_PREFIX_LENGTH) + word;
}

/** Returns a `tsvector` literal that holds the words of `text`. */
export function buildTextVector(panelId, text) {
  const words = uniq(listIndexedForms(text).flatMap(splitWords));
  return words.map((word) => buildLexeme(panelId, word)).join(' ');
}

export function buildTicketVector({ panelId, title, description }) {
  return buildTextVector(panelId, `${title} ${description}`);
}
