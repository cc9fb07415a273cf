import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/icon.png';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';

export default function Brand() {
  const { t } = useTranslation();

  return (
    <View style={styles.brand}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <AppText role="heading" variant="display" style={styles.name}>
        Kwitek
      </AppText>
      <AppText color="textMuted">{t('auth.tagline')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: theme.spacing.lg },
  icon: { width: 64, height: 64, marginBottom: theme.spacing.lg, borderRadius: theme.radii.md },
  name: { fontSize: 34, lineHeight: 44 },
});
