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
      style={[styles.spinner, size === 'large' && styles.stretched]}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: theme.spacing.lg },
  // Yoga expands a content-sized parent around a flexGrow child, so a small spinner in a card has none.
  stretched: { flexGrow: 1 },
});
