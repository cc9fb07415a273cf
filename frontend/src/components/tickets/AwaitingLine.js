import { canDismissWait } from '@kwitek/common';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useHasApproval } from '../../hooks/approvals/useHasApproval';
import { useTicketChanges } from '../../hooks/tickets/useTicketChanges';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMembership } from '../../hooks/useMembership';
import { isAwaitingMember } from '../../utils/tickets/awaitingParty';
import IconText from '../ui/IconText';
import Pill from '../ui/Pill';

/** Says who must act on a ticket that has an `awaitingParty`, and since when. */
export default function AwaitingLine({ ticket }) {
  const { id, awaitingParty, awaitingSince } = ticket;
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { formatDate, formatTime } = useDateFormat();
  const membership = useMembership();
  const { dismissWait } = useTicketChanges(ticket);
  const isAwaitingApproval = useHasApproval(id, 'pending') && awaitingParty === 'client';
  const isUserAwaited = isAwaitingMember(ticket, membership);

  function formatSince() {
    const dayCount = differenceInCalendarDays(now, awaitingSince);
    if (dayCount === 1) return t('tickets.awaiting.sinceYesterday');
    return t('tickets.awaiting.since', {
      time: dayCount > 1 ? formatDate(awaitingSince) : formatTime(awaitingSince),
    });
  }

  return (
    <View style={styles.line}>
      <IconText
        icon={isUserAwaited ? 'chatbubble-ellipses-outline' : 'hourglass-outline'}
        color={isUserAwaited ? 'accent' : 'textMuted'}
      >
        {t(`tickets.awaiting.${isUserAwaited ? 'own' : 'other'}.${awaitingParty}`, { since: formatSince() })}
      </IconText>
      {canDismissWait(membership) && !isAwaitingApproval && (
        <Pill label={t('tickets.awaiting.dismiss')} color="text" isRaised onPress={dismissWait} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.xs,
  },
});
