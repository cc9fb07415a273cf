// PostgreSQL's own case folding depends on the database locale and its parser keeps `/cart/pay` as one
// token, so both stored text and queries are tokenized here.
import { deburr, uniq } from 'es-toolkit';

// The 200 code points keep a word under PostgreSQL's lexeme limit of 2,046 bytes.
const WORD_PATTERN = /([\p{L}\p{N}]{1,200})[\p{L}\p{N}]*/gu;
const TICKET_NUMBER_PATTERN = /^[#№]\s*(\d+)$/;
const MAX_QUERY_WORD_COUNT = 8;
// Stored vectors depend on this value, so changing it needs a migration.
const LEXEME_PREFIX_LENGTH = 4;

function splitWords(text) {
  // Uppercasing, unlike lowercasing, also folds `ß` and the Greek final sigma.
  const foldedText = deburr(text.normalize('NFKD')).toUpperCase().replace(/\p{M}/gu, '');
  return Array.from(foldedText.matchAll(WORD_PATTERN), ([, word]) => word);
}

/**
 * Every lexeme starts with this prefix, so that a search reads only its own panel's part of the index, and the
 * planner's statistics tell a panel's common words from its rare ones. Two panels may share a prefix.
 */
function getLexemePrefix(panelId) {
  return panelId.slice(0, LEXEME_PREFIX_LENGTH);
}

/** Returns a `tsvector` literal that holds the ticket's words and its number, as in `#42`. */
export function buildSearchVector({ panelId, number, title, description }) {
  const prefix = getLexemePrefix(panelId);
  return [`#${number}`, ...splitWords(`${title} ${description}`)].map((word) => prefix + word).join(' ');
}

/** Returns a `tsquery` literal of the longest distinct words of `search`. It is empty when there is no word. */
export function buildSearchQuery(panelId, search) {
  const prefix = getLexemePrefix(panelId);
  const ticketNumber = search.match(TICKET_NUMBER_PATTERN)?.[1];
  if (ticketNumber) return `${prefix}#${ticketNumber}`;

  return uniq(splitWords(search))
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_QUERY_WORD_COUNT)
    .map((word) => (/^\d+$/.test(word) ? `(${prefix}${word}:* | ${prefix}#${word})` : `${prefix}${word}:*`))
    .join(' & ');
}
