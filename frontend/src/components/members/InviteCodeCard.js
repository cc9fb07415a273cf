import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useInviteStatus } from '../../hooks/members/useInviteStatus';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useWebUrl } from '../../hooks/useWebUrl';
import { copyText } from '../../utils/clipboard';
import AppText from '../ui/AppText';
import Button from '../ui/Button';

export default function InviteCodeCard({ invite }) {
  const { t } = useTranslation();
  const { panel } = useAccount();
  const { systemActions } = useServices();
  const { formattedCode, expiryText } = useInviteStatus(invite);
  const link = useWebUrl({ target: 'invite', code: invite.code });
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button };

  function shareInvite() {
    systemActions.shareText(
      t('members.invite.shareText', { panel: panel.name, email: invite.email, link, code: formattedCode }),
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.card}>
        <AppText
          variant="display"
          color="accent"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.text, styles.code]}
        >
          {formattedCode}
        </AppText>
        <AppText variant="secondary" color="textMuted" style={styles.text}>
          {`${t('members.invite.singleUse')} · ${expiryText}`}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          icon="copy-outline"
          label={t('common.copy')}
          onPress={() => copyText(formattedCode)}
          {...buttonProps}
        />
        <Button
          icon="share-outline"
          label={t('members.invite.share')}
          onPress={shareInvite}
          {...buttonProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: theme.spacing.sm },
  card: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xl,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.accentSurface,
  },
  text: { textAlign: 'center' },
  code: { letterSpacing: 3 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  button: { flexGrow: 1 },
});
