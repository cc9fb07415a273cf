import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  APP_URL_PREFIX,
  buildWebUrl,
  getNotificationLink,
  NOTIFICATION_TEMPLATES,
  parseAppUrl,
} from '../src/index.js';

const SERVER_URL = 'https://kwitek.example';

function parseWebUrl(url) {
  return parseAppUrl(APP_URL_PREFIX + new URL(url).hash.slice(1));
}

test("puts only the target's parameters into the fragment", () => {
  const link = { target: 'ticket', panelId: 'a', projectId: 'b', targetId: 'c', isInternal: false };

  assert.equal(buildWebUrl(`${SERVER_URL}/`, link), `${SERVER_URL}/open#ticket?panelId=a&targetId=c`);
});

test('builds a link that the app parses for every notification template', () => {
  for (const [template, { target }] of Object.entries(NOTIFICATION_TEMPLATES)) {
    const link = getNotificationLink({ template, panelId: 'a', projectId: 'b', targetId: 'c' });

    assert.equal(parseWebUrl(buildWebUrl(SERVER_URL, link)).target, target);
  }
});

test('keeps an address with reserved and non-ASCII characters', () => {
  const link = { target: 'confirm-email', code: '012345', email: 'żaneta+a&b?#@example.com' };

  assert.deepEqual(parseWebUrl(buildWebUrl(SERVER_URL, link)), link);
});

test('accepts a slash that a browser has added after the target', () => {
  assert.deepEqual(parseAppUrl('kwitek://calendar/?panelId=a'), { target: 'calendar', panelId: 'a' });
});

for (const url of [
  'exp://calendar?panelId=a',
  'kwitek://',
  'kwitek://constructor',
  'kwitek://ticket?panelId=a',
  'kwitek://ticket?panelId=a&targetId=..%2Fme',
]) {
  test(`parses ${url} as null`, () => {
    assert.equal(parseAppUrl(url), null);
  });
}
