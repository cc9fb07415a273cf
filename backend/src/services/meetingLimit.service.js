// `GET /me/meetings` cannot be paged, because a phone deletes the events that the list omits. Its size is
// therefore bounded when meetings are written.
import { subHours } from 'date-fns/subHours';
import { countBy, difference } from 'es-toolkit';
import * as lockModel from '../models/lock.model.js';
import * as participantModel from '../models/participant.model.js';
import { ApiError } from '../utils/errors.js';

const SYNC_WINDOW_HOURS = 30 * 24;
const MAX_MEETINGS_PER_MEMBER = 2000;

/** Moves once a day, so that an unchanged list keeps its ETag. */
export function getSyncWindowStart() {
  return subHours(new Date().setUTCHours(0, 0, 0, 0), SYNC_WINDOW_HOURS);
}

/**
 * Call it before saving `edits`. It checks only the members who gain a meeting in the sync window, so that one
 * who is already over the limit can still edit theirs.
 */
export async function assertWithinMeetingLimit(transaction, edits) {
  const windowStart = getSyncWindowStart();
  const getCountedIds = (meeting) => (meeting?.endAt > windowStart ? meeting.participantIds : []);
  const addedCounts = countBy(
    edits.flatMap(({ previous, updated }) => difference(getCountedIds(updated), getCountedIds(previous))),
    (userId) => userId,
  );
  const userIds = Object.keys(addedCounts);
  if (userIds.length === 0) return;

  const { panelId } = edits[0].updated;
  await lockModel.lockMeetingCounts(transaction, panelId);
  const counts = await participantModel.countMeetingsByUser(transaction, { panelId, userIds, windowStart });
  if (
    counts.some(({ userId, meetingCount }) => meetingCount + addedCounts[userId] > MAX_MEETINGS_PER_MEMBER)
  ) {
    throw new ApiError('meeting_limit_reached', { limit: MAX_MEETINGS_PER_MEMBER });
  }
}
