import * as idempotencyService from '../services/idempotency.service.js';

export async function revokeIdempotencyKey({ membership, input }, response) {
  response.json(await idempotencyService.revokeIdempotencyKey(membership, input.idempotencyKey));
}
