import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListTicketMeetingsQuery } from '../../api/meeting.api';
import { useDateFormat } from '../../hooks/useDateFormat';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

// A recurring meeting lists every occurrence.
const MAX_MEETING_COUNT = 3;

export default function TicketMeetings({ ticketId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  const { currentData: meetings = [] } = useListTicketMeetingsQuery(ticketId);

  if (meetings.length === 0) return null;

  return (
    <ListGroup title={t('tickets.detail.meetings')}>
      {meetings.slice(0, MAX_MEETING_COUNT).map((meeting) => (
        <ListRow
          key={meeting.id}
          icon="videocam-outline"
          iconColor="accent"
          label={meeting.title}
          description={formatDateTime(meeting.startAt)}
          onPress={() => navigation.push('MeetingDetail', { meetingId: meeting.id })}
        />
      ))}
    </ListGroup>
  );
}
