import { difference } from 'es-toolkit';
import { db } from '../config/database.js';
import * as ticketListModel from '../models/ticketList.model.js';
import { assertProjectVisible } from './access.service.js';

export async function listTickets(membership, filters) {
  const page = await ticketListModel.listVisibleTickets(db, membership, filters);
  // A listed ticket proves that its project is visible. Any other requested project may require a 404.
  const listedProjectIds = page.items.map(({ projectId }) => projectId);
  for (const projectId of difference(filters.projectIds ?? [], listedProjectIds)) {
    await assertProjectVisible(membership, projectId);
  }
  return page;
}

export function countQueueTickets(membership) {
  return ticketListModel.countQueueTickets(db, membership);
}
