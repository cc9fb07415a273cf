import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeTicketValue } from '../../utils/tickets/ticketOptions';
import AppText from '../ui/AppText';
import ListGroup from '../ui/ListGroup';
import StatusRow from './StatusRow';

export default function AgendaList({ tickets }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup title={t('meetings.fields.agenda')}>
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
