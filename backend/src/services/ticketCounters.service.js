import { OPEN_TICKET_STATUSES } from '@kwitek/common';
import * as projectModel from '../models/project.model.js';

/** `from` and `to` are statuses. `from` is null if the ticket enters the project, and `to` if it leaves. */
export async function updateCounters(transaction, projectId, { from, to }) {
  const openCount = Number(OPEN_TICKET_STATUSES.includes(to)) - Number(OPEN_TICKET_STATUSES.includes(from));
  const doneCount = Number(to === 'done') - Number(from === 'done');
  if (openCount === 0 && doneCount === 0) return;
  await projectModel.incrementTicketCounters(transaction, projectId, { openCount, doneCount });
}
