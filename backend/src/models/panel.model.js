import { prepareStatement } from './query.js';

/** Serializes writes that span a panel. The lock order is panel, project, record. */
export function lockPanel(transaction, panelId) {
  return transaction('panels').where('id', panelId).first('id', 'name', 'ownerId', 'plan').forNoKeyUpdate();
}

/** Holds the panel's row lock until commit, so that concurrent inserts get distinct numbers with no gap. */
export async function allocateTicketNumber(transaction, panelId) {
  const [panel] = await transaction('panels')
    .where('id', panelId)
    .increment('ticketSeq')
    .returning('ticketSeq')
    .modify(prepareStatement);
  return panel.ticketSeq;
}
