import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useListTicketMeetingsQuery } from '../../api/meeting.api';
import { useDateFormat } from '../../hooks/useDateFormat';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function TicketMeetings({ ticketId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  const { currentData: meetings = [] } = useListTicketMeetingsQuery(ticketId);
  // The occurrences of a series share a title, and only the earliest is shown.
  const nextMeetings = uniqBy(meetings, ({ title }) => title);

  if (meetings.length === 0) return null;

  return (
    <ListGroup title={t('tickets.detail.meetings')}>
      {nextMeetings.map((meeting) => (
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
