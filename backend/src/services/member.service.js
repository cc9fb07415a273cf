import { canManagePanel, isStaff, STAFF_ROLES } from '@kwitek/common';
import { difference, xor } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import * as inviteModel from '../models/invite.model.js';
import * as memberModel from '../models/member.model.js';
import * as projectModel from '../models/project.model.js';
import { ApiError, assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import {
  applyAccessChange,
  assertProjectVisible,
  lockMemberPanel,
  lockPanelAndProjects,
} from './access.service.js';
import { describeChange, describeUserChange, publishChanges } from './event.service.js';
import { assertWithinPlan } from './plan.service.js';

async function getVisibleMember(membership, userId) {
  return requireRecord(await memberModel.findVisibleMember(db, membership, userId));
}

/** Returns the membership, with `isOwner`, as it is once the panel's writes in flight have finished. */
async function lockMember(transaction, { panelId, userId }) {
  const panel = await lockPanelAndProjects(transaction, panelId);
  const member = requireRecord(await memberModel.findMembership(transaction, { panelId, userId }));
  return { ...member, isOwner: panel.ownerId === userId };
}

async function revokePreviousAccess(transaction, member) {
  await applyAccessChange(transaction, member.panelId, [member.userId]);
  if (!canManagePanel(member)) return;

  // An admin can read the code of every open invite, and could otherwise rejoin with one.
  const invites = await inviteModel.expireOpenInvites(transaction, member.panelId, new Date());
  await publishChanges(
    transaction,
    invites.map((invite) => describeChange('invite', invite, ['admin'])),
  );
}

/** Describes a change for everyone whose member list includes `member`. */
export function describeMemberChanges(member) {
  const record = { id: member.userId, panelId: member.panelId };
  if (isStaff(member)) return [describeChange('member', record)];
  return [
    describeChange('member', record, STAFF_ROLES),
    ...member.projectIds.map((projectId) => describeChange('member', { ...record, projectId }, ['client'])),
  ];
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
  await memberModel.insertMembership(transaction, member);
  await memberModel.replaceMemberProjects(transaction, member, member.projectIds);
  await publishChanges(transaction, [
    ...describeMemberChanges(member),
    describeUserChange('account', member.userId),
  ]);
}

/** Foreign keys delete the member's sessions, project grants and notifications in this panel. */
export async function removeMembership(transaction, { panelId, userId }) {
  const member = await lockMember(transaction, { panelId, userId });
  assertAllowed(!member.isOwner);

  await memberModel.deleteMembership(transaction, member);
  await revokePreviousAccess(transaction, member);
  await publishChanges(transaction, [
    ...describeMemberChanges(member),
    describeUserChange('account', userId),
  ]);
}

export async function listMembers(membership, { projectId }) {
  if (projectId) await assertProjectVisible(membership, projectId);
  return toSinglePage(await memberModel.listVisibleMembers(db, membership, { projectId }));
}

export async function updateMember(membership, userId, fields) {
  await getVisibleMember(membership, userId);
  assertAllowed(canManagePanel(membership));
  const { panelId } = membership;

  await runTransaction(async (transaction) => {
    await lockMemberPanel(transaction, membership);
    const member = await lockMember(transaction, { panelId, userId });
    const role = fields.role ?? member.role;
    const projectIds = isStaff({ role }) ? [] : (fields.projectIds ?? member.projectIds);
    if (role === member.role && xor(projectIds, member.projectIds).length === 0) return;

    assertAllowed(!member.isOwner);
    await assertProjectsAcceptClients(transaction, membership, difference(projectIds, member.projectIds));
    await memberModel.setRole(transaction, member, role);
    await memberModel.replaceMemberProjects(transaction, member, projectIds);
    if (isStaff({ role }) && !isStaff(member)) await assertWithinPlan(transaction, panelId, 'staff');

    await revokePreviousAccess(transaction, member);
    await publishChanges(
      transaction,
      [member, { ...member, role, projectIds }].flatMap(describeMemberChanges),
    );
  });
  return getVisibleMember(membership, userId);
}

export async function removeMember(membership, userId) {
  await getVisibleMember(membership, userId);
  assertAllowed(canManagePanel(membership));
  await runTransaction(async (transaction) => {
    await lockMemberPanel(transaction, membership);
    await removeMembership(transaction, { panelId: membership.panelId, userId });
  });
}
