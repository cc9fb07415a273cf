import { canManagePanel, isStaff, ROLES, STAFF_ROLES } from '@kwitek/common';
import { difference, xor } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import { assertNoEditConflict } from '../domain/editConflicts.js';
import * as inviteModel from '../models/invite.model.js';
import * as memberModel from '../models/member.model.js';
import * as panelModel from '../models/panel.model.js';
import * as projectModel from '../models/project.model.js';
import * as removalModel from '../models/removal.model.js';
import { ApiError, assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { applyAccessChange, assertProjectVisible } from './access.service.js';
import { publishChange, publishUserChange } from './event.service.js';
import { transferWork, unassignFormerStaff } from './handover.service.js';
import { lockPanel, lockPanelAndProjects } from './lock.service.js';
import { assertWithinPlan } from './plan.service.js';

async function getVisibleMember(membership, userId, connection = db) {
  return requireRecord(await memberModel.findVisibleMember(connection, membership, userId));
}

/** Returns the membership, with `isOwner`, as it is once the panel's writes in flight have finished. */
async function lockMember(transaction, { panelId, userId }) {
  await lockPanelAndProjects(transaction, panelId);
  const member = requireRecord(await memberModel.findMembership(transaction, { panelId, userId }));
  const panel = await panelModel.findPanel(transaction, panelId);
  return { ...member, isOwner: panel.ownerId === userId };
}

async function assertCanManageMember(transaction, membership, userId) {
  await getVisibleMember(membership, userId, transaction);
  assertAllowed(canManagePanel(membership));
}

async function revokePreviousAccess(transaction, actor, member) {
  await unassignFormerStaff(transaction, actor, member);
  await applyAccessChange(transaction, actor, member);
  if (!canManagePanel(member)) return;

  // An admin can read the code of every open invite, and could otherwise rejoin with one.
  const invites = await inviteModel.expireOpenInvites(transaction, member.panelId, new Date());
  for (const invite of invites) await publishChange(transaction, 'invite', invite, { roles: ['admin'] });
}

/** Publishes a change to everyone whose member list includes `member`. */
export async function publishMemberChange(transaction, member) {
  const record = { id: member.userId, panelId: member.panelId };
  await publishChange(transaction, 'member', record, { roles: isStaff(member) ? ROLES : STAFF_ROLES });
  for (const projectId of member.projectIds) {
    await publishChange(transaction, 'member', { ...record, projectId }, { roles: ['client'] });
  }
}

/** Call it while holding the panel's lock, which keeps the projects from being archived or deleted. */
export async function assertProjectsAcceptClients(transaction, membership, projectIds) {
  for (const projectId of projectIds) {
    const project = await projectModel.findVisibleProject(transaction, membership, projectId);
    assertValidField(project, 'projectIds', 'unavailable');
    if (project.archived) throw new ApiError('project_archived');
  }
}

export async function addMembership(transaction, member) {
  await removalModel.deleteRemoval(transaction, member.userId);
  await memberModel.insertMembership(transaction, member);
  await memberModel.replaceMemberProjects(transaction, member, member.projectIds);
  await publishMemberChange(transaction, member);
  await publishUserChange(transaction, 'account', member.userId);
}

/** Foreign keys delete the member's sessions, project grants and notifications in this panel. */
async function deleteLockedMember(transaction, actor, member) {
  assertAllowed(!member.isOwner);

  await memberModel.deleteMembership(transaction, member);
  await revokePreviousAccess(transaction, actor, member);
  await publishMemberChange(transaction, member);
  await publishUserChange(transaction, 'account', member.userId);
}

/** Ends a membership at its user's own request. */
export async function removeMembership(transaction, { panelId, userId }) {
  const member = await lockMember(transaction, { panelId, userId });
  await deleteLockedMember(transaction, member, member);
}

export async function listMembers(membership, { projectId }) {
  if (projectId) await assertProjectVisible(membership, projectId);
  return toSinglePage(await memberModel.listVisibleMembers(db, membership, { projectId }));
}

export async function updateMember(membership, userId, { expectedValues, ...fields }) {
  const { panelId } = membership;

  await runTransaction(async (transaction) => {
    await lockPanel(transaction, membership);
    await assertCanManageMember(transaction, membership, userId);
    const member = await lockMember(transaction, { panelId, userId });
    assertNoEditConflict(member, fields, expectedValues);
    const role = fields.role ?? member.role;
    const projectIds = isStaff({ role }) ? [] : (fields.projectIds ?? member.projectIds);
    if (role === member.role && xor(projectIds, member.projectIds).length === 0) return;

    assertAllowed(!member.isOwner);
    await assertProjectsAcceptClients(transaction, membership, difference(projectIds, member.projectIds));
    await memberModel.setRole(transaction, member, role);
    await memberModel.replaceMemberProjects(transaction, member, projectIds);
    if (isStaff({ role }) && !isStaff(member)) await assertWithinPlan(transaction, panelId, 'staff');

    await revokePreviousAccess(transaction, membership, member);
    await publishMemberChange(transaction, member);
    await publishMemberChange(transaction, { ...member, role, projectIds });
  });
  return getVisibleMember(membership, userId);
}

export async function removeMember(membership, userId, { successorId }) {
  await runTransaction(async (transaction) => {
    await lockPanel(transaction, membership);
    await assertCanManageMember(transaction, membership, userId);
    const member = await lockMember(transaction, { panelId: membership.panelId, userId });

    if (successorId) await transferWork(transaction, membership, member, successorId);
    await removalModel.saveRemoval(transaction, member);
    await deleteLockedMember(transaction, membership, member);
  });
}
