import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../ui/AppText';
import Button from '../ui/Button';

export default function AgendaFooter({ lastDay, onShowLater }) {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();

  return (
    <View style={styles.footer}>
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {t('calendar.agenda.shownUntil', { date: formatLongDate(lastDay) })}
      </AppText>
      <Button variant="link" isCompact label={t('calendar.agenda.showLater')} onPress={onShowLater} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: theme.spacing.lg },
  text: { textAlign: 'center' },
});
