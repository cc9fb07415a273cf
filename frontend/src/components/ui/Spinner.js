import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';

export default function Spinner({ size = 'large' }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      aria-label={t('common.loading')}
      size={size}
      color={theme.colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: theme.spacing.lg },
});
