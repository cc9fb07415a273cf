import { canWithdrawProposal } from '@kwitek/common';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMembership } from '../../hooks/useMembership';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import IconCircle from '../ui/IconCircle';
import ProposalMenu from './ProposalMenu';

export default function ProposalHeader({ proposal, lineCount }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormat();
  const isOwn = canWithdrawProposal(useMembership(), proposal);
  const { proposer, title, projectName, ticketNumber, durationMinutes, meetingId, meetingStartAt } = proposal;
  const kind = meetingId ? 'move' : 'call';
  const details = meetingId
    ? [t('proposals.currentTime', { time: `${formatDate(meetingStartAt)}, ${formatTime(meetingStartAt)}` })]
    : [t('proposals.minutes', { minutes: durationMinutes }), projectName, ticketNumber && `#${ticketNumber}`];

  return (
    <View style={styles.header}>
      {isOwn ? <IconCircle icon="hourglass-outline" size={32} /> : <Avatar person={proposer} />}
      <View style={styles.texts}>
        <AppText variant="captionStrong" color="accent" numberOfLines={lineCount}>
          {t(`proposals.${isOwn ? 'ownHeadings' : 'headings'}.${kind}`, { name: proposer.name })}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={lineCount}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={lineCount}>
          {compact(details).join(' · ')}
        </AppText>
      </View>
      <ProposalMenu proposal={proposal} isOwn={isOwn} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  texts: { flex: 1 },
});
