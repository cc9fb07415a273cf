import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSameName, normalizeCode, normalizeEmail, normalizeLink, normalizeText } from '../src/index.js';

test('normalizeText collapses the whitespace of a single-line text', () => {
  assert.equal(normalizeText(' New\r\n\tprice   list ', { isSingleLine: true }), 'New price list');
});

test('normalizeText only trims any other text', () => {
  assert.equal(normalizeText(' Steps:\n\n  1. Pay\n', {}), 'Steps:\n\n  1. Pay');
});

test('normalizeEmail trims and lowercases', () => {
  assert.equal(normalizeEmail(' User@Example.com '), 'user@example.com');
});

for (const email of [
  '\u200Bone@example.com',
  '\u202Aone@exam\u00ADple.com\u202C',
  'Anna Nowak <One@example.com>',
  '"Nowak, Anna" < one@example.com >;',
  "'one@example.com' <one@example.com>",
  'one@example.com<mailto:one@example.com>',
  'MAILTO:one@example.com',
  'mailto:one%40example.com?subject=Hello',
]) {
  test(`normalizeEmail finds the address in ${JSON.stringify(email)}`, () => {
    assert.equal(normalizeEmail(email), 'one@example.com');
  });
}

test('normalizeText keeps the invisible characters of an emoji sequence', () => {
  assert.equal(normalizeText('👩\u200D💻 ❤\uFE0F', {}), '👩\u200D💻 ❤\uFE0F');
});

for (const code of ['k7mq-4xrd', ' K7MQ 4XRD\n', 'k7mq\u20134xrd', '\u200bK7MQ\u00a04XRD']) {
  test(`normalizeCode accepts ${JSON.stringify(code)}`, () => {
    assert.equal(normalizeCode(code), 'K7MQ4XRD');
  });
}

for (const [link, expectedLink] of [
  [' example.com/Path ', 'https://example.com/Path'],
  ['example.com:8080/a', 'https://example.com:8080/a'],
  ['Https://example.com', 'https://example.com'],
  ['http://example.com', 'http://example.com'],
  ['  ', ''],
  ['To join, click this link: https://example.com/j/1?pwd=a.B', 'https://example.com/j/1?pwd=a.B'],
  ['https://example.com/j/1 Passcode: 4821', 'https://example.com/j/1'],
  ['Ссылка (https://example.com/j/1).', 'https://example.com/j/1'],
  ['Link: „https://example.com/logo_(2)”, version 2', 'https://example.com/logo_(2)'],
  ['Join https://example.com/j/1<https://example.com/j/1>', 'https://example.com/j/1'],
]) {
  test(`normalizeLink maps "${link}" to "${expectedLink}"`, () => {
    assert.equal(normalizeLink(link), expectedLink);
  });
}

test('isSameName ignores case, spacing and Unicode form', () => {
  assert.equal(isSameName(' żółty  SKLEP '.normalize('NFD'), 'Żółty sklep'), true);
});

test('isSameName rejects a prefix of the name', () => {
  assert.equal(isSameName('Web', 'Website'), false);
});

test('isSameName ignores punctuation and emoji', () => {
  assert.equal(isSameName('Anna’s shop - 2027', "Anna's shop — 2027 🌲"), true);
});

test('isSameName compares a name without words exactly', () => {
  assert.equal(isSameName('🌲', '🌲'), true);
  assert.equal(isSameName('', '🌲'), false);
});
