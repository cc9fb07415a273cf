import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { isPlainObject, mapValues } from 'es-toolkit';
import { sendDueReminders } from '../src/services/reminder.service.js';
import { waitForJobs } from './helpers/recordingServer.js';
import { createTestMessage, createTestTicket, listItems, readBody } from './helpers/records.js';
import {
  anonymousCaller,
  callers,
  fixture,
  listStoredFileNames,
  recordedFileResponses,
  recordedResponses,
  sentMails,
  sentPushes,
} from './helpers/upgradedServer.js';

const { password } = fixture;
const project = { id: fixture.projectId };

// 1.0.0 counted the fixture's unattached upload of 94 bytes in the plan.
const recordedPanel = recordedResponses.find(({ caller, path }) => caller === 'olga' && path === '/panel');
recordedPanel.body.usage.storageBytes -= 94;

/** Removes the fields that a later release has added, at any depth. Added array items are kept. */
function omitAddedFields(actual, expected) {
  if (Array.isArray(actual)) return actual.map((item, index) => omitAddedFields(item, expected?.[index]));
  if (!isPlainObject(actual) || !isPlainObject(expected)) return actual;
  return mapValues(expected, (expectedValue, key) => omitAddedFields(actual[key], expectedValue));
}

describe('data stored by 1.0.0', () => {
  for (const { caller, path, ...expected } of recordedResponses) {
    test(`GET ${path} returns the recorded response to ${caller}`, async () => {
      const { status, body } = await callers[caller].get(path);

      assert.deepEqual({ status, body: omitAddedFields(body, expected.body) }, expected);
    });
  }

  test('every file has its recorded access rule, content type and bytes', async () => {
    for (const expected of recordedFileResponses) {
      const { caller, path } = expected;
      const { ok, status, type, body } = await callers[caller].get(path).responseType('blob');
      const content = ok && { contentType: type, sha256: createHash('sha256').update(body).digest('hex') };

      assert.deepEqual({ caller, path, status, ...content }, expected);
    }
  });
});

describe('jobs queued by 1.0.0', () => {
  before(waitForJobs);

  for (const [mailName, recipient, textPattern] of [
    ['invite', 'piotr@example.com', new RegExp(fixture.inviteCodes.open)],
    ['reset code', 'marek@example.com', /^\d{6}$/m],
    ['digest', 'anna@example.com', /^#1 .* commented$/ms],
    ['meeting change', 'anna@example.com', /moved Weekly review/],
  ]) {
    test(`send the ${mailName} mail once`, () => {
      const mails = sentMails.filter(({ to, text }) => to === recipient && textPattern.test(text));

      assert.equal(mails.length, 1);
    });
  }

  test('send the push to the stored push token', () => {
    const pushes = sentPushes.map(({ token, data }) => [token, data.template]);

    assert.deepEqual(pushes, [['push-token-of-anna', 'meeting_moved']]);
  });

  test('delete the files of a removed cover', async () => {
    const fileNames = await listStoredFileNames();

    assert.ok(!fileNames.some((fileName) => fileName.startsWith(fixture.deletedMediaId)));
  });
});

// These change the restored data, so they run after the comparisons above.
describe('writes after the upgrade', () => {
  test('a stored password signs in', async () => {
    await anonymousCaller.post('/auth/login').send({ email: 'olga@example.com', password }).expect(200);
  });

  test('a mailed reset code sets a new password', async () => {
    const reset = { email: 'irina@example.com', code: fixture.resetCode, password: 'another password' };

    await anonymousCaller.post('/auth/reset/confirm').send(reset).expect(204);
  });

  test('an open invite grants its project', async () => {
    const fields = { code: fixture.inviteCodes.open, name: 'Piotr', password };

    const { membership } = await readBody(anonymousCaller.post('/auth/invite/accept').send(fields));

    assert.deepEqual(membership.projectIds, [project.id]);
  });

  for (const [state, expectedCode] of Object.entries({ used: 'invite_invalid', expired: 'invite_expired' })) {
    test(`the ${state} invite returns ${expectedCode}`, async () => {
      const fields = { code: fixture.inviteCodes[state], name: 'Piotr', password };

      const response = await anonymousCaller.post('/auth/invite/accept').send(fields);

      assert.equal(response.body.code, expectedCode);
    });
  }

  test('a new ticket continues the numbering', async () => {
    const ticket = await createTestTicket(callers.anna, project);

    assert.equal(ticket.number, fixture.lastTicketNumber + 1);
  });

  test('a stored idempotency key returns its comment', async () => {
    const { id, ticketId, ...fields } = fixture.comment;

    const comment = await readBody(callers.anna.post(`/tickets/${ticketId}/comments`).send(fields));

    assert.equal(comment.id, id);
  });

  test('an unattached upload can be attached', async () => {
    const message = await createTestMessage(callers.anna, project, { photoUrl: fixture.unattachedMediaUrl });

    await callers.olga.get(message.photoUrl).expect(200);
  });

  test('sent reminders are not sent again', async () => {
    const expectedNotifications = await listItems(callers.olga, '/notifications');

    await sendDueReminders(new Date(fixture.reminderScanTime));

    assert.deepEqual(await listItems(callers.olga, '/notifications'), expectedNotifications);
  });
});
