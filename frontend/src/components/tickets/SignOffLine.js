import { canChangeStatus } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIGN_OFF_APPEARANCE } from '../../constants/approvalAppearance';
import { theme } from '../../constants/theme';
import { useTicketChanges } from '../../hooks/tickets/useTicketChanges';
import { useMembership } from '../../hooks/useMembership';
import Banner from '../ui/Banner';
import Button from '../ui/Button';

/** Shows the `signOff` of a done ticket, and offers to reopen a disputed one. */
export default function SignOffLine({ ticket, isReadOnly }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const { saveChanges } = useTicketChanges(ticket);
  const { status, signOff } = ticket;
  const canReopen = signOff === 'disputed' && !isReadOnly && canChangeStatus(membership, ticket);

  // An optimistic status change precedes the refetch that clears `signOff`.
  if (!signOff || status !== 'done') return null;

  return (
    <Banner
      text={t(`approvals.signOff.summary.${signOff}`)}
      {...SIGN_OFF_APPEARANCE[signOff]}
      style={styles.line}
    >
      {canReopen && (
        <Button
          label={t('approvals.signOff.reopen')}
          variant="link"
          isCompact
          onPress={() => saveChanges({ status: 'in_progress' })}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'flex-start',
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.sm,
  },
});
