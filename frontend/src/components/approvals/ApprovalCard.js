import { formatAmount } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { APPROVAL_APPEARANCE } from '../../constants/approvalAppearance';
import { getTint, theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePersonName } from '../../hooks/usePersonName';
import { memoizeRow } from '../../utils/memoizeRow';
import LinkedText from '../messages/LinkedText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import IconText from '../ui/IconText';
import ApprovalActions from './ApprovalActions';

function ApprovalCard({ approval, targetName, isReadOnly }) {
  const { t, i18n } = useTranslation();
  const getPersonName = usePersonName();
  const { formatDateTime } = useDateFormat();
  const { status, decidedBy, reason } = approval;
  const amountText = approval.currency && formatAmount(approval, i18n.language);
  const isWithdrawn = status === 'withdrawn';
  const contentColor = isWithdrawn ? 'textMuted' : 'text';

  return (
    <Card style={[styles.card, status === 'pending' && styles.pendingCard]}>
      <View style={styles.header}>
        <IconText icon="receipt-outline">{t('approvals.title')}</IconText>
        <Chip label={t(`approvals.status.${status}`)} {...APPROVAL_APPEARANCE[status]} />
      </View>
      {amountText && (
        <AppText
          variant="title"
          color={contentColor}
          selectable
          style={isWithdrawn && styles.withdrawnAmount}
        >
          {amountText}
        </AppText>
      )}
      <LinkedText text={approval.text} color={contentColor} />
      <AppText variant="caption" color="textMuted">
        {getPersonName(approval.requestedBy)} · {formatDateTime(approval.createdAt)}
      </AppText>
      {status !== 'pending' && (
        <View style={styles.decision}>
          <AppText variant="label" color={APPROVAL_APPEARANCE[status].color}>
            {decidedBy
              ? t(`approvals.decidedBy.${status}`, { name: getPersonName(decidedBy) })
              : t('approvals.withdrawnWithoutClient')}
          </AppText>
          {Boolean(reason) && <LinkedText text={reason} variant="secondary" />}
          <AppText variant="caption" color="textMuted">
            {formatDateTime(approval.decidedAt)}
          </AppText>
        </View>
      )}
      {!isReadOnly && <ApprovalActions approval={approval} amountText={amountText} targetName={targetName} />}
    </Card>
  );
}

export default memoizeRow(ApprovalCard);

const styles = StyleSheet.create({
  card: { marginVertical: theme.spacing.sm, padding: theme.spacing.lg },
  pendingCard: { borderColor: getTint('violet', 0.5) },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.xs,
  },
  withdrawnAmount: { textDecorationLine: 'line-through' },
  decision: {
    gap: 2,
    marginTop: theme.spacing.xs,
    paddingTop: theme.spacing.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
});
