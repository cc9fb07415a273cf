import { listIndexedForms } from './searchText.js';

const MAX_TOKEN_COUNT_BEFORE = 4;
const MAX_LENGTH_BEFORE = 30;
const MAX_LENGTH = 160;

/** Returns the index of a token that has a word with one of `prefixes`, or -1. */
function findTokenIndex(tokens, prefixes) {
  // Folding all tokens in one call is much faster than one by one. It keeps the line breaks that separate them.
  for (const form of listIndexedForms(` ${tokens.join('\n ')}`)) {
    const offset = prefixes.map((prefix) => form.indexOf(` ${prefix}`)).find((index) => index >= 0);
    if (offset !== undefined) return form.slice(0, offset).split('\n').length - 1;
  }
  return -1;
}

function truncateStart(text) {
  if (text.length <= MAX_LENGTH_BEFORE) return text;
  const lastTokens = text.split(' ').slice(-MAX_TOKEN_COUNT_BEFORE).join(' ');
  return `…${lastTokens.length <= MAX_LENGTH_BEFORE ? lastTokens : ''}`;
}

function truncateEnd(text) {
  const start = Array.from(text.slice(0, 2 * MAX_LENGTH))
    .slice(0, MAX_LENGTH)
    .join('');
  return start === text ? text : `${start}…`;
}

/** Returns the line of `text` that matches one of `prefixes`, cut around the match, or null. */
function findMatchingLine(text, prefixes) {
  // The capturing group puts the tokens at the even indexes, and the whitespace between them at the odd ones.
  const parts = text.split(/(\s+)/);
  const tokens = parts.filter((_part, index) => index % 2 === 0);
  const tokenIndex = findTokenIndex(tokens, prefixes);
  if (tokenIndex === -1) return null;

  const before = truncateStart(
    parts
      .slice(0, 2 * tokenIndex)
      .join('')
      .split('\n')
      .at(-1)
      .trimStart(),
  );
  const [rest] = parts
    .slice(2 * tokenIndex)
    .join('')
    .split('\n', 1);
  const line = truncateEnd(before + rest.trimEnd());
  return {
    text: line,
    start: before.length,
    end: Math.min(before.length + tokens[tokenIndex].length, line.length),
  };
}

/**
 * Returns the line that shows why `ticket` matches `terms`, or null if its title or number does. `comment` is
 * null unless a term is missing from the title and the description.
 */
export function findSearchMatch(ticket, comment, terms) {
  const prefixes = terms
    .filter((term) => Number(term.number) !== ticket.number)
    .filter((term) => findTokenIndex(ticket.title.split(/\s+/), term.prefixes) === -1)
    .flatMap((term) => term.prefixes);
  if (prefixes.length === 0) return null;

  const { id: commentId = null, isInternal = false, text = ticket.description } = comment ?? {};
  const line = findMatchingLine(text, prefixes);
  return line && { ...line, commentId, isInternal };
}
