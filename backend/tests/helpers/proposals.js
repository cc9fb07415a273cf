import { db } from '../../src/config/database.js';
import { createTestPanel } from './members.js';
import { createTestTicket, listItems, readBody } from './records.js';

export const PAST_TIME = '2020-01-06T09:00:00.000Z';
export const PROPOSED_TIMES = ['2090-01-10T09:00:00.000Z', '2090-01-11T13:30:00.000Z'];

export const PROPOSAL = {
  title: 'Spring campaign',
  startTimes: PROPOSED_TIMES,
  durationMinutes: 30,
  timeZone: 'Europe/Warsaw',
};

export function postProposal(member, fields) {
  return member.post('/meeting-proposals').send({ ...PROPOSAL, ...fields });
}

/** Asks for a call as the panel's client. */
export function createTestProposal({ client, project }, fields) {
  return readBody(postProposal(client, { projectId: project.id, ...fields }));
}

export async function createPanelWithProposal() {
  const panel = await createTestPanel();
  const ticket = await createTestTicket(panel.admin, panel.project, { assigneeId: panel.team.id });
  return { ...panel, ticket, proposal: await createTestProposal(panel, { ticketId: ticket.id }) };
}

export function setStartTimes(proposal, startTimes) {
  return db('meetingProposals').where('id', proposal.id).update({ startTimes });
}

export function postAcceptance(member, proposal, startAt = PROPOSED_TIMES[1]) {
  return member.post(`/meeting-proposals/${proposal.id}/accept`).send({ startAt });
}

export function deleteProposal(member, proposal) {
  return member.delete(`/meeting-proposals/${proposal.id}`);
}

export async function getProposalStatus(member, proposal) {
  const { status } = await readBody(member.get(`/meeting-proposals/${proposal.id}`));
  return status;
}

export function listProposals(member) {
  return listItems(member, '/meeting-proposals');
}

export function listRsvps({ participants }) {
  return participants.map(({ user, rsvpStatus }) => [user.name, rsvpStatus]);
}
