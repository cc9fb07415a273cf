import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useQueueLink } from '../../hooks/tickets/useQueueLink';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** A client's only counter. */
export default function AnswerPrompt({ ticketCount, style }) {
  const { t } = useTranslation();
  const openView = useQueueLink('awaitingMyAnswer', ticketCount);
  const label = t('queue.views.awaitingMyAnswer');

  return (
    <Touchable aria-label={`${label}: ${ticketCount}`} onPress={openView} style={[styles.prompt, style]}>
      <AppText variant="title" color="accent">
        {ticketCount}
      </AppText>
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={20} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 14,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.accentSurface,
  },
  label: { flex: 1 },
});
