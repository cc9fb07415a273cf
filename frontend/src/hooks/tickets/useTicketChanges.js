import { omit, pick } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { useUpdateTicketMutation } from '../../api/ticket.api';
import { selectAccount } from '../../store/auth/session.slice';
import { runAction } from '../../utils/runAction';

/**
 * Returns actions that show a change of `ticket` at once, and revert it if the server refuses. Each expects the
 * displayed values, so that it overwrites no concurrent change.
 */
export function useTicketChanges(ticket) {
  const user = useSelector(selectAccount)?.user;
  const [updateTicket] = useUpdateTicketMutation();

  /** `conflictCode` names the error text for a stored value that is not the displayed one. */
  function sendChanges(changes, expectedNames, conflictCode = 'ticket_changed') {
    const request = { ticketId: ticket.id, ...changes, expectedValues: pick(ticket, expectedNames) };
    return runAction(async () => {
      const { error } = await updateTicket(request);
      if (error) throw error.code === 'edit_conflict' ? { ...error, code: conflictCode } : error;
    });
  }

  function saveChanges(changes) {
    return sendChanges(changes, Object.keys(omit(changes, ['assignee'])));
  }

  function takeTicket() {
    const assignee = pick(user, ['id', 'name', 'avatarUrl']);
    return sendChanges({ assigneeId: user.id, assignee }, ['assigneeId'], 'ticket_taken');
  }

  /** A comment that is newer than the displayed `ticket` keeps its wait. */
  function dismissWait() {
    return sendChanges({ awaitingParty: null }, ['awaitingParty', 'commentCount']);
  }

  return { saveChanges, takeTicket, dismissWait };
}
