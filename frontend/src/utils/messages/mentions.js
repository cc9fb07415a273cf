import { deburr, isEqual, maxBy, uniq } from 'es-toolkit';

// An `@` after one of these characters belongs to an e-mail address or a link.
const MENTION_SIGN_PATTERN = /(?<![\p{Ll}\p{Lu}\p{N}/])[@＠]/gu;
const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}]+|\S/gu;
const NAME_SEPARATOR_PATTERN = /[\s\p{Pd}]+/u;
const QUERY_PATTERN = /^(?!\s).{0,60}$/u;

/** Removes differences of case, diacritics and apostrophe style. */
function foldText(text) {
  return deburr(text.normalize('NFKD')).toUpperCase().replace(/\p{M}/gu, '').replaceAll('’', "'");
}

function listSignIndexes(text) {
  return Array.from(text.matchAll(MENTION_SIGN_PATTERN), ({ index }) => index);
}

/** Returns the length of the whole `name`, or else of its first word, at the start of `tokens`. Otherwise 0. */
function getMatchLength(tokens, name) {
  const nameTokens = (name.match(TOKEN_PATTERN) ?? []).map(foldText);
  const typedTokens = tokens.slice(0, nameTokens.length).map(([token]) => foldText(token));
  if (typedTokens.length === 0 || tokens[0].index !== 0 || typedTokens[0] !== nameTokens[0]) return 0;

  const lastToken = tokens[isEqual(typedTokens, nameTokens) ? nameTokens.length - 1 : 0];
  return lastToken.index + lastToken[0].length;
}

/** Lists `{start, end, candidates}` for each `@name` in `text`. `candidates` are the `users` who match it best. */
export function findMentions(text, users) {
  return listSignIndexes(text).flatMap((start) => {
    const tokens = [...text.slice(start + 1).matchAll(TOKEN_PATTERN)];
    const matches = users.map((user) => ({ user, length: getMatchLength(tokens, user.name) }));
    const maxLength = maxBy(matches, ({ length }) => length)?.length;
    if (!maxLength) return [];

    const candidates = matches.filter(({ length }) => length === maxLength).map(({ user }) => user);
    return [{ start, end: start + 1 + maxLength, candidates }];
  });
}

/** Returns the `users` whom `text` mentions. A name that several share mentions only those in `pickedUserIds`. */
export function listMentionedUsers(text, users, pickedUserIds = []) {
  const mentionedUsers = findMentions(text, users).flatMap(({ candidates }) =>
    candidates.length === 1 ? candidates : candidates.filter(({ id }) => pickedUserIds.includes(id)),
  );
  return uniq(mentionedUsers);
}

/** Returns `{start, query}` of the mention that is being typed at `cursorIndex`, or null. */
export function findMentionQuery(text, cursorIndex) {
  const start = listSignIndexes(text.slice(0, cursorIndex)).at(-1);
  if (start === undefined) return null;
  const query = text.slice(start + 1, cursorIndex);
  return QUERY_PATTERN.test(query) ? { start, query } : null;
}

/** `query` must be a prefix of `name` from one of its words on. */
export function matchesMentionQuery(name, query) {
  const joinWords = (text) => ` ${foldText(text).split(NAME_SEPARATOR_PATTERN).join(' ')}`;
  return joinWords(name).includes(joinWords(query));
}
