import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import nodemailer from 'nodemailer';
import { db } from '../../src/config/database.js';
import { createTestInvite, listMails } from '../helpers/accounts.js';
import { createApiClient, createTestOwner } from '../helpers/members.js';

/** Returns the invite mail of a panel named `panelName`, as a mail client parses it. */
async function receiveInviteMail(panelName) {
  const owner = await createTestOwner();
  await db('panels').where('id', owner.panelId).update({ name: panelName });
  const [mail] = await listMails(await createTestInvite(owner));
  const { message } = await nodemailer.createTransport({ streamTransport: true }).sendMail(mail);
  return simpleParser(message);
}

test('serves the link page without a token, with both store links', async () => {
  const { text } = await createApiClient().get('/open').expect(200).expect('Content-Type', /html/);

  assert.match(text, /href="kwitek:\/\/"/);
  assert.ok(text.includes('href="https://app-store.example/kwitek"'));
  assert.ok(text.includes('href="https://play-store.example/details?id=kwitek&amp;hl=en"'));
});

for (const [acceptedLanguages, expectedLanguage] of [
  ['pl-PL,en;q=0.5', 'pl'],
  ['de,ru;q=0.8', 'ru'],
  ['de', 'en'],
]) {
  test(`serves the link page in ${expectedLanguage} for Accept-Language ${acceptedLanguages}`, async () => {
    const { text } = await createApiClient().get('/open').set('Accept-Language', acceptedLanguages);

    assert.ok(text.includes(`<html lang="${expectedLanguage}">`));
  });
}

test('repeats no part of the request in the link page', async () => {
  const { text: expectedText } = await createApiClient().get('/open');

  const { text } = await createApiClient()
    .get('/open')
    .query({ code: '<b>' })
    .set('Accept-Language', '"><b>');

  assert.equal(text, expectedText);
});

test('gives a mail one button under PUBLIC_URL, with its parameters in the fragment', async () => {
  const { html, text } = await receiveInviteMail('Studio');

  assert.equal(html.match(/<a /g).length, 1);
  assert.match(html, /<a href="https:\/\/kwitek\.example\/open#invite\?code=\w{8}/);
  assert.match(text, /^https:\/\/kwitek\.example\/open#invite\?code=\w{8}/m);
});

for (const panelName of [
  'Żółć & Ёлка',
  '"Bank" <ceo@example.com>, other@example.com',
  '<a href="https://example.com">Pay</a> \\ {{inviter}}',
]) {
  test(`keeps the panel name ${panelName} as text in the sender, subject and HTML`, async () => {
    const { from, subject, html } = await receiveInviteMail(panelName);

    assert.deepEqual(from.value, [{ name: `${panelName} via Kwitek`, address: 'kwitek@example.com' }]);
    assert.equal(subject, `Olga invited you to ${panelName} on Kwitek`);
    assert.equal(html.match(/<a /g).length, 1);
  });
}

test('keeps a mail client from decoding an encoded word in the sender and subject', async () => {
  const { from, subject } = await receiveInviteMail('=?utf-8?B?QmFuaw==?=');

  assert.match(from.value[0].name, /utf-8\?B\?QmFuaw/);
  assert.match(subject, /utf-8\?B\?QmFuaw/);
});
