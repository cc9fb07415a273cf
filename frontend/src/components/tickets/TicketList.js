import { canChangeStatus, canTakeTicket } from '@kwitek/common';
import { useState } from 'react';
import { useMembership } from '../../hooks/useMembership';
import PagedList from '../ui/PagedList';
import TicketRow from './TicketRow';
import TriageSheet from './TriageSheet';

/** A PagedList of tickets. It holds the TriageSheet, because a change there can take its row off the list. */
export default function TicketList({ hasProjectName = false, isReadOnly = false, ...listProps }) {
  const membership = useMembership();
  const [triagedTicket, setTriagedTicket] = useState(null);

  function renderTicket({ item: ticket }) {
    const canTriage =
      !isReadOnly &&
      !ticket.isProjectArchived &&
      (canChangeStatus(membership, ticket) || canTakeTicket(membership, ticket));
    return (
      <TicketRow
        ticket={ticket}
        hasProjectName={hasProjectName}
        onTriage={canTriage ? setTriagedTicket : undefined}
      />
    );
  }

  return (
    <>
      <PagedList renderItem={renderTicket} {...listProps} />
      {triagedTicket && <TriageSheet listedTicket={triagedTicket} onClose={() => setTriagedTicket(null)} />}
    </>
  );
}
