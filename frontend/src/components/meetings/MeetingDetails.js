import { canFollowUpMeeting } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMembership } from '../../hooks/useMembership';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { hasMeetingEnded } from '../../utils/meetings/meetings';
import LinkedText from '../messages/LinkedText';
import ListGroup from '../ui/ListGroup';
import AttendanceControls from './AttendanceControls';
import FollowUpButton from './FollowUpButton';
import JoinCallButton from './JoinCallButton';
import MeetingBanner from './MeetingBanner';
import MeetingHeading from './MeetingHeading';
import MeetingTicketList from './MeetingTicketList';
import ParticipantList from './ParticipantList';
import SummarySection from './SummarySection';

export default function MeetingDetails({ meeting, isArchived, onRefresh }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const hasEnded = hasMeetingEnded(meeting, useCurrentTime());
  const canFollowUp = canFollowUpMeeting(useMembership(), meeting) && hasEnded && !isArchived;

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <MeetingHeading meeting={meeting} hasEnded={hasEnded} />
      {isArchived ? (
        <MeetingBanner
          icon="archive-outline"
          color="warning"
          text={t('meetings.archived', { context: hasEnded ? undefined : 'upcoming' })}
        />
      ) : (
        <JoinCallButton meeting={meeting} />
      )}
      <SummarySection meeting={meeting} isEditable={canFollowUp} />
      <MeetingTicketList title={t('meetings.followUp.title')} tickets={meeting.followUpTickets} />
      {canFollowUp && <FollowUpButton meeting={meeting} />}
      {meeting.attendance && !hasEnded && <AttendanceControls meeting={meeting} isDisabled={isArchived} />}
      <ParticipantList meeting={meeting} isArchived={isArchived} hasEnded={hasEnded} />
      <MeetingTicketList title={t('meetings.fields.agenda')} tickets={meeting.tickets} />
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
