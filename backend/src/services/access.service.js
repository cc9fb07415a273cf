import { STAFF_ROLES } from '@kwitek/common';
import { db } from '../config/database.js';
import * as accessModel from '../models/access.model.js';
import * as awaitingModel from '../models/awaiting.model.js';
import * as meetingAccessModel from '../models/meetingAccess.model.js';
import * as memberModel from '../models/member.model.js';
import * as projectModel from '../models/project.model.js';
import { requireRecord } from '../utils/errors.js';
import { withdrawApprovalsWithoutClient } from './approvalWithdrawal.service.js';
import { publishChange, publishUserChange } from './event.service.js';
import { mailInaccessibleMeetings } from './meetingAccess.service.js';
import { endInaccessibleProposals } from './proposalEnding.service.js';

export async function assertProjectVisible(membership, projectId) {
  requireRecord(await projectModel.findProjectAccess(db, membership, projectId));
}

export function isStaffMember(connection, { panelId, userId }) {
  return memberModel.areMembersWithRole(connection, { panelId, userIds: [userId], roles: STAFF_ROLES });
}

/** Brings the panel's data in line with a user's new role or projects, or with their removal. */
export async function applyAccessChange(transaction, actor, { panelId, userId }) {
  if (userId !== actor.userId) await mailInaccessibleMeetings(transaction, { panelId, userId });
  await meetingAccessModel.deleteInaccessibleParticipations(transaction, { panelId, userId });
  await accessModel.deleteInaccessibleNotifications(transaction, { panelId, userId });
  await endInaccessibleProposals(transaction, { panelId, userId });
  await withdrawApprovalsWithoutClient(transaction, panelId);
  await awaitingModel.clearWaitsWithoutClient(transaction, panelId);

  await publishUserChange(transaction, 'access', userId);
  await publishChange(transaction, 'member', { id: userId, panelId }, { roles: STAFF_ROLES });
}
