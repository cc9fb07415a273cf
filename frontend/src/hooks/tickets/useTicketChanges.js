import { pick } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { useUpdateTicketMutation } from '../../api/ticket.api';
import { selectAccount } from '../../store/auth/session.slice';
import { runAction } from '../../utils/runAction';

/** Returns actions that show a change of a ticket at once, and revert it if the server refuses. */
export function useTicketChanges(ticketId) {
  const user = useSelector(selectAccount)?.user;
  const [updateTicket] = useUpdateTicketMutation();
  const sendChanges = (changes) => updateTicket({ ticketId, ...changes }).unwrap();

  function saveChanges(changes) {
    return runAction(() => sendChanges(changes));
  }

  /** `conflictCode` names the error text for a stored value that differs from `changes.expectedValues`. */
  function saveUnlessChanged(changes, conflictCode) {
    return runAction(() =>
      sendChanges(changes).catch((error) => {
        throw error.code === 'edit_conflict' ? { ...error, code: conflictCode } : error;
      }),
    );
  }

  function takeTicket() {
    const assignee = pick(user, ['id', 'name', 'avatarUrl']);
    const expectedValues = { assigneeId: null };
    return saveUnlessChanged({ assigneeId: user.id, assignee, expectedValues }, 'ticket_taken');
  }

  /** A comment that is newer than the displayed `ticket` keeps its wait. */
  function dismissWait(ticket) {
    const expectedValues = pick(ticket, ['awaitingParty', 'commentCount']);
    return saveUnlessChanged({ awaitingParty: null, expectedValues }, 'ticket_changed');
  }

  return { saveChanges, takeTicket, dismissWait };
}
