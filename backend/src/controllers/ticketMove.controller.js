import * as ticketMoveService from '../services/ticketMove.service.js';

export async function getMovePreview({ membership, input }, response) {
  response.json(await ticketMoveService.getMovePreview(membership, input.ticketId, input.projectId));
}
