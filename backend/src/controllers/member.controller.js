import * as memberService from '../services/member.service.js';

export async function listMembers({ membership, input }, response) {
  response.json(await memberService.listMembers(membership, input));
}

export async function updateMember({ membership, input }, response) {
  const { userId, ...fields } = input;
  response.json(await memberService.updateMember(membership, userId, fields));
}

export async function removeMember({ membership, input }, response) {
  await memberService.removeMember(membership, input.userId);
  response.status(204).end();
}
