import { subHours } from 'date-fns/subHours';
import { db, runTransaction } from '../config/database.js';
import * as participantModel from '../models/participant.model.js';
import { hasAnyField } from '../utils/changes.js';
import { assertAllowed } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { getVisibleMeeting, lockOccurrences } from './meeting.service.js';
import { notifyMeetingDeclined, publishMeetingChange } from './meetingNotification.service.js';

const SYNC_WINDOW_HOURS = 30 * 24;

export async function listAttendedMeetings(membership) {
  const windowStart = subHours(new Date(), SYNC_WINDOW_HOURS);
  const meetings = await participantModel.listAttendedMeetings(db, membership.userId, windowStart);
  return { ...toSinglePage(meetings), windowStart };
}

export async function updateAttendance(membership, meetingId, { scope, ...changes }) {
  const meeting = await getVisibleMeeting(membership, meetingId);
  const { userId } = membership;

  await runTransaction(async (transaction) => {
    const occurrences = await lockOccurrences(transaction, membership, meeting, scope);
    assertAllowed(occurrences[0].participantIds.includes(userId));
    if (!hasAnyField(changes)) return;

    const ownOccurrences = occurrences.filter(({ participantIds }) => participantIds.includes(userId));
    const meetingIds = ownOccurrences.map((occurrence) => occurrence.id);
    if (changes.rsvpStatus === 'declined') {
      const declinedIds = await participantModel.listDeclinedMeetingIds(transaction, meetingIds, userId);
      const newlyDeclined = ownOccurrences.find(({ id }) => !declinedIds.includes(id));
      if (newlyDeclined) await notifyMeetingDeclined(transaction, membership, newlyDeclined);
    }

    await participantModel.updateAttendance(transaction, meetingIds, userId, changes);
    await publishMeetingChange(transaction, ownOccurrences);
  });
  return getVisibleMeeting(membership, meetingId);
}
