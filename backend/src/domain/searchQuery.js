// A search is a list of terms, all of which a ticket must match. A term is `{prefixes, number?}`: it matches a
// word that starts with one of `prefixes`, and the ticket that has `number`.
import { uniq, uniqBy } from 'es-toolkit';
import { buildLexeme, foldText, splitWords } from './searchText.js';
import { listStems } from './wordStems.js';

// Nine digits always fit the `integer` column.
const TICKET_REFERENCE_PATTERN = /^[#№]\s*(\d{1,9})$/;
// A word such as the `05` of `10:05` is not a ticket's number.
const TICKET_NUMBER_PATTERN = /^[1-9]\d{0,8}$/;
const MAX_TERM_COUNT = 8;

/** The words keep their diacritics, which the stemmers need. `compound` is `email` for both words of `e-mail`. */
function listTypedWords(search) {
  const text = search.replaceAll('№', '#').normalize('NFKC').toLowerCase().replace(/\p{M}/gu, '');
  return text.split(/\s+/).flatMap((token) => {
    const words = splitWords(token);
    return words.map((word) => ({ word, compound: words.join('') }));
  });
}

function buildTerm({ word, compound }) {
  const forms = uniq(splitWords(foldText([word, compound, ...listStems(word)].join(' '))));
  const prefixes = forms.filter((form) => !forms.some((other) => other !== form && form.startsWith(other)));
  return { prefixes, number: word.match(TICKET_NUMBER_PATTERN)?.[0] };
}

/** Returns one term for each of the longest distinct words of `search`. */
export function parseSearchTerms(search) {
  const number = search.match(TICKET_REFERENCE_PATTERN)?.[1];
  if (number) return [{ prefixes: [], number }];

  return uniqBy(listTypedWords(search), ({ word }) => foldText(word))
    .sort((first, second) => second.word.length - first.word.length)
    .slice(0, MAX_TERM_COUNT)
    .map(buildTerm);
}

/** Returns a `tsquery` literal that matches a word with one of `prefixes`. Without any, it matches nothing. */
export function buildTextQuery(panelId, prefixes) {
  return prefixes.map((prefix) => `${buildLexeme(panelId, prefix)}:*`).join(' | ');
}
