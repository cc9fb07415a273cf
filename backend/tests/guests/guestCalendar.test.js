// Sends the guests' mails through a local SMTP server, and reads their calendar parts with ical.js.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import ICAL from 'ical.js';
import nodemailer from 'nodemailer';
import { buildSmtpOptions } from '../../src/mail/transport.js';
import { listMails } from '../helpers/accounts.js';
import { createTestEmail } from '../helpers/emails.js';
import {
  buildInterval,
  createProjectMeeting,
  deleteTestMeeting,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';
import { createTestTicket, readBody } from '../helpers/records.js';
import { startSmtpSink } from '../helpers/smtpSink.js';
import { waitForJobs } from '../helpers/testServer.js';

const TEXTS = {
  title: 'Обзор макетов, этап 2; żółć',
  location: 'Краков, ул. Длуга, 5; зал «А»',
  callUrl: 'https://meet.example.com/a,b;c?pin=1',
  notes: `Повестка:\n1. Логотип, цвета; C:\\макеты\nEND:VEVENT\n${'Я🙂'.repeat(80)}`,
};
const NEW_INTERVAL = buildInterval('2090-01-10T12:00:00.000Z');

const sink = await startSmtpSink();
const transport = nodemailer.createTransport(buildSmtpOptions(sink.url));
after(sink.stopSink);

async function createGuestMeeting(fields, panel) {
  const { admin, ...members } = panel ?? (await createTestPanel());
  const email = createTestEmail();
  const guestEmails = [email, createTestEmail()];
  const meeting = await createProjectMeeting({ admin, ...members }, { ...TEXTS, guestEmails, ...fields });
  await waitForJobs();
  return { admin, email, meeting };
}

async function receiveLastMail(email) {
  await transport.sendMail((await listMails({ email })).at(-1));
  const mail = sink.mails.at(-1);
  const part = mail.attachments.find(({ contentType }) => contentType === 'text/calendar');
  const calendar = new ICAL.Component(ICAL.parse(part.content.toString()));
  return { mail, part, calendar, event: calendar.getFirstSubcomponent('vevent') };
}

function readSchedulingFields({ part, calendar, event }) {
  const { uid, sequence, summary, startDate, endDate } = new ICAL.Event(event);
  return {
    methods: [part.headers.get('content-type').params.method, calendar.getFirstPropertyValue('method')],
    status: event.getFirstPropertyValue('status'),
    uid,
    sequence,
    title: summary,
    startAt: startDate.toJSDate().toISOString(),
    endAt: endDate.toJSDate().toISOString(),
  };
}

function buildExpectedFields({ id, title, startAt, endAt }, method, status, sequence) {
  return { methods: [method, method], status, uid: id, sequence, title, startAt, endAt };
}

test('invitation, update and cancellation have one UID and a rising SEQUENCE', async () => {
  const { admin, email, meeting } = await createGuestMeeting();
  const invitation = await receiveLastMail(email);
  const movedMeeting = await updateTestMeeting(admin, meeting, NEW_INTERVAL);
  const update = await receiveLastMail(email);
  await deleteTestMeeting(admin, meeting);
  const cancellation = await receiveLastMail(email);

  assert.deepEqual([invitation, update, cancellation].map(readSchedulingFields), [
    buildExpectedFields(meeting, 'REQUEST', 'CONFIRMED', 0),
    buildExpectedFields(movedMeeting, 'REQUEST', 'CONFIRMED', 1),
    buildExpectedFields(movedMeeting, 'CANCEL', 'CANCELLED', 2),
  ]);
});

test('preserves commas, line breaks, Cyrillic and emoji', async () => {
  const { email } = await createGuestMeeting();

  const { summary, location, description } = new ICAL.Event((await receiveLastMail(email)).event);

  assert.deepEqual(
    [summary, location, description],
    [TEXTS.title, TEXTS.location, `${TEXTS.callUrl}\n\n${TEXTS.notes}`],
  );
});

for (const reminderMinutes of [0, 15, 1440]) {
  test(`sets an alarm ${reminderMinutes} minutes before the start`, async () => {
    const { email } = await createGuestMeeting({ reminderMinutes });

    const { event } = await receiveLastMail(email);

    const trigger = event.getFirstSubcomponent('valarm').getFirstProperty('trigger');
    assert.equal(trigger.getFirstValue().toSeconds() + reminderMinutes * 60, 0);
    assert.notEqual(trigger.getParameter('related'), 'END');
  });
}

test('ORGANIZER is MAIL_FROM, also if the panel name contains parameter syntax', async () => {
  const panel = await createTestPanel();
  await readBody(panel.admin.patch('/panel').send({ name: 'Studio "A":mailto:x@example.com;' }));
  const { email } = await createGuestMeeting({}, panel);

  const { event } = await receiveLastMail(email);

  assert.equal(event.getFirstPropertyValue('organizer'), 'mailto:kwitek@example.com');
});

test("contains no ticket and no other person's address", async () => {
  const panel = await createTestPanel();
  const ticket = await createTestTicket(panel.admin, panel.project, { title: 'Unpaid invoice' });
  const { email } = await createGuestMeeting({ ticketIds: [ticket.id] }, panel);

  const { mail, calendar } = await receiveLastMail(email);

  const content = [mail.to.text, mail.text, mail.html, JSON.stringify(calendar)].join(' ');
  assert.deepEqual(new Set(content.match(/[\w-]+@example\.com/g)), new Set([email, 'kwitek@example.com']));
  assert.doesNotMatch(content, /Unpaid invoice/);
});
