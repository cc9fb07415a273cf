import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPanelWithApproval, postDecision } from '../helpers/approvals.js';
import { readBody } from '../helpers/records.js';

for (const reason of ['Too much', '', undefined]) {
  test(`returns the stored decision when it is repeated with the reason ${JSON.stringify(reason)}`, async () => {
    const { client, approval } = await createPanelWithApproval();
    const decidedApproval = await readBody(postDecision(client, approval, 'declined', reason));

    const repeatedApproval = await readBody(postDecision(client, approval, 'declined', reason));

    assert.deepEqual(repeatedApproval, decidedApproval);
    assert.deepEqual([decidedApproval.decidedBy.id, decidedApproval.reason], [client.id, reason || null]);
  });
}

for (const [fieldName, ...changedDecision] of [
  ['status', 'approved', 'Too much'],
  ['reason', 'declined', 'Too late'],
]) {
  test(`returns 409 with the outcome when a client changes the ${fieldName} of their decision`, async () => {
    const { client, approval } = await createPanelWithApproval();
    await readBody(postDecision(client, approval, 'declined', 'Too much'));

    const { status, body } = await postDecision(client, approval, ...changedDecision);

    assert.deepEqual([status, body.code, body.reason], [409, 'approval_decided', 'declined']);
  });
}
