import { isValidOccurrenceCount, validateMeetingInterval } from '@kwitek/common';
import { useWatch } from 'react-hook-form';
import { useListMeetingConflictsQuery } from '../../api/meeting.api';
import { useMembership } from '../useMembership';
import { useOverlappingDeviceEvents } from './useOverlappingDeviceEvents';

/**
 * Returns what overlaps the form's meeting, or any occurrence of its new series: the participants' meetings as
 * `conflicts`, and the user's `deviceEvents`. `meetingId` is the edited meeting, if any.
 */
export function useMeetingConflicts(control, meetingId) {
  const { userId } = useMembership();
  const [startAt, endAt, timeZone, frequency, occurrenceCount, participantIds] = useWatch({
    control,
    name: ['startAt', 'endAt', 'timeZone', 'frequency', 'occurrenceCount', 'participantIds'],
  });
  const isIntervalValid = !validateMeetingInterval(startAt, endAt);
  const isSeries = Boolean(frequency) && isValidOccurrenceCount(Number(occurrenceCount));
  const seriesParams = isSeries ? { frequency, occurrenceCount, timeZone } : {};

  const { currentData } = useListMeetingConflictsQuery(
    { startAt, endAt, ...seriesParams, participantIds, excludeId: meetingId },
    { skip: !isIntervalValid },
  );
  const conflicts = currentData?.items ?? [];
  // Only the server expands a series, so without its response only the first occurrence is known.
  const intervals = currentData?.intervals ?? [{ startAt, endAt }];

  const excludedMeetingIds = [meetingId, ...conflicts.map((conflict) => conflict.meetingId)];
  const deviceEvents = useOverlappingDeviceEvents(intervals, excludedMeetingIds);

  return { conflicts, deviceEvents: isIntervalValid && participantIds.includes(userId) ? deviceEvents : [] };
}
