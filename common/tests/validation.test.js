import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  validateEmail,
  validateLink,
  validateMeetingInterval,
  validatePassword,
  validateText,
} from '../src/index.js';

test('validateText counts a surrogate pair as one character', () => {
  assert.equal(validateText('😀😀😀', { maxLength: 3 }), null);
});

test('validateText reports the exceeded limit', () => {
  assert.deepEqual(validateText('abcd', { maxLength: 3 }), { code: 'too_long', limit: 3 });
});

test('validateText treats whitespace as empty', () => {
  assert.deepEqual(validateText(' \n', { isRequired: true, maxLength: 3 }), { code: 'required' });
});

for (const text of ['\u200B', '\u2060 \u200D', '\u3164', '\u2800', '\uFE0F']) {
  test(`validateText treats the invisible text ${encodeURI(text)} as empty`, () => {
    assert.deepEqual(validateText(text, { isRequired: true, maxLength: 3 }), { code: 'required' });
  });
}

test('validateEmail accepts an address after a quoted name', () => {
  assert.equal(validateEmail('"Nowak, Anna" <one@example.com>'), null);
});

test('validatePassword counts surrounding spaces', () => {
  assert.equal(validatePassword(' secret '), null);
});

test('validateEmail accepts surrounding spaces and any case', () => {
  assert.equal(validateEmail(' User@Example.com '), null);
});

for (const email of [
  'user',
  'A <a@example.com>, B <b@example.com>',
  'a@example.com, B <b@example.com>',
  'a\u2003b@example.com',
  'a@example.com, b@example.com',
  '"a\r\nBcc: b"@example.com',
]) {
  test(`validateEmail rejects ${JSON.stringify(email)}`, () => {
    assert.deepEqual(validateEmail(email), { code: 'invalid_email' });
  });
}

for (const link of ['example.com', 'http://intranet:8080/a?b=c', 'пример.рф/отчёт']) {
  test(`validateLink accepts ${link}`, () => {
    assert.equal(validateLink(link), null);
  });
}

for (const link of [
  'javascript:alert(1)',
  ' JavaScript:alert(1)',
  'file:///etc/hosts',
  'two words',
  'Use https://example.com/1 or https://example.com/2',
]) {
  test(`validateLink rejects "${link}"`, () => {
    assert.deepEqual(validateLink(link), { code: 'invalid_link' });
  });
}

test('validateMeetingInterval rejects an end equal to the start', () => {
  const fieldError = validateMeetingInterval('2027-03-01T10:00:00Z', '2027-03-01T10:00:00Z');

  assert.deepEqual(fieldError, { code: 'end_not_after_start' });
});

test('validateMeetingInterval rejects a duration over 7 days', () => {
  const fieldError = validateMeetingInterval('2027-03-01T10:00:00Z', '2027-03-08T10:01:00Z');

  assert.deepEqual(fieldError, { code: 'meeting_too_long', limit: 7 });
});
