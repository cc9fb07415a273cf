import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useListTicketMeetingsQuery } from '../../api/meeting.api';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { hasMeetingEnded } from '../../utils/meetings/meetings';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function TicketMeetings({ ticketId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  const now = useCurrentTime();
  const { currentData: meetings = [] } = useListTicketMeetingsQuery(ticketId);
  const upcomingMeetings = meetings.filter((meeting) => !hasMeetingEnded(meeting, now));
  // `meetings` is sorted by `startAt`, so this keeps the next occurrence of each series.
  const nextMeetings = uniqBy(upcomingMeetings, ({ id, seriesId }) => seriesId ?? id);

  if (nextMeetings.length === 0) return null;

  return (
    <ListGroup title={t('tickets.detail.meetings')}>
      {nextMeetings.map((meeting) => (
        <ListRow
          key={meeting.id}
          icon="videocam-outline"
          iconColor="accent"
          label={meeting.title}
          labelLineCount={2}
          description={formatDateTime(meeting.startAt)}
          onPress={() => navigation.push('MeetingDetail', { meetingId: meeting.id })}
        />
      ))}
    </ListGroup>
  );
}
