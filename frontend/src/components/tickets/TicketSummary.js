import { isStaff } from '@kwitek/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMembership } from '../../hooks/useMembership';
import { usePersonName } from '../../hooks/usePersonName';
import DownloadList from '../files/DownloadList';
import LinkedText from '../messages/LinkedText';
import PhotoThumbnails from '../photos/PhotoThumbnails';
import AppText from '../ui/AppText';
import AwaitingLine from './AwaitingLine';
import SignOffLine from './SignOffLine';
import TicketFields from './TicketFields';
import TicketMeetings from './TicketMeetings';
import TicketTapGuard from './TicketTapGuard';

function TicketSummary({ ticket, isReadOnly }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const getPersonName = usePersonName();
  const { formatDateTime } = useDateFormat();

  return (
    <TicketTapGuard ticket={ticket} style={styles.summary}>
      <View style={styles.titles}>
        <LinkedText role="heading" variant="title" text={ticket.title} />
        <View style={styles.byline}>
          <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.authorName}>
            {getPersonName(ticket.author)}
          </AppText>
          <AppText variant="secondary" color="textMuted" style={styles.creationTime}>
            · {formatDateTime(ticket.createdAt)}
          </AppText>
        </View>
        {ticket.requester && ticket.requesterId !== ticket.authorId && (
          <AppText variant="secondary" color="textMuted">
            {t('tickets.detail.requestedBy', { name: getPersonName(ticket.requester) })}
          </AppText>
        )}
      </View>
      <TicketFields ticket={ticket} isReadOnly={isReadOnly} />
      {!isStaff(membership) && (
        <AppText variant="secondary" color="textMuted" style={styles.footnote}>
          {t(`ticketStatus.${ticket.status}`)} · {t(`tickets.statusExplanations.${ticket.status}`)}
        </AppText>
      )}
      <SignOffLine ticket={ticket} isReadOnly={isReadOnly} />
      {Boolean(ticket.description) && <LinkedText text={ticket.description} />}
      {Boolean(ticket.descriptionEditedAt) && (
        <AppText variant="caption" color="textMuted" style={styles.footnote}>
          {t('tickets.detail.descriptionEdited')} · {formatDateTime(ticket.descriptionEditedAt)}
        </AppText>
      )}
      {ticket.photoUrls.length > 0 && <PhotoThumbnails urls={ticket.photoUrls} />}
      <DownloadList files={ticket.files} />
      <TicketMeetings ticketId={ticket.id} />
      {Boolean(ticket.awaitingParty) && !isReadOnly && <AwaitingLine ticket={ticket} />}
    </TicketTapGuard>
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
  footnote: { marginTop: -theme.spacing.md },
  authorName: { flexShrink: 1 },
  creationTime: { maxWidth: '75%' },
});
