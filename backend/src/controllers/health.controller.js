import * as healthService from '../services/health.service.js';

export async function getHealth(_request, response) {
  response.json(await healthService.getHealth());
}
