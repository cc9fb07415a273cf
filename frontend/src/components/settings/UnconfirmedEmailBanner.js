import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestEmailCodeMutation } from '../../api/account.api';
import { theme } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { runAction } from '../../utils/runAction';
import AppText from '../ui/AppText';
import Button from '../ui/Button';

export default function UnconfirmedEmailBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const [requestEmailCode, { isLoading }] = useRequestEmailCodeMutation();

  // An account that 1.0.0 has stored has no such field, and counts as confirmed.
  if (user.isEmailVerified !== false) return null;

  async function openCodeScreen() {
    // A new code would invalidate the one that the user may have just read.
    const hasValidCode = await runAction(() => requestEmailCode({ keepsValidCode: true }).unwrap());
    if (hasValidCode) navigation.navigate('ConfirmEmail', { email: user.email });
  }

  return (
    <View style={[styles.banner, style]}>
      <View style={styles.texts}>
        <AppText variant="captionStrong" color="warning">
          {t('settings.email.unconfirmed')}
        </AppText>
        <AppText variant="secondary">{user.email}</AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('settings.email.confirm')}
          variant="link"
          isCompact
          isLoading={isLoading}
          onPress={openCodeScreen}
        />
        <Button
          label={t('settings.email.change')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The actions wrap below a long address, which stays whole so that a typo can be seen.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.surface,
  },
  texts: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: theme.spacing.lg, marginVertical: -theme.spacing.sm },
});
