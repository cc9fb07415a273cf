// The changes that users make to their own list of panels.
import { runTransaction } from '../config/database.js';
import * as memberModel from '../models/member.model.js';
import * as panelModel from '../models/panel.model.js';
import * as removalModel from '../models/removal.model.js';
import { ApiError, requireRecord } from '../utils/errors.js';
import { publishUserChange } from './event.service.js';
import { lockAccount } from './lock.service.js';
import { removeMembership } from './member.service.js';
import { createPanel } from './panel.service.js';
import { startSession } from './session.service.js';

/** Replaces the caller's session, as a panel switch does. */
export function createOwnPanel(membership, { name }) {
  const { userId, sessionId } = membership;

  return runTransaction(async (transaction) => {
    await lockAccount(transaction, membership);
    if (await panelModel.findPanelByOwner(transaction, userId)) throw new ApiError('already_owner');

    const panelId = await createPanel(transaction, userId, name);
    await publishUserChange(transaction, 'account', userId);
    return startSession(transaction, { panelId, userId, replacedSessionId: sessionId });
  });
}

export function leavePanel(membership, { panelId = membership.panelId }) {
  const { userId } = membership;

  return runTransaction(async (transaction) => {
    await lockAccount(transaction, membership);
    // Checked before the panel's lock, which a stranger must not be able to take.
    requireRecord(await memberModel.findMembership(transaction, { panelId, userId }));

    await removeMembership(transaction, { panelId, userId });
    await removalModel.deleteRemoval(transaction, userId);
  });
}
