import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { usePlanLabel } from '../../hooks/calendar/usePlanLabel';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';

export default function EmptyDay({ onPlan }) {
  const { t } = useTranslation();
  const planLabel = usePlanLabel();

  return (
    <View style={styles.card}>
      <Icon name="cafe-outline" size={28} />
      <AppText color="textMuted" style={styles.text}>
        {t('calendar.emptyDay')}
      </AppText>
      {onPlan && <Button variant="secondary" isCompact label={planLabel} onPress={onPlan} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
  text: { marginBottom: theme.spacing.xs, textAlign: 'center' },
});
