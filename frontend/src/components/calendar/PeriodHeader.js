import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';

/** `period` is `month` or `week`. `onShift` receives -1 for the previous period and 1 for the next. */
export default function PeriodHeader({ period, title, onShift }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View aria-live="polite" style={styles.title}>
        <AppText role="heading" variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      <IconButton
        icon="chevron-back"
        color="textMuted"
        label={t(`calendar.previous.${period}`)}
        onPress={() => onShift(-1)}
      />
      <IconButton
        icon="chevron-forward"
        color="textMuted"
        label={t(`calendar.next.${period}`)}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: theme.spacing.lg },
  title: { flex: 1 },
});
