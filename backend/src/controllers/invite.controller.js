import * as inviteService from '../services/invite.service.js';

export async function listInvites({ membership }, response) {
  response.json(await inviteService.listInvites(membership));
}

export async function createInvite({ membership, input }, response) {
  response.status(201).json(await inviteService.createInvite(membership, input));
}

export async function resendInvite({ membership, input }, response) {
  response.json(await inviteService.resendInvite(membership, input));
}

export async function revokeInvite({ membership, input }, response) {
  await inviteService.revokeInvite(membership, input);
  response.status(204).end();
}
