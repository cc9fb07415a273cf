import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import TicketStatusChip from '../tickets/TicketStatusChip';
import AppText from '../ui/AppText';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function AgendaList({ tickets }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup title={t('meetings.fields.agenda')}>
      {tickets.map(({ id, number, title, status }) => (
        <ListRow
          key={id}
          label={
            <>
              <AppText color="textMuted">#{number}</AppText> {title}
            </>
          }
          trailing={<TicketStatusChip status={status} />}
          hasChevron={false}
          onPress={() => navigation.navigate('TicketDetail', { ticketId: id })}
        />
      ))}
    </ListGroup>
  );
}
