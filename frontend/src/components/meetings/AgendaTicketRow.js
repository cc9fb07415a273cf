import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useTicket } from '../../hooks/tickets/useTicket';
import { getErrorText } from '../../utils/toast';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';

export default function AgendaTicketRow({ ticketId, onRemove }) {
  const { t } = useTranslation();
  const { data: ticket, error } = useTicket(ticketId);
  const placeholder = error ? getErrorText(error) : t('common.loading');
  const label = ticket ? `#${ticket.number} ${ticket.title}` : placeholder;

  return (
    <ListRow
      label={label}
      labelLineCount={2}
      trailing={
        <IconButton
          icon="close"
          iconSize={18}
          color="textMuted"
          label={`${t('common.remove')}: ${label}`}
          onPress={onRemove}
        />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: theme.spacing.xs },
});
