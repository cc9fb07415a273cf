// PostgreSQL's own case folding depends on the database locale and its parser keeps `/cart/pay` as one
// token, so both stored text and queries are tokenized here.
import { deburr } from 'es-toolkit';

// The 200 code points keep a word under PostgreSQL's lexeme limit of 2,046 bytes.
const WORD_PATTERN = /([\p{L}\p{N}]{1,200})[\p{L}\p{N}]*/gu;
const TICKET_NUMBER_PATTERN = /^[#№]\s*(\d+)$/;

function splitWords(text) {
  // Uppercasing, unlike lowercasing, also folds `ß` and the Greek final sigma.
  const foldedText = deburr(text.normalize('NFKD')).toUpperCase().replace(/\p{M}/gu, '');
  return Array.from(foldedText.matchAll(WORD_PATTERN), ([, word]) => word);
}

/** Returns a `tsvector` literal that holds the ticket's words and its number, as in `#42`. */
export function buildSearchVector({ number, title, description }) {
  return [`#${number}`, ...splitWords(`${title} ${description}`)].join(' ');
}

/** Returns a `tsquery` literal, which is empty when `search` has no word. */
export function buildSearchQuery(search) {
  const ticketNumber = search.match(TICKET_NUMBER_PATTERN)?.[1];
  if (ticketNumber) return `#${ticketNumber}`;

  return splitWords(search)
    .map((word) => (/^\d+$/.test(word) ? `(${word}:* | #${word})` : `${word}:*`))
    .join(' & ');
}
