import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import LinkedText from '../messages/LinkedText';
import ListGroup from '../ui/ListGroup';
import AgendaList from './AgendaList';
import AttendanceControls from './AttendanceControls';
import JoinCallButton from './JoinCallButton';
import MeetingBanner from './MeetingBanner';
import MeetingSummary from './MeetingSummary';
import ParticipantList from './ParticipantList';

export default function MeetingDetails({ meeting, isArchived, onRefresh }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const hasEnded = new Date(meeting.endAt) <= useCurrentTime();

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <MeetingSummary meeting={meeting} />
      {isArchived && <MeetingBanner icon="archive-outline" color="warning" text={t('meetings.archived')} />}
      {hasEnded && <MeetingBanner icon="time-outline" text={t('meetings.ended')} />}
      {/* A call can run past the meeting's end, so the button stays. */}
      <JoinCallButton callUrl={meeting.callUrl} variant={hasEnded ? 'secondary' : 'primary'} />
      {meeting.attendance && !hasEnded && <AttendanceControls meeting={meeting} isDisabled={isArchived} />}
      <ParticipantList
        participants={meeting.participants}
        organizerId={meeting.organizerId}
        hasEnded={hasEnded}
      />
      {meeting.tickets.length > 0 && <AgendaList tickets={meeting.tickets} />}
      {Boolean(meeting.notes) && (
        <ListGroup title={t('meetings.fields.notes')}>
          <LinkedText text={meeting.notes} style={styles.notes} />
        </ListGroup>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: theme.spacing.lg, padding: theme.spacing.lg, paddingTop: theme.spacing.xs },
  notes: { padding: theme.spacing.lg },
});
