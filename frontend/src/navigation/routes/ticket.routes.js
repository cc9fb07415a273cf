import AllTicketsScreen from '../../screens/tickets/AllTicketsScreen';
import TicketDetailScreen from '../../screens/tickets/TicketDetailScreen';
import TicketEditorScreen from '../../screens/tickets/TicketEditorScreen';

export default {
  TicketDetail: TicketDetailScreen,
  TicketEditor: TicketEditorScreen,
  AllTickets: AllTicketsScreen,
};
