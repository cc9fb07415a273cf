import { isEqual } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { hasFollowingOccurrences } from '../../utils/meetings/meetings';
import ConflictWarnings from './ConflictWarnings';

const FIELD_NAMES = ['startAt', 'endAt', 'participantIds'];

/** The scope is asked for only on saving, so the later occurrences are checked as soon as they could change. */
export default function SeriesConflictWarnings({ control, meeting }) {
  const values = useWatch({ control, name: FIELD_NAMES });
  const isChanged = FIELD_NAMES.some((name, index) => !isEqual(values[index], meeting[name]));
  if (!isChanged || !hasFollowingOccurrences(meeting)) return null;

  return <ConflictWarnings control={control} meetingId={meeting.id} scope="following" />;
}
