import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { copyText } from '../../utils/clipboard';
import AppText from '../ui/AppText';
import Button from '../ui/Button';

export default function UnsavedTextCard({ text }) {
  const { t } = useTranslation();

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText variant="captionStrong" color="textMuted" style={styles.title}>
          {t('forms.unsavedText')}
        </AppText>
        <Button
          label={t('common.copy')}
          icon="copy-outline"
          variant="link"
          isCompact
          onPress={() => copyText(text)}
        />
      </View>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: theme.spacing.lg,
    marginTop: 0,
    padding: theme.spacing.lg,
    paddingTop: theme.spacing.xs,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  title: { flex: 1 },
});
