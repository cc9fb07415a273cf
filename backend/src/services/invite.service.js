import { canManagePanel, isStaff } from '@kwitek/common';
import { addHours } from 'date-fns/addHours';
import { db, runTransaction } from '../config/database.js';
import { deriveInviteEmailToken, generateInviteCode } from '../domain/codes.js';
import { composeInviteMail } from '../mail/accountMail.js';
import * as inviteModel from '../models/invite.model.js';
import { enqueueJobs } from '../models/job.model.js';
import * as lockModel from '../models/lock.model.js';
import * as memberModel from '../models/member.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError, assertAllowed, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { publishChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockPanel } from './lock.service.js';
import { reserveMailQuota } from './mailQuota.service.js';
import { addMembership, assertProjectsAcceptClients } from './member.service.js';
import { assertWithinPlan } from './plan.service.js';

const INVITE_LIFETIME_DAYS = 7;

/** Adds hours, because `addDays` would follow the clock changes of the server's time zone. */
function getNewExpiry() {
  return addHours(new Date(), INVITE_LIFETIME_DAYS * 24);
}

function publishInviteChange(transaction, invite) {
  return publishChange(transaction, 'invite', invite, { roles: ['admin'] });
}

/** Beyond the mail quota the invite stays valid, so that the admin can share its code. */
async function dispatchInvite(transaction, invite) {
  const isReserved = await reserveMailQuota(transaction, invite);
  await inviteModel.updateInvite(transaction, invite.id, {
    mailStatus: isReserved ? 'pending' : 'rate_limited',
  });
  if (isReserved) await enqueueJobs(transaction, 'sendInviteMail', [{ inviteId: invite.id }]);
  await publishInviteChange(transaction, invite);
}

/** Restarts the invite's lifetime. An open invite keeps its code, which the admin may have shared. */
async function renewInvite(transaction, membership, invite) {
  await inviteModel.updateInvite(transaction, invite.id, {
    inviterId: membership.userId,
    code: invite.isExpired ? generateInviteCode() : invite.code,
    expiresAt: getNewExpiry(),
  });
  if (invite.isExpired) await inviteModel.insertRevokedCode(transaction, invite.code);
  if (invite.isExpired && isStaff(invite)) await assertWithinPlan(transaction, invite.panelId, 'staff');
  await dispatchInvite(transaction, invite);
}

async function deleteInvite(transaction, invite) {
  await inviteModel.deleteInvite(transaction, invite.id);
  await inviteModel.insertRevokedCode(transaction, invite.code);
}

/** A staff invite is never merged, because a code that was shared for one role must not grant another. */
function canMergeInvites(previousInvite, invite) {
  return !previousInvite.isExpired && !isStaff(previousInvite) && !isStaff(invite);
}

async function assertNotMember(transaction, { panelId, email }) {
  const user = await userModel.findCredentials(transaction, { email });
  const member = user && (await memberModel.findMembership(transaction, { panelId, userId: user.id }));
  if (member) throw new ApiError('already_member');
}

async function lockUnusedInvite(transaction, membership, inviteId) {
  const { panelId } = membership;
  await lockPanel(transaction, membership);
  assertAllowed(canManagePanel(membership));
  return requireRecord(await inviteModel.findUnusedInvite(transaction, { id: inviteId, panelId }));
}

/** A repeated `idempotencyKey` skips the write and its permission check, so the read has its own. */
async function getInvite(membership, inviteId) {
  const { panelId } = membership;
  assertAllowed(canManagePanel(membership));
  return requireRecord(await inviteModel.findInvite(db, { id: inviteId, panelId }));
}

/** Includes expired invites, which can be resent. */
export async function listInvites(membership) {
  assertAllowed(canManagePanel(membership));
  return toSinglePage(await inviteModel.listUnusedInvites(db, membership.panelId));
}

/** A panel has at most one unused invite per address, so an earlier one is extended or replaced. */
export async function createInvite(membership, { idempotencyKey, email, role, ...fields }) {
  const { panelId, userId: inviterId } = membership;
  const projectIds = isStaff({ role }) ? [] : (fields.projectIds ?? []);

  const inviteId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    const invite = { id, panelId, inviterId, email, role, projectIds };
    await lockPanel(transaction, membership);
    assertAllowed(canManagePanel(membership));
    await assertNotMember(transaction, invite);
    await assertProjectsAcceptClients(transaction, membership, projectIds);

    const previousInvite = await inviteModel.findUnusedInvite(transaction, { panelId, email });
    if (previousInvite && canMergeInvites(previousInvite, invite)) {
      await inviteModel.addInviteProjects(transaction, previousInvite.id, projectIds);
      await renewInvite(transaction, membership, previousInvite);
      return { existingId: previousInvite.id };
    }

    if (previousInvite) await deleteInvite(transaction, previousInvite);
    await inviteModel.insertInvite(transaction, {
      ...invite,
      idempotencyKey,
      code: generateInviteCode(),
      expiresAt: getNewExpiry(),
    });
    if (isStaff(invite)) await assertWithinPlan(transaction, panelId, 'staff');
    await dispatchInvite(transaction, invite);
  });
  const storedInvite = await getInvite(membership, inviteId);
  if (!idempotencyKey) return storedInvite;
  const insertedInvite = await inviteModel.findInvite(db, { id: inviteId, idempotencyKey });
  return { ...storedInvite, isMerged: !insertedInvite };
}

export async function resendInvite(membership, { inviteId, idempotencyKey }) {
  await createRecordOnce(membership, idempotencyKey, async (transaction) => {
    const invite = await lockUnusedInvite(transaction, membership, inviteId);
    await renewInvite(transaction, membership, invite);
    return { existingId: inviteId };
  });
  return getInvite(membership, inviteId);
}

export async function revokeInvite(membership, { inviteId }) {
  await runTransaction(async (transaction) => {
    const invite = await lockUnusedInvite(transaction, membership, inviteId);
    await deleteInvite(transaction, invite);
    await publishInviteChange(transaction, invite);
  });
}

export async function getOpenInvite(connection, code) {
  const invite = await inviteModel.findInvite(connection, { code });
  if (!invite) {
    const isRevoked = await inviteModel.isCodeRevoked(connection, code);
    throw new ApiError('invite_invalid', { reason: isRevoked ? 'revoked' : 'unknown' });
  }
  if (invite.usedAt) throw new ApiError('invite_invalid', { reason: 'used' });
  if (invite.isExpired) throw new ApiError('invite_expired');
  return invite;
}

/** Adds the user to the invite's panel and returns that panel's id. */
export async function redeemInvite(transaction, code, userId) {
  const { panelId } = await getOpenInvite(transaction, code);
  await lockModel.lockRow(transaction, 'panels', panelId);
  // The previous holder of the lock may have used or revoked the invite.
  const invite = await getOpenInvite(transaction, code);
  // A member may have changed their address to the invited one.
  await assertNotMember(transaction, invite);

  await inviteModel.markInviteUsed(transaction, invite.id, userId);
  await addMembership(transaction, { panelId, userId, role: invite.role, projectIds: invite.projectIds });
  await publishInviteChange(transaction, invite);
  return panelId;
}

/** Returns null if the invite was used, revoked or expired while its job was queued. */
export async function prepareInviteMail({ inviteId }) {
  const invite = await inviteModel.findInviteMailFields(db, inviteId);
  if (!invite) return null;
  const emailToken = deriveInviteEmailToken(invite);
  return composeInviteMail({ ...invite, emailToken, lifetimeDays: INVITE_LIFETIME_DAYS });
}

export function recordInviteDelivery({ inviteId }, mailStatus) {
  return runTransaction(async (transaction) => {
    const invite = await inviteModel.setDeliveryStatus(transaction, inviteId, mailStatus);
    if (invite) await publishInviteChange(transaction, invite);
  });
}
