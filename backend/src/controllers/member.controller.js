import * as memberService from '../services/member.service.js';
import * as ownMembershipService from '../services/ownMembership.service.js';

export async function listMembers({ membership, input }, response) {
  response.json(await memberService.listMembers(membership, input));
}

export async function updateMember({ membership, input }, response) {
  const { userId, ...fields } = input;
  response.json(await memberService.updateMember(membership, userId, fields));
}

export async function removeMember({ membership, input }, response) {
  await memberService.removeMember(membership, input.userId, input);
  response.status(204).end();
}

export async function leavePanel({ membership, input }, response) {
  await ownMembershipService.leavePanel(membership, input);
  response.status(204).end();
}
