import { pick } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { useUpdateTicketMutation } from '../../api/ticket.api';
import { selectAccount } from '../../store/auth/session.slice';
import { runAction } from '../../utils/runAction';

/** Of two people who take a ticket, the later one gets `edit_conflict` as an admin, or else `not_allowed`. */
function throwTakeError(error) {
  throw ['edit_conflict', 'not_allowed'].includes(error.code) ? { ...error, code: 'ticket_taken' } : error;
}

/** Returns actions that show a change of a ticket at once, and revert it if the server refuses. */
export function useTicketChanges(ticketId) {
  const user = useSelector(selectAccount)?.user;
  const [updateTicket] = useUpdateTicketMutation();
  const sendChanges = (changes) => updateTicket({ ticketId, ...changes }).unwrap();

  function saveChanges(changes) {
    return runAction(() => sendChanges(changes));
  }

  function takeTicket() {
    const assignee = pick(user, ['id', 'name', 'avatarUrl']);
    const changes = { assigneeId: user.id, assignee, expectedValues: { assigneeId: null } };
    return runAction(() => sendChanges(changes).catch(throwTakeError));
  }

  return { saveChanges, takeTicket };
}
