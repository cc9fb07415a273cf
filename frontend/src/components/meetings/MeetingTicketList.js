import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeTicketValue } from '../../utils/tickets/ticketOptions';
import AppText from '../ui/AppText';
import ListGroup from '../ui/ListGroup';
import StatusRow from './StatusRow';

export default function MeetingTicketList({ title: listTitle, tickets = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (tickets.length === 0) return null;

  return (
    <ListGroup title={listTitle}>
      {tickets.map(({ id, number, title, status }) => (
        <StatusRow
          key={id}
          label={
            <>
              <AppText color="textMuted">#{number}</AppText> {title}
            </>
          }
          status={describeTicketValue(t, 'status', status)}
          onPress={() => navigation.navigate('TicketDetail', { ticketId: id })}
        />
      ))}
    </ListGroup>
  );
}
