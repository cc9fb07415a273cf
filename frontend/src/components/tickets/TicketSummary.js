import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePersonName } from '../../hooks/usePersonName';
import LinkedText from '../messages/LinkedText';
import PhotoThumbnails from '../photos/PhotoThumbnails';
import AppText from '../ui/AppText';
import TicketFieldPills from './TicketFieldPills';
import TicketMeetings from './TicketMeetings';

function TicketSummary({ ticket, isReadOnly }) {
  const getPersonName = usePersonName();
  const { formatDateTime } = useDateFormat();

  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" selectable>
          {ticket.title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {getPersonName(ticket.author)} · {formatDateTime(ticket.createdAt)}
        </AppText>
      </View>
      <TicketFieldPills ticket={ticket} isReadOnly={isReadOnly} />
      {Boolean(ticket.description) && <LinkedText text={ticket.description} />}
      {ticket.photoUrls.length > 0 && <PhotoThumbnails urls={ticket.photoUrls} />}
      <TicketMeetings ticketId={ticket.id} />
    </View>
  );
}

export default memo(TicketSummary);

const styles = StyleSheet.create({
  summary: {
    gap: theme.spacing.lg,
    paddingBottom: theme.spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
  titles: { gap: theme.spacing.xs },
});
