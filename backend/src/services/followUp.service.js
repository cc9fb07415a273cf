import { canFollowUpMeeting, isStaff } from '@kwitek/common';
import { isFuture } from 'date-fns/isFuture';
import * as followUpModel from '../models/followUp.model.js';
import * as meetingModel from '../models/meeting.model.js';
import { assertAllowed, assertValidField } from '../utils/errors.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockWritableProject } from './lock.service.js';
import { createNotifications } from './notification.service.js';
import { getVisibleTicket } from './ticket.service.js';
import { insertTicket } from './ticketCreation.service.js';

/**
 * Continues a write that changed `meeting.summary`. The new notification replaces that of the previous text.
 * The meeting need only have started, because a phone's clock may reach its end before the server's.
 */
export async function recordSummaryChange(transaction, actor, meeting) {
  const { id, panelId, projectId, title, summary, participantIds } = meeting;
  assertValidField(!summary || !isFuture(meeting.startAt), 'summary', 'meeting_not_held');

  await followUpModel.setSummaryAuthor(transaction, id, summary ? actor.userId : null);
  await followUpModel.deleteSummaryNotifications(transaction, id);
  if (!summary) return;
  await createNotifications(transaction, [
    {
      template: 'meeting_summary',
      panelId,
      projectId,
      meetingId: id,
      targetId: id,
      actorId: actor.userId,
      params: { title },
      recipientIds: participantIds,
    },
  ]);
}

export async function createFollowUpTicket(membership, { idempotencyKey, meetingId, ...fields }) {
  const ticketId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockWritableProject(transaction, membership, fields.projectId);
    // A wait for this lock after `insertTicket` would hold the panel's ticket sequence.
    await followUpModel.preventMeetingDeletion(transaction, membership.panelId, meetingId);
    assertAllowed(isStaff(membership));
    const meeting = await meetingModel.findVisibleMeeting(transaction, membership, meetingId);
    const isAvailable = meeting && canFollowUpMeeting(membership, meeting);
    assertValidField(isAvailable, 'meetingId', 'unavailable', 'source_meeting');

    await insertTicket(transaction, membership, { ...fields, id });
    await followUpModel.linkFollowUpTicket(transaction, meetingId, id);
  });
  return getVisibleTicket(membership, ticketId);
}
