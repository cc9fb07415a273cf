import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** Opens the ticket that was made from `message`. */
export default function MessageTicketLink({ message: { ticketId, ticketNumber }, onLongPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('messages.ticket.link', { number: ticketNumber });

  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => navigation.push('TicketDetail', { ticketId })}
      onLongPress={onLongPress}
      style={styles.link}
    >
      <Icon name="ticket" size={16} color="info" />
      <AppText variant="label" color="info" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color="info" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    marginVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.sm,
    backgroundColor: getTint('info', 0.1),
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
