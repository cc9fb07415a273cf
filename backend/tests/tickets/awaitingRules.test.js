import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyAwaitingEvent,
  computeAwaitingParty,
  replayAwaitingEvents,
} from '../../src/domain/awaitingParty.js';

const PREVIOUS_PARTIES = [null, 'staff', 'client'];
const QUESTION = { isComment: true, isQuestion: true };

function buildStatusEvent(fromStatus, toStatus) {
  return { fromStatus, toStatus };
}

// `expectedParties` has one result for each of `PREVIOUS_PARTIES`.
for (const [description, event, expectedParties, hasClient = true] of [
  ['a client comment', { isFromClient: true, isComment: true }, ['staff', 'staff', 'staff']],
  ['a dismissal', { isDismissal: true }, [null, null, null]],
  ['in_progress to done', buildStatusEvent('in_progress', 'done'), [null, null, null]],
  ['new to rejected', buildStatusEvent('new', 'rejected'), [null, null, null]],
  ['a question', QUESTION, ['client', 'client', 'client']],
  ['a question without a client', QUESTION, [null, null, 'client'], false],
  ['new to unclear', buildStatusEvent('new', 'unclear'), ['client', 'client', 'client']],
  ['new to unclear without a client', buildStatusEvent('new', 'unclear'), [null, null, 'client'], false],
  ['on_hold to unclear without a client', buildStatusEvent('on_hold', 'unclear'), PREVIOUS_PARTIES, false],
  ['a staff reply', { isComment: true }, [null, null, 'client']],
  ['new to in_progress', buildStatusEvent('new', 'in_progress'), [null, null, 'client']],
  ['unclear to in_progress', buildStatusEvent('unclear', 'in_progress'), [null, 'staff', null]],
  ['in_progress to on_hold', buildStatusEvent('in_progress', 'on_hold'), PREVIOUS_PARTIES],
  ['done to in_progress', buildStatusEvent('done', 'in_progress'), PREVIOUS_PARTIES],
]) {
  test(`computes the awaited party after ${description}`, () => {
    const parties = PREVIOUS_PARTIES.map((awaitingParty) =>
      computeAwaitingParty({ awaitingParty, hasClient }, event),
    );

    assert.deepEqual(parties, expectedParties);
  });
}

for (const [description, event, expectedSince] of [
  ['keeps awaitingSince while the party stays', { isFromClient: true }, 1],
  ['restarts awaitingSince for a new party', QUESTION, 2],
  ['clears awaitingSince with the party', { isComment: true }, null],
]) {
  test(description, () => {
    const ticket = { awaitingParty: 'staff', awaitingSince: 1, hasClient: true };

    assert.equal(applyAwaitingEvent(ticket, { ...event, at: 2 }).awaitingSince, expectedSince);
  });
}

test('does not restore a wait for the client in a project without one', () => {
  const checkpoint = { awaitingParty: 'client', awaitingSince: 1, hasClient: false };

  assert.deepEqual(replayAwaitingEvents(checkpoint, []), { awaitingParty: null, awaitingSince: null });
});
