import { useTranslation } from 'react-i18next';
import { describeTicketValue } from '../../utils/tickets/ticketOptions';
import Chip from '../ui/Chip';

export default function TicketStatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip {...describeTicketValue(t, 'status', status)} />;
}
