import { canAnswerProposal } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAcceptProposalMutation } from '../../api/proposal.api';
import { theme } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMembership } from '../../hooks/useMembership';
import { listFutureTimes } from '../../utils/meetings/proposedTimes';
import { runAction } from '../../utils/runAction';
import { showToast } from '../../utils/toast';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ProposalHeader from './ProposalHeader';
import ProposedTime from './ProposedTime';

/** An open proposal. `isCompact` truncates its texts, which bounds its height. */
export default function ProposalCard({ proposal, isCompact = false, style }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const now = useCurrentTime();
  const canAnswer = canAnswerProposal(useMembership(), proposal);
  const [acceptProposal, { isLoading, originalArgs }] = useAcceptProposalMutation();

  function bookTime(startAt) {
    runAction(async () => {
      // After a lost response, the meeting has the time of the first attempt.
      const meeting = await acceptProposal({ proposalId: proposal.id, startAt }).unwrap();
      showToast(t('proposals.booked', { time: formatDateTime(meeting.startAt) }));
    });
  }

  return (
    <Card style={style}>
      <ProposalHeader proposal={proposal} lineCount={isCompact ? 2 : undefined} />
      {listFutureTimes(proposal, now).map((startAt) => (
        <View key={startAt} style={canAnswer && styles.bookableRow}>
          <ProposedTime startAt={startAt} proposal={proposal} lineCount={isCompact ? 1 : undefined} />
          {canAnswer && (
            <Button
              variant="link"
              isCompact
              label={t('proposals.book')}
              aria-label={`${t('proposals.book')}: ${formatDateTime(startAt)}`}
              isLoading={isLoading && originalArgs.startAt === startAt}
              isDisabled={isLoading}
              onPress={() => bookTime(startAt)}
              style={styles.bookButton}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bookableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
  },
  bookButton: { minWidth: 68, paddingHorizontal: 10, backgroundColor: theme.colors.accentSurface },
});
