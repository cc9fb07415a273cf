import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListInvitesQuery } from '../../api/invite.api';
import { theme } from '../../constants/theme';
import Banner from '../ui/Banner';

/** The server expires the panel's open invites when an admin leaves, or is removed or demoted. */
export default function InviteExpiryWarning({ text }) {
  const { t } = useTranslation();
  const { data: invites = [] } = useListInvitesQuery();

  if (!invites.some(({ isExpired, expiresAt }) => !isExpired && isFuture(expiresAt))) return null;

  return <Banner icon="time-outline" text={text ?? t('members.inviteExpiryWarning')} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { paddingVertical: theme.spacing.xs, borderRadius: theme.radii.sm },
});
