// Every write starts with its locks, in this order: user, panel, projects, record. A request reads its
// membership before it waits for a lock, so these functions check it again afterwards.
import { compact, uniq } from 'es-toolkit';
import * as lockModel from '../models/lock.model.js';
import * as memberModel from '../models/member.model.js';
import * as projectModel from '../models/project.model.js';
import * as sessionModel from '../models/session.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError, assertAllowed, requireRecord } from '../utils/errors.js';

/** Starts a write to the caller's account. The lock's previous holder may have ended the caller's session. */
export async function lockAccount(transaction, { userId, sessionId }) {
  await userModel.lockUser(transaction, userId);

  const session = await sessionModel.findSessionMembership(transaction, sessionId);
  if (!session) throw new ApiError('unauthenticated');
}

/** Starts a write to the panel's members, invites, workspaces or projects. These run one at a time. */
export async function lockPanel(transaction, membership) {
  await lockModel.lockRow(transaction, 'panels', membership.panelId);

  const currentMembership = await memberModel.findMembership(transaction, membership);
  if (!currentMembership) throw new ApiError('unauthenticated');
  assertAllowed(currentMembership.role === membership.role);
}

async function assertProjectWritable(transaction, membership, projectId) {
  const access = requireRecord(await projectModel.findProjectAccess(transaction, membership, projectId));
  assertAllowed(access.role === membership.role);
  if (access.archived) throw new ApiError('project_archived');
}

/** Starts a write to a project's content. These run in parallel, but never during a change of access. */
export async function lockWritableProject(transaction, membership, projectId) {
  requireRecord(await lockModel.lockProjectShared(transaction, membership, 'projects', projectId));
  await assertProjectWritable(transaction, membership, projectId);
}

/** A null in `projectIds` stands for content without a project, which the panel's lock guards. */
export async function lockWritableProjects(transaction, membership, projectIds) {
  if (projectIds.includes(null)) await lockPanel(transaction, membership);
  for (const projectId of uniq(compact(projectIds)).sort()) {
    await lockWritableProject(transaction, membership, projectId);
  }
}

/** Starts a write to the row `id` of `table`, which belongs to a project. */
export async function lockWritableRow(transaction, membership, table, id) {
  const { projectId } = requireRecord(await lockModel.lockProjectShared(transaction, membership, table, id));
  await assertProjectWritable(transaction, membership, projectId);
  const isLocked = await lockModel.lockProjectRow(transaction, table, { id, projectId });
  // The row may have been moved or deleted during the wait for a lock.
  if (!isLocked) await lockWritableRow(transaction, membership, table, id);
}

/** Continues, under the panel's lock, a write that must exclude all other writes to these projects. */
export async function lockWritableProjectsExclusively(transaction, membership, projectIds) {
  for (const id of uniq(projectIds).sort()) {
    await lockModel.lockProjectsExclusively(transaction, { id, panelId: membership.panelId });
    await assertProjectWritable(transaction, membership, id);
  }
}

/** Starts a change to a member's access, which concerns every project that accepts writes. */
export async function lockPanelAndProjects(transaction, panelId) {
  await lockModel.lockRow(transaction, 'panels', panelId);
  await lockModel.lockProjectsExclusively(transaction, { panelId, archived: false });
}
