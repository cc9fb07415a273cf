import { isStaff } from '@kwitek/common';
import * as handoverModel from '../models/handover.model.js';
import { assertValidField } from '../utils/errors.js';
import { isStaffMember } from './access.service.js';
import { publishUserChange } from './event.service.js';
import { createNotifications } from './notification.service.js';

/** Moves a staff member's open tickets and future meetings. Call it after `lockPanelAndProjects`. */
export async function transferWork(transaction, actor, member, successorId) {
  const { panelId } = member;
  const isSuccessorStaff = await isStaffMember(transaction, { panelId, userId: successorId });
  assertValidField(isSuccessorStaff && successorId !== member.userId, 'successorId', 'assignee_not_staff');
  if (!isStaff(member)) return;

  const ticketCount = await handoverModel.reassignOpenTickets(transaction, member, successorId, actor.userId);
  const meetingCount = await handoverModel.copyParticipations(transaction, member, successorId);
  await handoverModel.replaceOrganizer(transaction, member, successorId);
  if (ticketCount + meetingCount === 0) return;

  await createNotifications(transaction, [
    { template: 'handover', panelId, actorId: actor.userId, recipientIds: [successorId] },
  ]);
  // The successor's phone syncs its calendar even if it is signed in to another panel.
  await publishUserChange(transaction, 'account', successorId);
}

/** Unassigns the open tickets of `member`, `{panelId, userId}`, unless that user is still on the staff. */
export async function unassignFormerStaff(transaction, actor, member) {
  if (await isStaffMember(transaction, member)) return;
  await handoverModel.reassignOpenTickets(transaction, member, null, actor.userId);
}
