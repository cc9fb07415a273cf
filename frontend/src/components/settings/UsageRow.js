import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import ProgressBar from '../ui/ProgressBar';

const WARNING_FRACTION = 0.9;

/** `name` is a key of the panel's `limits` and `usage`. */
export default function UsageRow({ panel, name, icon, formatValue = String }) {
  const { t } = useTranslation();
  const usedAmount = panel.usage[name];
  const limit = panel.limits[name];
  const hasLimit = limit !== null;
  const isNearLimit = hasLimit && usedAmount >= limit * WARNING_FRACTION;
  const label = t(`settings.plan.labels.${name}`);
  const amountText = hasLimit
    ? t('settings.plan.usedOfLimit', { used: formatValue(usedAmount), limit: formatValue(limit) })
    : t('settings.plan.usedWithoutLimit', { used: formatValue(usedAmount) });

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <View style={styles.heading}>
          <Icon name={icon} />
          <AppText style={styles.label}>{label}</AppText>
        </View>
        <AppText variant="label" color={isNearLimit ? 'warning' : 'text'}>
          {amountText}
        </AppText>
      </View>
      {hasLimit && (
        <ProgressBar
          progress={usedAmount / limit}
          label={label}
          color={isNearLimit ? 'warning' : 'success'}
        />
      )}
      <AppText variant="secondary" color={isNearLimit ? 'warning' : 'textMuted'}>
        {isNearLimit ? t(`settings.plan.remedies.${name}`) : t(`settings.plan.notes.${name}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
  },
  heading: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  label: { flexShrink: 1 },
});
