import { findMentionQuery, listMentionedUsers, matchesMentionQuery } from '../../src/utils/messages/mentions';
import { splitUserText } from '../../src/utils/messages/textSegments';

const USERS = [
  'Anna Nowak',
  'Anna Kowalska',
  'Łukasz Żółć',
  'Пётр Ильин',
  '李明',
  "Sean O'Neil",
  'Marek',
  'Marek Wolski',
].map((name) => ({ id: name, name }));

test.each([
  ['Łukasz Żółć', 'luk', true],
  ['Łukasz Żółć', 'ZOL', true],
  ['Łukasz Żółć', 'lukasz z', true],
  ['Пётр Ильин', 'петр', true],
  ['Νίκος', 'νικοσ', true],
  ['İpek Işık', 'ipek isik', true],
  ['مُحَمَّد', 'محم', true],
  ['李明', '李', true],
  ['Anna Nowak-Lis', 'lis', true],
  ['Anna Nowak', 'owak', false],
  ['Anna Nowak', 'Anna Nowak ', false],
])('matches the name "%s" to the query "%s": %s', (name, query, isExpected) => {
  expect(matchesMentionQuery(name, query)).toBe(isExpected);
});

test.each([
  ['Hi @', 4, { start: 3, query: '' }],
  ['(@ma) later', 4, { start: 1, query: 'ma' }],
  ['anna@example', 12, null],
  ['at @ 5', 6, null],
  ['@anna\nnow', 9, null],
])('finds the typed mention of %j at index %d', (text, cursorIndex, expectedQuery) => {
  expect(findMentionQuery(text, cursorIndex)).toEqual(expectedQuery);
});

test.each([
  ['@lukasz zolc, see this', ['Łukasz Żółć']],
  ['@ПЕТР и @петр ильин', ['Пётр Ильин']],
  ['请@李明 看看', ['李明']],
  ['@Sean O’Neil', ["Sean O'Neil"]],
  ['@Marek Wolski', ['Marek Wolski']],
  ['@Anna please', []],
  ['@Lukaszek, office@lukasz.pl', []],
])('lists the users whom "%s" mentions', (text, expectedIds) => {
  expect(listMentionedUsers(text, USERS).map(({ id }) => id)).toEqual(expectedIds);
});

test('mentions the picked one of two users with the same name', () => {
  const users = ['user-1', 'user-2'].map((id) => ({ id, name: 'Anna Nowak' }));

  expect(listMentionedUsers('@Anna Nowak', users, ['user-2'])).toEqual([users[1]]);
});

test('marks the mentions and keeps every character of the text', () => {
  const text = '@łukasz żółć, see #4 on example.com with @Olga';

  const segments = splitUserText(text, USERS);

  expect(segments.filter(({ isMention }) => isMention)).toEqual([{ text: '@łukasz żółć', isMention: true }]);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
