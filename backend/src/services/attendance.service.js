import { db, runTransaction } from '../config/database.js';
import { buildMeetingDraft } from '../domain/meetingNotifications.js';
import * as participantModel from '../models/participant.model.js';
import { hasAnyField } from '../utils/changes.js';
import { assertAllowed } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { getNotificationSettings } from './account.service.js';
import { getVisibleMeeting, lockOccurrences } from './meeting.service.js';
import { publishMeetingChange } from './meetingChange.service.js';
import { getSyncWindowStart } from './meetingLimit.service.js';
import { createNotifications } from './notification.service.js';
import { withdrawOwnProposals } from './proposalEnding.service.js';

function notifyOrganizerOfDecline(transaction, actor, meetings) {
  // A handover changes the organizer of the upcoming occurrences only.
  const userId = meetings.at(-1).organizerId;
  return createNotifications(transaction, [
    buildMeetingDraft(actor, { template: 'meeting_declined', userId, meetings }),
  ]);
}

export async function listAttendedMeetings(membership) {
  const windowStart = getSyncWindowStart();
  const meetings = await participantModel.listAttendedMeetings(db, membership.userId, windowStart);
  const notificationSettings = await getNotificationSettings(membership);
  return { ...toSinglePage(meetings), windowStart, areRemindersMuted: !notificationSettings.meetings };
}

export async function updateAttendance(membership, meetingId, { scope, ...changes }) {
  const { userId } = membership;

  await runTransaction(async (transaction) => {
    const occurrences = await lockOccurrences(transaction, membership, meetingId, { scope });
    assertAllowed(occurrences[0].participantIds.includes(userId));
    if (!hasAnyField(changes)) return;

    const ownOccurrences = occurrences.filter(({ participantIds }) => participantIds.includes(userId));
    const meetingIds = ownOccurrences.map((occurrence) => occurrence.id);
    const declinedIds = await participantModel.listDeclinedMeetingIds(transaction, meetingIds, userId);
    const undeclinedOccurrences = ownOccurrences.filter(({ id }) => !declinedIds.includes(id));

    await participantModel.updateAttendance(transaction, meetingIds, userId, changes);
    if (changes.rsvpStatus === 'declined' && undeclinedOccurrences.length > 0) {
      await notifyOrganizerOfDecline(transaction, membership, undeclinedOccurrences);
    }
    if (changes.rsvpStatus === 'accepted') await withdrawOwnProposals(transaction, membership, meetingIds);
    await publishMeetingChange(transaction, ownOccurrences);
  });
  return getVisibleMeeting(membership, meetingId);
}
