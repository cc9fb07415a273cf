import * as sessionService from '../services/session.service.js';

export async function switchPanel({ membership, input }, response) {
  response.json(await sessionService.switchPanel(membership, input.panelId));
}

export async function endSession({ membership }, response) {
  await sessionService.endSession(membership);
  response.status(204).end();
}

export async function setPushToken({ membership, input }, response) {
  await sessionService.setPushToken(membership, input.token);
  response.status(204).end();
}
