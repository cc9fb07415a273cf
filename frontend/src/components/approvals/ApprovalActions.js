import { canAnswerApprovals, canWithdrawApprovals } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDecideApprovalMutation } from '../../api/approval.api';
import { theme } from '../../constants/theme';
import { useDeclineDraft } from '../../hooks/approvals/useDeclineDraft';
import { useMembership } from '../../hooks/useMembership';
import { useOverlay } from '../../hooks/useOverlay';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';
import AnswerButtons from './AnswerButtons';
import DeclineSheet from './DeclineSheet';

/** An open dialog stays if someone else decides first, so that the server's refusal can say what happened. */
export default function ApprovalActions({ approval, amountText, targetName }) {
  const { id, ticketId, text, status } = approval;
  const { t } = useTranslation();
  const membership = useMembership();
  const [decideApproval] = useDecideApprovalMutation();
  const { clearDraft } = useDeclineDraft(approval);
  const approveDialog = useOverlay();
  const declineSheet = useOverlay();
  const withdrawDialog = useOverlay();
  const isPending = status === 'pending';
  const sendDecision = (decision) => decideApproval({ approvalId: id, ticketId, ...decision }).unwrap();

  async function approveRequest() {
    await sendDecision({ status: 'approved' });
    clearDraft();
  }

  return (
    <>
      {isPending && canAnswerApprovals(membership) && (
        <AnswerButtons
          negativeLabel={t('approvals.decline.action')}
          positiveLabel={t('approvals.approve.action')}
          onNegative={declineSheet.showOverlay}
          onPositive={approveDialog.showOverlay}
        />
      )}
      {isPending && canWithdrawApprovals(membership) && (
        <Button
          label={t('approvals.withdraw.action')}
          variant="link"
          isCompact
          onPress={withdrawDialog.showOverlay}
          style={styles.withdrawButton}
        />
      )}
      <ConfirmDialog
        icon="checkmark-circle-outline"
        title={
          amountText
            ? t('approvals.approve.amountTitle', { amount: amountText })
            : t('approvals.approve.title')
        }
        message={t('approvals.approve.message')}
        confirmLabel={t('approvals.approve.action')}
        isDestructive={false}
        onConfirm={approveRequest}
        {...approveDialog.props}
      >
        <AppText variant="secondary" style={styles.quote}>
          {text}
        </AppText>
      </ConfirmDialog>
      {declineSheet.props.isVisible && (
        <DeclineSheet
          approval={approval}
          targetName={targetName}
          onDecline={({ reason }) => sendDecision({ status: 'declined', reason })}
          onClose={declineSheet.props.onClose}
        />
      )}
      <ConfirmDialog
        icon="arrow-undo-outline"
        title={t('approvals.withdraw.title')}
        message={t('approvals.withdraw.message')}
        confirmLabel={t('approvals.withdraw.action')}
        onConfirm={() => sendDecision({ status: 'withdrawn' })}
        {...withdrawDialog.props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  withdrawButton: { alignSelf: 'flex-start', marginTop: -theme.spacing.sm, marginBottom: -theme.spacing.md },
  quote: {
    padding: theme.spacing.md,
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.surfaceRaised,
  },
});
