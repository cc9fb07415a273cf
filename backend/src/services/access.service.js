import { STAFF_ROLES } from '@kwitek/common';
import { db } from '../config/database.js';
import * as accessModel from '../models/access.model.js';
import * as memberModel from '../models/member.model.js';
import * as panelModel from '../models/panel.model.js';
import * as projectModel from '../models/project.model.js';
import * as ticketModel from '../models/ticket.model.js';
import { ApiError, assertAllowed, requireRecord } from '../utils/errors.js';
import {
  describeChange,
  describeMeetingChange,
  describeUserChange,
  publishChanges,
} from './event.service.js';

export async function assertProjectVisible(membership, projectId) {
  requireRecord(await projectModel.findVisibleProjectId(db, membership, projectId));
}

function assertProjectWritable(project) {
  if (requireRecord(project).archived) throw new ApiError('project_archived');
}

/** Starts a write to a project's content, so that it cannot overlap an archival or a change of access. */
export async function lockWritableProject(transaction, projectId) {
  assertProjectWritable(await projectModel.lockProject(transaction, projectId));
}

/** Does the same, but lets the holders of this lock run in parallel. */
export async function lockWritableProjectShared(transaction, projectId) {
  assertProjectWritable(await projectModel.lockProjectShared(transaction, projectId));
}

/** Starts a write to an existing ticket or its comments. */
export async function lockWritableTicket(transaction, ticket) {
  await lockWritableProjectShared(transaction, ticket.projectId);
  requireRecord(await ticketModel.lockTicket(transaction, ticket.id));
}

/** Throws if `membership` was removed or given another role while the request waited for the lock. */
export async function lockMemberPanel(transaction, membership) {
  await panelModel.lockPanel(transaction, membership.panelId);

  const currentMembership = await memberModel.findMembership(transaction, membership);
  if (!currentMembership) throw new ApiError('unauthenticated');
  assertAllowed(currentMembership.role === membership.role);
}

/** Waits for the panel's writes in flight and blocks new ones, ahead of a change to a member's access. */
export async function lockPanelAndProjects(transaction, panelId) {
  const panel = requireRecord(await panelModel.lockPanel(transaction, panelId));
  await projectModel.lockProjectsExclusively(transaction, { panelId });
  return panel;
}

/** Call it after changing the role or projects of `userIds`, or removing them from the panel. */
export async function applyAccessChange(transaction, panelId, userIds) {
  if (userIds.length === 0) return;

  await accessModel.deleteInaccessibleNotifications(transaction, panelId, userIds);
  const unassignedTickets = await accessModel.unassignOpenTicketsOfNonStaff(transaction, panelId, userIds);
  const meetingIds = await accessModel.deleteInaccessibleParticipations(transaction, panelId, userIds);
  const changedMeetings = await accessModel.listFutureMeetingAudiences(transaction, { meetingIds });

  await publishChanges(transaction, [
    ...userIds.map((userId) => describeUserChange('access', userId)),
    ...userIds.map((userId) => describeChange('member', { id: userId, panelId }, STAFF_ROLES)),
    ...unassignedTickets.map((ticket) => describeChange('ticket', ticket)),
    ...changedMeetings.map(describeMeetingChange),
  ]);
}
