import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePersonName } from '../../hooks/usePersonName';
import LinkedText from '../messages/LinkedText';
import PhotoThumbnails from '../photos/PhotoThumbnails';
import AppText from '../ui/AppText';
import TicketFields from './TicketFields';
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
        <View style={styles.byline}>
          <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.authorName}>
            {getPersonName(ticket.author)}
          </AppText>
          <AppText variant="secondary" color="textMuted" style={styles.creationTime}>
            · {formatDateTime(ticket.createdAt)}
          </AppText>
        </View>
      </View>
      <TicketFields ticket={ticket} isReadOnly={isReadOnly} />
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
  byline: { flexDirection: 'row', gap: theme.spacing.xs },
  authorName: { flexShrink: 1 },
  creationTime: { maxWidth: '75%' },
});
