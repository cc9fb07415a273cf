/** Returns those of `ticketIds` that belong to the project. */
export async function listProjectTicketIds(connection, { projectId, ticketIds }) {
  const tickets = await connection('tickets').where({ projectId }).whereIn('id', ticketIds).select('id');
  return tickets.map((ticket) => ticket.id);
}

/** Stores the `ticketIds` of each of `meetings`. The row lock skips a ticket that is deleted concurrently. */
export async function replaceAgendas(transaction, meetings) {
  if (meetings.length === 0) return;

  const meetingIds = meetings.map((meeting) => meeting.id);
  const lists = meetings.map(({ id, ticketIds }) => ({ id, ids: ticketIds }));
  await transaction('meetingTickets').whereIn('meetingId', meetingIds).delete();
  await transaction.raw(
    `insert into meeting_tickets (meeting_id, ticket_id, position)
    select lists.id, items.ticket_id, items.position
    from jsonb_to_recordset(?) as lists (id uuid, ids uuid[])
    cross join unnest(ids) with ordinality as items (ticket_id, position)
    join tickets on tickets.id = items.ticket_id
    for key share of tickets`,
    [JSON.stringify(lists)],
  );
}
