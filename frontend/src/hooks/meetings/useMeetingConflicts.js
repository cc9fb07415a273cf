import { isValidOccurrenceCount, validateMeetingInterval } from '@kwitek/common';
import { useWatch } from 'react-hook-form';
import { useListMeetingConflictsQuery } from '../../api/meeting.api';
import { isOverlapping } from '../../utils/meetings/meetings';
import { useMembership } from '../useMembership';
import { useOverlappingDeviceEvents } from './useOverlappingDeviceEvents';

/**
 * Returns what overlaps the form's meeting, or any occurrence of its new series: the participants' meetings as
 * `conflicts`, and the user's `deviceEvents`. `meetingId` is the edited meeting, if any. With the `scope`
 * `following`, it returns what overlaps only the later occurrences of that meeting.
 */
export function useMeetingConflicts(control, meetingId, scope) {
  const { userId } = useMembership();
  const [startAt, endAt, timeZone, frequency, occurrenceCount, participantIds] = useWatch({
    control,
    name: ['startAt', 'endAt', 'timeZone', 'frequency', 'occurrenceCount', 'participantIds'],
  });
  const isIntervalValid = !validateMeetingInterval(startAt, endAt);
  const isSeries = Boolean(frequency) && isValidOccurrenceCount(Number(occurrenceCount));
  const seriesParams = isSeries ? { frequency, occurrenceCount, timeZone } : {};

  const { currentData } = useListMeetingConflictsQuery(
    { startAt, endAt, ...seriesParams, participantIds, excludeId: meetingId, scope },
    { skip: !isIntervalValid },
  );
  const conflicts = currentData?.items ?? [];
  // Only the server expands a series, so without its response only the first occurrence is known.
  const intervals = currentData?.intervals ?? [{ startAt, endAt }];

  const excludedMeetingIds = [meetingId, ...[...intervals, ...conflicts].map((item) => item.meetingId)];
  const deviceEvents = useOverlappingDeviceEvents(intervals, excludedMeetingIds);

  function isInScope(interval) {
    return scope === 'this' || !isOverlapping(interval, { startAt, endAt });
  }

  const ownDeviceEvents = isIntervalValid && participantIds.includes(userId) ? deviceEvents : [];
  return {
    conflicts: conflicts.filter(isInScope),
    deviceEvents: ownDeviceEvents.filter((event) =>
      isInScope({ startAt: event.startDate, endAt: event.endDate }),
    ),
  };
}
