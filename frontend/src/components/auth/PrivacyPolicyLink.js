import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useSupport } from '../../hooks/useSupport';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

export default function PrivacyPolicyLink() {
  const { t } = useTranslation();
  const { openPrivacyPolicy } = useSupport();

  return (
    <Touchable role="link" onPress={openPrivacyPolicy} style={styles.link}>
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {t('settings.support.privacyPolicy')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: theme.sizes.touchTarget, alignSelf: 'center', justifyContent: 'center' },
  text: { textAlign: 'center', textDecorationLine: 'underline' },
});
