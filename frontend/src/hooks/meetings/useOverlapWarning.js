import { addMinutes } from 'date-fns/addMinutes';
import { useTranslation } from 'react-i18next';
import { isOverlapping } from '../../utils/meetings/meetings';
import { useOverlappingDeviceEvents } from './useOverlappingDeviceEvents';

/** Names the user's first meeting or device event during a proposed time, and counts the rest. */
export function useOverlapWarning(startAt, { durationMinutes, meetingId, conflicts = [] }) {
  const { t } = useTranslation();
  const endAt = addMinutes(startAt, durationMinutes).toISOString();
  const meetings = conflicts.filter((conflict) => isOverlapping(conflict, { startAt, endAt }));
  const excludedMeetingIds = [meetingId, ...meetings.map((meeting) => meeting.meetingId)];
  const deviceEvents = useOverlappingDeviceEvents([{ startAt, endAt }], excludedMeetingIds);
  const [overlap, ...otherOverlaps] = [...meetings, ...deviceEvents];
  if (!overlap) return null;

  const warning = overlap.title
    ? t('proposals.overlap', { title: overlap.title })
    : t('proposals.untitledOverlap');
  return otherOverlaps.length > 0
    ? t('proposals.withOtherOverlaps', { warning, otherCount: otherOverlaps.length })
    : warning;
}
