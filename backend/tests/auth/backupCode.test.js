import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { getStatusAndCode, listMails, postSignIn } from '../helpers/accounts.js';
import { INVALID_CODE } from '../helpers/confirmation.js';
import { createTestPanel } from '../helpers/members.js';
import { readBody } from '../helpers/records.js';
import {
  backdateReset,
  countRequestStatuses,
  createUserWithCode,
  NEW_PASSWORD,
  postConfirmation,
  requestCode,
  sendWrongAttempts,
} from '../helpers/passwordResets.js';

const BACKUP_CODE_PATTERN = /^[A-Z\d]{10}$/m;

/** Uses up the address's requests and attempts, as a stranger can. */
async function createLockedOutUser() {
  const { client: user } = await createTestPanel();
  await countRequestStatuses(user, 4);
  await listMails(user);
  await sendWrongAttempts(user, await requestCode(user), 6);
  const [backupCode] = (await listMails(user)).at(-1).text.match(BACKUP_CODE_PATTERN);
  return { user, backupCode };
}

test('mails no backup code while further requests are accepted', async () => {
  const { user } = await createUserWithCode();

  assert.doesNotMatch((await listMails(user)).at(-1).text, BACKUP_CODE_PATTERN);
});

test('accepts the backup code after the requests and attempts are used up', async () => {
  const { user, backupCode } = await createLockedOutUser();

  await readBody(postConfirmation(user, backupCode.toLowerCase()));

  assert.equal((await postSignIn(user, NEW_PASSWORD)).status, 200);
});

test('accepts one of two concurrent uses of a backup code', async () => {
  const { user, backupCode } = await createLockedOutUser();

  const responses = await Promise.all(range(2).map(() => postConfirmation(user, backupCode)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 403]);
});

test("refuses another address's backup code", async () => {
  const { backupCode } = await createLockedOutUser();
  const { user } = await createLockedOutUser();

  assert.deepEqual(getStatusAndCode(await postConfirmation(user, backupCode)), INVALID_CODE);
});

for (const [interval, expectedStatus] of [
  ['59 minutes', 204],
  ['61 minutes', 403],
]) {
  test(`returns ${expectedStatus} for a backup code after ${interval}`, async () => {
    const { user, backupCode } = await createLockedOutUser();

    await backdateReset(user, interval);

    assert.equal((await postConfirmation(user, backupCode)).status, expectedStatus);
  });
}
